import { openDatabase } from '@/database/open-database';
import type { Services } from '@/services/services';

import { SCENARIOS } from './sample-data/scenarios';
import { type StoredData, writeStoredData } from './stored-data';

function getScenarioData(name: string, { clock, localization }: Services): StoredData {
  // An end-to-end test supplies its own records through session storage.
  if (name === 'custom') {
    return JSON.parse(window.sessionStorage.getItem('customScenario') ?? '{}') as StoredData;
  }
  const createScenario = SCENARIOS[name];
  if (!createScenario) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  }
  return createScenario({ now: clock.getNow(), localeSettings: localization.getSettings() });
}

/** Replaces the contents of the database with the scenario `name`. */
export async function loadScenario(name: string, services: Services): Promise<void> {
  const data = getScenarioData(name, services);
  const database = await openDatabase(services.sqliteDriver);
  await database.erase();
  await writeStoredData(database, data);
  await database.close();
}
