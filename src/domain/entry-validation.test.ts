import fc from 'fast-check';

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
} from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import type { Entry } from './entry';
import { validateEntry } from './entry-validation';

function getViolations(entry: Entry, storedEntry?: Entry): string[] {
  return validateEntry(entry, DEFAULT_NOW, storedEntry).map(
    ({ field, code }) => `${field} ${code}`,
  );
}

describe('validateEntry', () => {
  it.each<[string, Entry]>([
    ['a start at the current instant', createDiaper({ startAt: DEFAULT_NOW })],
    ['an open sleep', createSleep({ endAt: null })],
    ['an end equal to its start', createSleep({ startAt: DEFAULT_NOW, endAt: DEFAULT_NOW })],
    ['a bottle of 0 ml', createBottleFeed({ amountMl: 0 })],
    ['a bottle of 500 ml', createBottleFeed({ amountMl: 500 })],
    ['a bottle with no amount', createBottleFeed({ amountMl: null })],
    ['a pump with no values', createPumpSession({ totalMl: null, durationMinutes: null })],
    ['growth with only a length', createGrowthMeasurement({ weightGrams: null, lengthCm: 50 })],
    ['a medicine with no dose', createMedicineDose({ dose: null })],
    ['a note of 10,000 characters', createDiaper({ note: 'x'.repeat(10_000) })],
  ])('accepts %s', (_description, entry) => {
    expect(getViolations(entry)).toEqual([]);
  });

  it.each<[string, Entry]>([
    ['startAt in-future', createDiaper({ startAt: DEFAULT_NOW + 1 })],
    ['startAt out-of-range', createDiaper({ startAt: -1 })],
    ['endAt in-future', createSleep({ endAt: DEFAULT_NOW + 1 })],
    ['endAt before-start', createContraction({ startAt: DEFAULT_NOW, endAt: DEFAULT_NOW - 1 })],
    ['note too-long', createDiaper({ note: 'x'.repeat(10_001) })],
    ['leftSeconds out-of-range', createNursingFeed({ leftSeconds: -1 })],
    ['rightSeconds out-of-range', createNursingFeed({ rightSeconds: NaN })],
    ['amountMl out-of-range', createBottleFeed({ amountMl: NaN })],
    ['leftMl out-of-range', createPumpSession({ leftMl: 501 })],
    ['rightMl out-of-range', createPumpSession({ rightMl: -1 })],
    ['totalMl out-of-range', createPumpSession({ totalMl: 500.1 })],
    ['durationMinutes out-of-range', createPumpSession({ durationMinutes: 241 })],
    ['weightGrams required', createGrowthMeasurement({ weightGrams: null })],
    ['weightGrams out-of-range', createGrowthMeasurement({ weightGrams: 3.4 })],
    ['lengthCm out-of-range', createGrowthMeasurement({ lengthCm: 500 })],
    ['headCircumferenceCm out-of-range', createGrowthMeasurement({ headCircumferenceCm: 14 })],
    ['name required', createMedicineDose({ name: '  ' })],
    ['name too-long', createMedicineDose({ name: 'x'.repeat(121) })],
    ['dose too-long', createMedicineDose({ dose: 'x'.repeat(121) })],
    ['temperatureCelsius out-of-range', createTemperatureReading({ temperatureCelsius: 98.6 })],
  ])('reports %s', (expectedViolation, entry) => {
    expect(getViolations(entry)).toEqual([expectedViolation]);
  });

  it('reports every violated rule', () => {
    const bottle = createBottleFeed({ startAt: DEFAULT_NOW + 1, amountMl: 620 });

    expect(getViolations(bottle)).toEqual(['startAt in-future', 'amountMl out-of-range']);
  });

  it('names the parameter and its value in the message', () => {
    const [issue] = validateEntry(createBottleFeed({ amountMl: 620 }), DEFAULT_NOW);

    expect(issue?.message).toBe('amountMl must be between 0 and 500, received 620');
  });

  it('accepts stored instants that the clock has moved backward past', () => {
    const storedSleep = createSleep({ startAt: DEFAULT_NOW + 1000 });

    expect(getViolations({ ...storedSleep, note: 'In the crib' }, storedSleep)).toEqual([]);
  });

  it('rejects moving a stored future instant to another future instant', () => {
    const storedDiaper = createDiaper({ startAt: DEFAULT_NOW + 1000 });
    const movedDiaper = { ...storedDiaper, startAt: DEFAULT_NOW + 500 };

    expect(getViolations(movedDiaper, storedDiaper)).toEqual(['startAt in-future']);
  });

  it('accepts a bottle exactly when its amount is from 0 to 500 ml', () => {
    const amountArbitrary = fc.oneof(fc.double(), fc.double({ min: -10, max: 510 }));

    fc.assert(
      fc.property(amountArbitrary, (amountMl) => {
        const isAccepted = getViolations(createBottleFeed({ amountMl })).length === 0;
        expect(isAccepted).toBe(amountMl >= 0 && amountMl <= 500);
      }),
    );
  });

  it('accepts a sleep exactly when it starts, ends and is checked in that order', () => {
    const instantArbitrary = fc.integer({ min: DEFAULT_NOW - 5, max: DEFAULT_NOW + 5 });

    fc.assert(
      fc.property(instantArbitrary, instantArbitrary, (startAt, endAt) => {
        const isAccepted = getViolations(createSleep({ startAt, endAt })).length === 0;
        expect(isAccepted).toBe(startAt <= endAt && endAt <= DEFAULT_NOW);
      }),
    );
  });
});
