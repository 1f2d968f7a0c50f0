import * as expoLocalization from 'expo-localization';

import { createRandomId } from '@/platform/create-random-id';
import { createExpoLocalization } from '@/platform/expo-localization-service';
import { createExpoSqliteDriver } from '@/platform/expo-sqlite-driver';
import { createSystemClock } from '@/platform/system-clock';
import type { Services } from '@/services/services';

import { createBrowserServices } from './browser-services';
import { createDevelopmentStoreBilling } from './development-store-billing';
import { createExpoGoServices } from './expo-go-services';
import { createFakeSurfaceServices } from './fakes/fake-surface-services';
import { getPreviewOption, IS_BROWSER } from './preview-options';

export function createDevelopmentServices(): Services {
  return {
    clock: createSystemClock(),
    localization: createExpoLocalization(expoLocalization),
    createId: createRandomId,
    sqliteDriver: createExpoSqliteDriver(),
    storeBilling: createDevelopmentStoreBilling(),
    ...createFakeSurfaceServices(
      getPreviewOption('notifications') === 'denied' ? 'denied' : undefined,
    ),
    ...(IS_BROWSER ? createBrowserServices() : createExpoGoServices()),
  };
}
