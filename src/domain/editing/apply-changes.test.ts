import fc from 'fast-check';

import {
  CHILD_ID,
  createBottleFeed,
  createContraction,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createPumpSession,
  createSleep,
  createTemperatureReading,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import type { Entry } from '../entry';
import { applyEntryChanges, getPumpSideChanges, getPumpTotalChanges } from './apply-changes';
import type { EntryChanges } from './entry-changes';

function applyChanges(entry: Entry, changes: EntryChanges): Entry {
  return applyEntryChanges(entry, changes, DEFAULT_NOW);
}

describe('applyEntryChanges', () => {
  it('changes nothing but the note when only the note was touched', () => {
    const entryArbitrary = fc.constantFrom<Entry>(
      createBottleFeed({ amountMl: 73.925 }),
      createBottleFeed({ amountMl: null, contents: null, importId: 'import-1' }),
      createPumpSession({ leftMl: 10, rightMl: 20, totalMl: 45 }),
      createNursingFeed({ leftSeconds: 9999, firstSide: null, lastSide: null }),
      createNursingFeed({ endAt: null, activeSide: 'left', activeSince: DEFAULT_NOW }),
      createSleep({ endAt: null }),
      createDiaper({ kind: 'wet', stoolColor: 'green' }),
      createContraction({ startAt: DEFAULT_NOW - 123_456 }),
      createGrowthMeasurement({ weightGrams: 3421.7 }),
      createMedicineDose({ name: ' Iron ', dose: null }),
      createTemperatureReading({ temperatureCelsius: 37.222 }),
    );

    fc.assert(
      fc.property(entryArbitrary, fc.stringMatching(/^\w+$/), (entry, note) => {
        expect(applyChanges(entry, { note })).toEqual({ ...entry, note });
      }),
    );
  });

  it('stores a blank note as null', () => {
    expect(applyChanges(createDiaper({ note: 'Rash' }), { note: ' \n' }).note).toBeNull();
  });

  it("trims a medicine's name and dose", () => {
    const dose = applyChanges(createMedicineDose(), { name: ' Iron ', dose: ' 1 ml ' });

    expect(dose).toMatchObject({ name: 'Iron', dose: '1 ml' });
  });

  it('moves an entry to another child', () => {
    const diaper = createDiaper({ childId: CHILD_ID });

    expect(applyChanges(diaper, { childId: 'child-2' }).childId).toBe('child-2');
  });

  it('never assigns a pump to a child', () => {
    expect(applyChanges(createPumpSession(), { childId: CHILD_ID }).childId).toBeNull();
  });

  it('removes the stool color from a diaper that is changed to wet', () => {
    const diaper = createDiaper({ kind: 'dirty', stoolColor: 'yellow' });

    expect(applyChanges(diaper, { kind: 'wet' })).toMatchObject({ stoolColor: null });
  });

  describe('on a contraction', () => {
    const contraction = createContraction({
      startAt: parseInstant('2027-01-11T13:00:20.250'),
      endAt: parseInstant('2027-01-11T13:01:25.750'),
    });

    it('keeps the length when the start moves', () => {
      const startAt = parseInstant('2027-01-11T12:50');

      expect(applyChanges(contraction, { startAt })).toMatchObject({ endAt: startAt + 65_500 });
    });

    it('keeps the exact start when the length changes', () => {
      expect(applyChanges(contraction, { durationMs: 45_000 })).toMatchObject({
        startAt: contraction.startAt,
        endAt: contraction.startAt + 45_000,
      });
    });

    it('sets the second of the start', () => {
      const { startAt } = applyChanges(contraction, { startSecond: 45 });

      expect(startAt).toBe(parseInstant('2027-01-11T13:00:45'));
    });

    it('ends an open one when a length is entered', () => {
      const endedContraction = applyChanges(
        { ...contraction, endAt: null },
        { durationMs: 50_000 },
      );

      expect(endedContraction).toMatchObject({ endAt: contraction.startAt + 50_000 });
    });
  });
});

describe('getPumpSideChanges', () => {
  it.each([
    [70, 55, 125],
    [70, null, 70],
    [null, null, null],
  ])('totals %s ml and %s ml as %s ml', (leftMl, rightMl, totalMl) => {
    expect(getPumpSideChanges(leftMl, rightMl)).toEqual({ leftMl, rightMl, totalMl });
  });
});

describe('getPumpTotalChanges', () => {
  it('clears the amounts per side', () => {
    expect(getPumpTotalChanges(100)).toEqual({ leftMl: null, rightMl: null, totalMl: 100 });
  });
});
