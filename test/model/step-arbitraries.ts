import fc from 'fast-check';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import { DIAPER_KINDS, NURSING_SIDES } from '@/domain/entry';

import { CHILD_ID } from '../factories';
import { TWIN_ID } from '../newborn-data';
import { advanceClock, changeClock, changeTimeZone, relaunchApp } from './device-steps';
import * as edits from './edit-steps';
import type { ModelEntry } from './model';
import type { Simulation } from './simulation';
import * as taps from './tap-steps';

/** `toString` names the step and its arguments in a counterexample. */
export interface Step {
  run: (simulation: Simulation) => Promise<void>;
  toString: () => string;
}

type Arbitraries<Values extends unknown[]> = {
  [Index in keyof Values]: fc.Arbitrary<Values[Index]>;
};

/** Each time zone with the instant of one of its offset transitions. */
export const TRANSITIONS = [
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  // Havana skips midnight in March and repeats it in November.
  ['America/Havana', '2027-03-14T05:00Z'],
  ['America/Havana', '2027-11-07T05:00Z'],
  // A 30-minute transition, and an offset of 12:45.
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Pacific/Chatham', '2027-09-25T14:00Z'],
] as const;

const NOTES = ['', 'Spit up', '=1+1', "'quoted", 'a, "b"\nc 🍼'];

const childIds = fc.constantFrom(CHILD_ID, TWIN_ID);
const timeZones = fc.constantFrom(...TRANSITIONS.map(([timeZone]) => timeZone));
const amountsMl = fc.integer({ min: 1, max: 500 });

function createDurations(minimumMs: number, maximumMs: number, unitMs: number) {
  return fc.integer({ min: minimumMs / unitMs, max: maximumMs / unitMs }).map((n) => n * unitMs);
}

/** Round values produce entries that start together, touch, or end exactly at midnight. */
const elapsedDurations = fc.oneof(
  createDurations(0, 90 * MS_PER_SECOND, 1),
  createDurations(0, MS_PER_HOUR, MS_PER_MINUTE),
  createDurations(0, 12 * MS_PER_HOUR, MS_PER_HOUR),
);
const offsets = fc.oneof(
  createDurations(-2 * MS_PER_HOUR, 2 * MS_PER_HOUR, MS_PER_MINUTE),
  createDurations(-2 * MS_PER_DAY, 2 * MS_PER_DAY, MS_PER_HOUR),
);
const editedDurations = createDurations(MS_PER_MINUTE, 30 * MS_PER_HOUR, MS_PER_MINUTE);

function createSteps<Values extends unknown[]>(
  perform: (simulation: Simulation, ...values: Values) => Promise<void>,
  ...arbitraries: Arbitraries<Values>
): fc.Arbitrary<Step> {
  return fc.tuple<Values>(...arbitraries).map((values) => ({
    run: (simulation) => perform(simulation, ...values),
    toString: () => `${perform.name}${fc.stringify(values)}`,
  }));
}

/** Returns steps that apply `edit` to one of the entries that `isEditable` accepts, if any. */
function createEditSteps<Value>(
  edit: (simulation: Simulation, entry: ModelEntry, value: Value) => Promise<void>,
  isEditable: (entry: ModelEntry) => boolean,
  values: fc.Arbitrary<Value>,
): fc.Arbitrary<Step> {
  return fc.tuple(fc.nat(), values).map(([index, value]) => ({
    async run(simulation) {
      const entries = [...simulation.model.entries.values()].filter(isEditable);
      const entry = entries[index % entries.length];
      if (entry) {
        await edit(simulation, entry, value);
      }
    },
    toString: () => `${edit.name}${fc.stringify([index, value])}`,
  }));
}

const tapSteps = fc.oneof(
  { weight: 3, arbitrary: createSteps(taps.tapSleep, childIds) },
  {
    weight: 4,
    arbitrary: createSteps(taps.tapNursingSide, childIds, fc.constantFrom(...NURSING_SIDES)),
  },
  { weight: 2, arbitrary: createSteps(taps.tapNursingDone, childIds) },
  { weight: 4, arbitrary: createSteps(taps.tapContraction) },
  createSteps(taps.tapEndSession),
  createSteps(taps.tapBottle, childIds, amountsMl),
  createSteps(taps.tapPump, amountsMl),
  createSteps(taps.tapDiaper, childIds, fc.constantFrom(...DIAPER_KINDS)),
  createSteps(edits.addPastSleep, childIds, editedDurations),
);

const editSteps = fc.oneof(
  createEditSteps(edits.editNote, () => true, fc.constantFrom(...NOTES)),
  createEditSteps(
    edits.editAmount,
    ({ amountMl }) => amountMl > 0,
    fc.integer({ min: 1, max: 700 }),
  ),
  createEditSteps(edits.moveToChild, ({ childId }) => childId !== null, childIds),
  createEditSteps(
    edits.moveToChild,
    ({ childId, endAt }) => childId !== null && endAt === null,
    childIds,
  ),
  createEditSteps(edits.shiftEntry, ({ endAt }) => endAt !== null, offsets),
  createEditSteps(
    edits.extendStart,
    ({ type }) => type === 'sleep' || type === 'nursing',
    editedDurations,
  ),
  createEditSteps(edits.editSleepEnd, ({ type }) => type === 'sleep', offsets),
  createEditSteps(edits.removeEntry, () => true, fc.constant(null)),
);

export const stepArbitrary = fc.oneof(
  { weight: 10, arbitrary: tapSteps },
  { weight: 6, arbitrary: editSteps },
  { weight: 5, arbitrary: createSteps(advanceClock, elapsedDurations) },
  { weight: 3, arbitrary: createSteps(taps.tapUndo) },
  { weight: 2, arbitrary: createSteps(changeClock, offsets) },
  createSteps(changeTimeZone, timeZones),
  createSteps(relaunchApp),
);
