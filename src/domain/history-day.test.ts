import {
  createBottleFeed,
  createContraction,
  createDiaper,
  createNursingFeed,
  createPumpSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { getDay } from './calendar';
import type { Entry, EntryType } from './entry';
import { createFormatter } from './format/formatter';
import {
  createHistoryDay,
  describeContinuedSleep,
  describeDayTotals,
  describeTypeTotal,
} from './history-day';
import { getRegionalUnits } from './units';

const formatter = createFormatter(DEFAULT_LOCALE_SETTINGS, getRegionalUnits('GB'));
const MIXED_ENTRIES = [
  createNursingFeed(),
  createBottleFeed(),
  createSleep(),
  createDiaper({ kind: 'both' }),
  createPumpSession(),
  createContraction(),
];

function createToday(entries: Entry[]) {
  return createHistoryDay(entries, getDay('2027-01-11', formatter.timeZone), null, DEFAULT_NOW);
}

describe('describeDayTotals', () => {
  it.each<[string, Entry[]]>([
    ['2 feeds · 1 h · 1 diaper', MIXED_ENTRIES],
    ['1 diaper', [createDiaper()]],
    ['1 h asleep', [createSleep()]],
    ['2 contractions', [createContraction(), createContraction()]],
    ['120 ml pumped', [createPumpSession()]],
  ])('describes a day as "%s"', (expected, entries) => {
    expect(describeDayTotals(createToday(entries), formatter)).toBe(expected);
  });
});

describe('describeTypeTotal', () => {
  it.each<[EntryType, string | null]>([
    ['nursing', '18 min nursing'],
    ['bottle', '90 ml by bottle'],
    ['diaper', '1 wet · 1 dirty'],
    ['pump', '120 ml pumped'],
    ['contraction', '1 contraction'],
    ['sleep', null],
  ])('describes the total of %s as %j', (type, expected) => {
    expect(describeTypeTotal(createToday(MIXED_ENTRIES), type, formatter)).toBe(expected);
  });

  it("does not repeat the parent's total when it is the day's total", () => {
    expect(describeTypeTotal(createToday([createPumpSession()]), 'pump', formatter)).toBeNull();
  });
});

describe('describeContinuedSleep', () => {
  it.each([
    ['2027-01-09', 'Continued from Jan 8'],
    ['2027-01-10', 'Continued from Jan 8 · until 6:15 AM'],
  ])('describes a sleep on %s as "%s"', (date, expected) => {
    const startAt = parseInstant('2027-01-08T22:30');
    const sleep = createSleep({ startAt, endAt: parseInstant('2027-01-10T06:15') });

    expect(describeContinuedSleep(sleep, date, formatter)).toBe(expected);
  });
});
