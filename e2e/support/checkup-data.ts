import { MS_PER_DAY, MS_PER_HOUR } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import { generateHistory } from '@dev/sample-data/generate-history';
import type { StoredData } from '@dev/stored-data';
import {
  CHILD_ID,
  createGrowthMeasurement,
  createMedicineDose,
  createTemperatureReading,
} from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { DEFAULT_NOW } from '@test/instants';
import { createNewbornData } from '@test/newborn-data';

/** Age in days, then weight in grams. */
const WEIGHTS = [
  [0, 3400],
  [3, 3190],
  [6, 3260],
  [11, 3470],
  [17, 3720],
  [22, 3950],
] as const;
const BIRTH_AT = DEFAULT_NOW - 23 * MS_PER_DAY;

/** Returns three weeks of Noa's care and weights, followed by `extraEntries`. */
export function createCheckupData(extraEntries: Entry[] = []): StoredData {
  const { timeZone } = DEFAULT_LOCALE_SETTINGS;
  const history = generateHistory({
    childId: CHILD_ID,
    entryCount: 600,
    endAt: DEFAULT_NOW,
    timeZone,
    seed: 1,
  });
  return createNewbornData([
    ...history.filter(({ type }) => !['growth', 'medicine', 'temperature'].includes(type)),
    ...WEIGHTS.map(([ageDays, weightGrams]) =>
      createGrowthMeasurement({ startAt: BIRTH_AT + ageDays * MS_PER_DAY, weightGrams }),
    ),
    ...[5, 29, 53].map((hours) =>
      createMedicineDose({ startAt: DEFAULT_NOW - hours * MS_PER_HOUR }),
    ),
    createTemperatureReading({ temperatureCelsius: 37.2, note: 'After the bath' }),
    ...extraEntries,
  ]);
}
