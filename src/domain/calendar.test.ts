import fc from 'fast-check';
import { DateTime } from 'luxon';

import { parseInstant } from '@test/instants';

import {
  addDays,
  countDaysBetween,
  getDay,
  getDaysEndingOn,
  getLocalDate,
  isIsoDate,
} from './calendar';
import { isInRange, MS_PER_HOUR } from './duration';

// Includes zones with a half-hour transition (Lord Howe) and one at midnight (Santiago, Havana).
const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
);
const instantArbitrary = fc.integer({
  min: parseInstant('2026-01-01T00:00Z'),
  max: parseInstant('2029-01-01T00:00Z'),
});

describe('isIsoDate', () => {
  it.each([
    ['2027-01-11', true],
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-1-11', false],
    ['2027-01-11T00:00', false],
    ['', false],
  ])('returns for "%s": %s', (text, expected) => {
    expect(isIsoDate(text)).toBe(expected);
  });
});

describe('getLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-11'],
    ['Europe/Berlin', '2027-01-12'],
  ])('returns the date in %s', (timeZone, expected) => {
    expect(getLocalDate(parseInstant('2027-01-12T02:50Z'), timeZone)).toBe(expected);
  });

  it('agrees with the unmemoized zone of luxon', () => {
    fc.assert(
      fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
        const expected = DateTime.fromMillis(instant, { zone: timeZone }).toISODate();
        expect(getLocalDate(instant, timeZone)).toBe(expected);
      }),
    );
  });
});

describe('addDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-01-11', 70, '2027-03-22'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
        expect(countDaysBetween('2027-01-11', addDays('2027-01-11', dayCount))).toBe(dayCount);
      }),
    );
  });
});

describe('getDay', () => {
  it.each([
    ['2027-01-11', 'America/New_York', 24],
    ['2027-03-14', 'America/New_York', 23],
    ['2026-10-25', 'Europe/Berlin', 25],
    ['2026-09-06', 'America/Santiago', 23],
    ['2026-11-01', 'America/Havana', 25],
  ])('gives %s in %s a length of %i h', (date, timeZone, expectedHours) => {
    const { startAt, endAt } = getDay(date, timeZone);

    expect((endAt - startAt) / MS_PER_HOUR).toBe(expectedHours);
  });

  it('contains every instant that has its local date', () => {
    fc.assert(
      fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
        expect(isInRange(instant, getDay(getLocalDate(instant, timeZone), timeZone))).toBe(true);
      }),
    );
  });
});

describe('getDaysEndingOn', () => {
  it('returns the days oldest first', () => {
    const days = getDaysEndingOn('2027-01-01', 3, 'Europe/Berlin');

    expect(days.map(({ date }) => date)).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
  });

  it('leaves no gap or overlap between days', () => {
    fc.assert(
      fc.property(instantArbitrary, timeZoneArbitrary, (instant, timeZone) => {
        const days = getDaysEndingOn(getLocalDate(instant, timeZone), 30, timeZone);

        const laterStarts = days.slice(1).map(({ startAt }) => startAt);
        expect(days.slice(0, -1).map(({ endAt }) => endAt)).toEqual(laterStarts);
      }),
      { numRuns: 30 },
    );
  });
});
