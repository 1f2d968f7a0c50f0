import fc from 'fast-check';

import { MS_PER_HOUR } from '@/domain/duration';
import type { Entry } from '@/domain/entry';

import {
  createBottleFeed,
  createContraction,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createPumpSession,
  createSleep,
  createTemperatureReading,
} from './factories';
import { DEFAULT_NOW } from './instants';

export const CHILD_IDS = ['child-1', 'child-2'] as const;
export const SESSION_IDS = ['session-1', 'session-2'] as const;

/** Few distinct values, so that writes often replace an earlier record. */
export const entryIdArbitrary = fc.integer({ min: 0, max: 39 }).map((index) => `entry-${index}`);

/** On or next to a whole hour around `DEFAULT_NOW`, so that ties and boundaries are frequent. */
export const instantArbitrary = fc
  .tuple(fc.constantFrom(-200, -50, -49, -26, -25, -24, -3, -1, 0, 2), fc.constantFrom(-1, 0, 0, 1))
  .map(([hours, offsetMs]) => DEFAULT_NOW + hours * MS_PER_HOUR + offsetMs);

const durationHoursArbitrary = fc.constantFrom(0, 1, 2, 24, 25, 176, null);

/** Any type of entry, for two children and two sessions, with open, empty and very long timers. */
export const entryArbitrary: fc.Arbitrary<Entry> = fc
  .record({
    id: entryIdArbitrary,
    startAt: instantArbitrary,
    note: fc.option(fc.string({ unit: 'binary', maxLength: 5 })),
    durationHours: durationHoursArbitrary,
    childId: fc.constantFrom(...CHILD_IDS),
    sessionId: fc.constantFrom(...SESSION_IDS),
    amountMl: fc.constantFrom(null, 0, 88.72058868749999),
  })
  .chain(({ id, startAt, note, durationHours, childId, sessionId, amountMl }) => {
    const base = { id, startAt, note };
    const endAt = durationHours === null ? null : startAt + durationHours * MS_PER_HOUR;
    return fc.constantFrom<Entry>(
      createSleep({ ...base, childId, endAt }),
      createNursingFeed({ ...base, childId, endAt }),
      createContraction({ ...base, sessionId, endAt }),
      createBottleFeed({ ...base, childId, amountMl }),
      createPumpSession({ ...base, totalMl: amountMl }),
      createDiaper({ ...base, childId }),
      createGrowthMeasurement({ ...base, childId }),
      createMedicineDose({ ...base, childId }),
      createTemperatureReading({ ...base, childId }),
    );
  });

export const entryWriteArbitrary = fc.record({
  records: fc.array(entryArbitrary, { maxLength: 25, size: 'max' }),
  tombstones: fc.array(fc.record({ id: entryIdArbitrary, deletedAt: instantArbitrary }), {
    maxLength: 4,
  }),
});
