import type { ComponentType, ReactElement } from 'react';

import { AppRoot } from '@/app-root';

import { createDevelopmentServices } from './development-services';
import { createFaultySqliteDriver } from './fakes/faulty-sqlite-driver';
import { loadScenario } from './load-scenario';
import { consumePreviewOption } from './preview-options';

export async function createDevelopmentApp(): Promise<ComponentType> {
  const services = createDevelopmentServices();
  const scenarioName = consumePreviewOption('scenario') ?? process.env.EXPO_PUBLIC_SCENARIO;
  if (scenarioName !== undefined) {
    await loadScenario(scenarioName, services);
  }
  const storageFault = consumePreviewOption('storage');
  const sqliteDriver = createFaultySqliteDriver(services.sqliteDriver, {
    failOpen: storageFault === 'unavailable',
    failReads: false,
    failWrites: storageFault === 'full',
  });
  const appServices = { ...services, sqliteDriver };
  return function DevelopmentApp(): ReactElement {
    return <AppRoot services={appServices} />;
  };
}
