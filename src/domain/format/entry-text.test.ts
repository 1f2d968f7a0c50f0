import {
  createBottleFeed,
  createChild,
  createContraction,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createPumpSession,
  createSleep,
  createTemperatureReading,
} from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { parseInstant } from '@test/instants';

import type { Entry } from '../entry';
import { getRegionalUnits } from '../units';
import { describeEntry, describeEntryWrite, joinTextParts } from './entry-text';
import { createFormatter } from './formatter';

const formatter = createFormatter(DEFAULT_LOCALE_SETTINGS, getRegionalUnits('GB'));

describe('describeEntry', () => {
  it.each<[string, Entry]>([
    ['1:00 long', createContraction()],
    ['Left 10 min · Right 8 min', createNursingFeed()],
    ['Right 8 min · Left 10 min', createNursingFeed({ firstSide: 'right', lastSide: 'left' })],
    ['Right 45 s', createNursingFeed({ leftSeconds: 0, rightSeconds: 45 })],
    ['90 ml · Breast milk', createBottleFeed()],
    ['120 ml · 15 min', createPumpSession()],
    ['1 h', createSleep()],
    ['Wet', createDiaper()],
    ['Both · Yellow', createDiaper({ kind: 'both', stoolColor: 'yellow' })],
    ['3.4 kg', createGrowthMeasurement()],
    [
      '3.4 kg · 51 cm · Head 35.5 cm',
      createGrowthMeasurement({ lengthCm: 51, headCircumferenceCm: 35.5 }),
    ],
    ['Vitamin D · 1 drop', createMedicineDose()],
    ['37 °C', createTemperatureReading()],
  ])('describes an entry as "%s"', (expected, entry) => {
    expect(describeEntry(entry, formatter)).toBe(expected);
  });

  it.each<[string, Entry]>([
    ['No amount', createBottleFeed({ amountMl: null, contents: null })],
    ['No amount · 15 min', createPumpSession({ totalMl: null })],
    ['No duration', createNursingFeed({ leftSeconds: 0, rightSeconds: 0 })],
  ])('describes a missing value as "%s"', (expected, entry) => {
    expect(describeEntry(entry, formatter)).toBe(expected);
  });

  it.each([
    createContraction({ endAt: null }),
    createNursingFeed({ endAt: null }),
    createSleep({ endAt: null }),
  ])('describes an open $type as in progress', (entry) => {
    expect(describeEntry(entry, formatter)).toBe('In progress');
  });

  it('names the end of a sleep that crosses midnight', () => {
    const startAt = parseInstant('2027-01-10T22:30');
    const sleep = createSleep({ startAt, endAt: parseInstant('2027-01-11T01:40') });

    expect(describeEntry(sleep, formatter)).toBe('3 h 10 min · until 1:40 AM');
  });

  it('describes a sleep from 01:50 EDT to 01:10 EST as 20 min', () => {
    const startAt = parseInstant('2026-11-01T01:50-04:00');
    const sleep = createSleep({ startAt, endAt: parseInstant('2026-11-01T01:10-05:00') });

    expect(describeEntry(sleep, formatter)).toBe('20 min');
  });
});

describe('describeEntryWrite', () => {
  const twins = [createChild(), createChild({ id: 'child-2', name: 'Eli' })];

  it.each([
    ['Bottle saved', createBottleFeed(), [createChild()]],
    ['Bottle saved for Noa', createBottleFeed(), twins],
    ['Pump saved', createPumpSession(), twins],
  ])('describes a write as "%s"', (expected, entry, children) => {
    expect(describeEntryWrite(entry, 'saved', children)).toBe(expected);
  });
});

describe('joinTextParts', () => {
  it('leaves out null parts', () => {
    expect(joinTextParts(['Bottle', null, '90 ml'])).toBe('Bottle · 90 ml');
  });
});
