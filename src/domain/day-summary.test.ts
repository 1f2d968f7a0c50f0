import fc from 'fast-check';

import {
  createBottleFeed,
  createDiaper,
  createNursingFeed,
  createPumpSession,
  createSleep,
} from '@test/factories';
import { parseInstant } from '@test/instants';

import { getDay, getDaysEndingOn } from './calendar';
import { getSleepRanges, summarizeDay } from './day-summary';
import { MS_PER_HOUR, MS_PER_MINUTE } from './duration';
import type { Entry } from './entry';
import { convertFromMl, convertToMl } from './units';

const NEW_YORK = 'America/New_York';
const TODAY = getDay('2027-01-11', NEW_YORK);
const LATER = parseInstant('2028-01-01T00:00');

function createSleepBetween(startText: string, endText: string, timeZone = NEW_YORK) {
  const startAt = parseInstant(startText, timeZone);
  return createSleep({ startAt, endAt: parseInstant(endText, timeZone) });
}

function summarizeDays(entries: Entry[], lastDate: string, dayCount: number, timeZone = NEW_YORK) {
  const days = getDaysEndingOn(lastDate, dayCount, timeZone);
  return days.map((day) => summarizeDay(entries, day, LATER));
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

describe('summarizeDay: sleep', () => {
  it('splits a sleep from 22:30 to 06:15 at midnight', () => {
    const sleep = createSleepBetween('2027-01-10T22:30', '2027-01-11T06:15');

    const summaries = summarizeDays([sleep], '2027-01-11', 2);

    expect(summaries.map(({ sleepMs }) => sleepMs / MS_PER_MINUTE)).toEqual([90, 375]);
  });

  it.each([
    ['Europe/Berlin', '2026-10-24', '2026-10-25', 9],
    [NEW_YORK, '2027-03-13', '2027-03-14', 7],
  ])('counts the real hours from 22:00 to 06:00 in %s', (timeZone, startDate, endDate, hours) => {
    const sleep = createSleepBetween(`${startDate}T22:00`, `${endDate}T06:00`, timeZone);

    const summaries = summarizeDays([sleep], endDate, 2, timeZone);

    expect(sumValues(summaries.map(({ sleepMs }) => sleepMs)) / MS_PER_HOUR).toBe(hours);
  });

  it('counts 20 min from 01:50 EDT to 01:10 EST', () => {
    const sleep = createSleepBetween('2026-11-01T01:50-04:00', '2026-11-01T01:10-05:00');

    const { sleepMs } = summarizeDay([sleep], getDay('2026-11-01', NEW_YORK), LATER);

    expect(sleepMs / MS_PER_MINUTE).toBe(20);
  });

  it('counts the overlap of two sleeps once', () => {
    const sleeps = [
      createSleepBetween('2027-01-11T19:50', '2027-01-11T20:36'),
      createSleepBetween('2027-01-11T20:35', '2027-01-11T21:10'),
    ];

    expect(summarizeDay(sleeps, TODAY, LATER).sleepMs / MS_PER_MINUTE).toBe(80);
  });

  it.each([
    ['up to now', '2027-01-11T13:42', 42],
    ['as zero when the clock is before its start', '2027-01-11T12:00', 0],
  ])('counts an open sleep %s', (_description, nowText, expectedMinutes) => {
    const sleep = createSleep({ startAt: parseInstant('2027-01-11T13:00'), endAt: null });

    const { sleepMs } = summarizeDay([sleep], TODAY, parseInstant(nowText));

    expect(sleepMs / MS_PER_MINUTE).toBe(expectedMinutes);
  });
});

describe('summarizeDay: feeds and diapers', () => {
  it('counts a feed from 23:50 to 00:10 once, on the day of its start', () => {
    const startAt = parseInstant('2027-01-10T23:50');
    const feed = createNursingFeed({ startAt, endAt: parseInstant('2027-01-11T00:10') });

    const summaries = summarizeDays([feed], '2027-01-11', 2);

    expect(summaries.map(({ feedCount }) => feedCount)).toEqual([1, 0]);
  });

  it('gives seven days of 200 ml for 100 ml at 00:30 and 23:30 across a transition', () => {
    const bottles = getDaysEndingOn('2027-03-17', 7, NEW_YORK)
      .flatMap(({ date }) => [`${date}T00:30`, `${date}T23:30`])
      .map((text) => createBottleFeed({ startAt: parseInstant(text), amountMl: 100 }));

    const summaries = summarizeDays(bottles, '2027-03-17', 7);

    expect(summaries.map(({ bottleMl }) => bottleMl)).toEqual([200, 200, 200, 200, 200, 200, 200]);
  });

  it('adds 5.5, 3.3 and 4.4 oz to 13.2 oz', () => {
    const bottles = [5.5, 3.3, 4.4].map((ounces) =>
      createBottleFeed({ amountMl: convertToMl(ounces, 'oz') }),
    );

    expect(convertFromMl(summarizeDay(bottles, TODAY, LATER).bottleMl, 'oz')).toBeCloseTo(13.2, 9);
  });

  it('counts a bottle without an amount as a feed', () => {
    const summary = summarizeDay([createBottleFeed({ amountMl: null })], TODAY, LATER);

    expect(summary).toMatchObject({ feedCount: 1, bottleMl: 0 });
  });

  it('does not count pumping as a feed', () => {
    const summary = summarizeDay([createPumpSession({ totalMl: 120 })], TODAY, LATER);

    expect(summary).toMatchObject({ feedCount: 0, pumpMl: 120 });
  });

  it('counts a diaper at 21:50 in New York on the local day', () => {
    const diaper = createDiaper({ startAt: parseInstant('2027-01-11T21:50') });

    expect(summarizeDay([diaper], TODAY, LATER).diaperCount).toBe(1);
  });

  it('counts "both" as one diaper that is wet and dirty', () => {
    const summary = summarizeDay([createDiaper({ kind: 'both' })], TODAY, LATER);

    expect(summary).toMatchObject({ diaperCount: 1, wetCount: 1, dirtyCount: 1 });
  });
});

describe('summarizeDay: properties across a daylight saving transition', () => {
  const windowStartAt = parseInstant('2027-03-13T00:00');
  const minuteArbitrary = fc.nat({ max: 48 * 60 });
  const minuteRangesArbitrary = fc.array(fc.tuple(minuteArbitrary, fc.nat({ max: 600 })));

  function createSleeps(minuteRanges: [number, number][]): Entry[] {
    return minuteRanges.map(([startMinute, minuteCount]) => {
      const startAt = windowStartAt + startMinute * MS_PER_MINUTE;
      return createSleep({ startAt, endAt: startAt + minuteCount * MS_PER_MINUTE });
    });
  }

  it('counts each minute of sleep exactly once', () => {
    fc.assert(
      fc.property(minuteRangesArbitrary, (minuteRanges) => {
        const sleepMinutes = new Set(
          minuteRanges.flatMap(([startMinute, minuteCount]) =>
            Array.from({ length: minuteCount }, (_, index) => startMinute + index),
          ),
        );

        const summaries = summarizeDays(createSleeps(minuteRanges), '2027-03-15', 3);

        expect(sumValues(summaries.map(({ sleepMs }) => sleepMs))).toBe(
          sleepMinutes.size * MS_PER_MINUTE,
        );
      }),
    );
  });

  it('returns the same sleep ranges for any order of the entries', () => {
    const day = getDay('2027-03-14', NEW_YORK);
    fc.assert(
      fc.property(minuteRangesArbitrary, (minuteRanges) => {
        const sleeps = createSleeps(minuteRanges);

        expect(getSleepRanges([...sleeps].reverse(), day, LATER)).toEqual(
          getSleepRanges(sleeps, day, LATER),
        );
      }),
    );
  });

  it('counts each feed on exactly one day', () => {
    fc.assert(
      fc.property(fc.array(minuteArbitrary), (minutes) => {
        const feeds = minutes.map((minute) =>
          createNursingFeed({ startAt: windowStartAt + minute * MS_PER_MINUTE }),
        );

        const summaries = summarizeDays(feeds, '2027-03-15', 3);

        expect(sumValues(summaries.map(({ feedCount }) => feedCount))).toBe(feeds.length);
      }),
    );
  });
});
