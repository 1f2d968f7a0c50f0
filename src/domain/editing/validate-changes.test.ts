import {
  CHILD_ID,
  createBottleFeed,
  createContraction,
  createNursingFeed,
  createPumpSession,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import type { Entry, EntryType } from '../entry';
import type { EntryChanges } from './entry-changes';
import { createEntryTemplate } from './entry-template';
import { validateEntryChanges } from './validate-changes';

function createTemplate(type: EntryType): Entry {
  return createEntryTemplate(type, {
    initialAt: DEFAULT_NOW,
    childId: CHILD_ID,
    lastBottleWithAmount: null,
    lastPumpWithAmount: null,
    medicineName: '',
  })!;
}

function getViolations(entry: Entry, changes: EntryChanges): string[] {
  const issues = validateEntryChanges(entry, changes, DEFAULT_NOW);
  return issues.map(({ field, code }) => `${field} ${code}`);
}

describe('validateEntryChanges', () => {
  it.each<[EntryType, string]>([
    ['bottle', 'amountMl required'],
    ['pump', 'totalMl required'],
    ['nursing', 'leftSeconds required'],
    ['contraction', 'durationMs required'],
    ['growth', 'weightGrams required'],
    ['medicine', 'name required'],
    ['temperature', 'temperatureCelsius out-of-range'],
  ])('refuses an untouched first %s with %s', (type, expectedViolation) => {
    expect(getViolations(createTemplate(type), {})).toEqual([expectedViolation]);
  });

  it.each<[string, Entry]>([
    ['a bottle without an amount', createBottleFeed({ amountMl: null })],
    ['a pump without an amount', createPumpSession({ totalMl: null })],
    ['a feed whose sides exceed its span', createNursingFeed({ leftSeconds: 20_000 })],
    ['a 2 s contraction', createContraction({ startAt: DEFAULT_NOW - 2000, endAt: DEFAULT_NOW })],
  ])('accepts a new note on %s', (_description, entry) => {
    expect(getViolations(entry, { note: 'Imported' })).toEqual([]);
  });

  it.each<[string, Entry, EntryChanges]>([
    ['amountMl required', createBottleFeed(), { amountMl: null }],
    ['durationMs required', createContraction(), { durationMs: null }],
    ['durationMs out-of-range', createContraction(), { durationMs: 4000 }],
    ['durationMs out-of-range', createContraction(), { durationMs: NaN }],
    ['startSecond out-of-range', createContraction(), { startSecond: 60 }],
    ['rightSeconds out-of-range', createNursingFeed(), { rightSeconds: 241 * 60 }],
    ['endAt in-future', createContraction(), { startAt: DEFAULT_NOW - 1000 }],
    ['endAt before-start', createNursingFeed({ endAt: null }), { endAt: 0 }],
  ])('reports %s', (expectedViolation, entry, changes) => {
    expect(getViolations(entry, changes)).toEqual([expectedViolation]);
  });

  it('refuses typed minutes that do not fit between a chosen start and end', () => {
    const times = {
      startAt: parseInstant('2027-01-11T09:00'),
      endAt: parseInstant('2027-01-11T09:10'),
    };

    const violations = getViolations(createTemplate('nursing'), { ...times, leftSeconds: 660 });

    expect(violations).toEqual(['rightSeconds conflict']);
  });
});
