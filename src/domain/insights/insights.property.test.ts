import fc from 'fast-check';

import { createBottleFeed, createDiaper, createNursingFeed, createSleep } from '@test/factories';
import { parseInstant } from '@test/instants';

import { getDay, getLocalDate } from '../calendar';
import { summarizeDay } from '../day-summary';
import { MS_PER_MINUTE, type TimeRange } from '../duration';
import { type Entry, isFeed } from '../entry';
import { calculateInsights, type InsightsOptions } from './insights';

const MINUTES_PER_DAY = 1440;

/** Each period contains a daylight saving transition; Santiago's and Havana's are at midnight. */
const optionsArbitrary = fc
  .constantFrom(
    ['America/New_York', '2027-03-16T15:00'],
    ['America/New_York', '2026-11-03T00:01'],
    ['America/Santiago', '2026-09-08T23:59'],
    ['America/Santiago', '2027-04-06T12:00'],
    ['America/Havana', '2026-11-03T12:00'],
    ['Australia/Lord_Howe', '2026-10-06T12:00'],
  )
  .map(([timeZone, time]): InsightsOptions => {
    return { dayCount: 7, birthDate: '2026-01-01', now: parseInstant(time, timeZone), timeZone };
  });

const entryTemplateArbitrary = fc.record({
  createEntry: fc.constantFrom<(range: TimeRange) => Entry>(
    ({ startAt }) => createBottleFeed({ startAt }),
    ({ startAt }) => createDiaper({ startAt }),
    createNursingFeed,
    createSleep,
  ),
  minutesAgo: fc.integer({ min: 0, max: 9 * MINUTES_PER_DAY }),
  durationMinutes: fc.integer({ min: 0, max: 900 }),
});

const historyArbitrary = fc
  .tuple(optionsArbitrary, fc.array(entryTemplateArbitrary, { maxLength: 60, size: 'max' }))
  .map(([options, templates]) => {
    const entries = templates.map(({ createEntry, minutesAgo, durationMinutes }) => {
      const startAt = options.now - minutesAgo * MS_PER_MINUTE;
      const endAt = Math.min(options.now, startAt + durationMinutes * MS_PER_MINUTE);
      return createEntry({ startAt, endAt });
    });
    return { options, entries, insights: calculateInsights(entries, options) };
  });

describe('calculateInsights', () => {
  it("agrees with the day's summary of Home and History", () => {
    fc.assert(
      fc.property(historyArbitrary, ({ options, entries, insights }) => {
        const summaries = insights.days.map(({ date }) =>
          summarizeDay(entries, getDay(date, options.timeZone), options.now),
        );

        expect(summaries).toMatchObject(
          insights.days.map((day) => ({
            feedCount: day.feedCount ?? 0,
            sleepMs: day.sleepMs ?? 0,
            diaperCount: day.diaperCount ?? 0,
            bottleMl: day.bottleMl ?? 0,
          })),
        );
      }),
    );
  });

  it('draws each feed of the period once, in the row of its local date', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ options, entries, insights }) => {
        const expectedDates = entries
          .filter(isFeed)
          .map(({ startAt }) => getLocalDate(startAt, options.timeZone))
          .filter((date) => insights.days.some((day) => day.date === date));

        const drawnDates = insights.rhythm.flatMap(({ date, feeds }) => feeds.map(() => date));

        expect(drawnDates).toEqual(expectedDates.sort());
      }),
    );
  });

  it('draws every sleep with a positive width inside its row', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ insights }) => {
        const invalidSpans = insights.rhythm
          .flatMap(({ sleeps }) => sleeps)
          .filter(
            ({ startPosition: start, endPosition: end }) => start < 0 || end <= start || end > 1,
          );

        expect(invalidSpans).toEqual([]);
      }),
    );
  });

  it('does not change an average when an entry is logged today', () => {
    fc.assert(
      fc.property(historyArbitrary, ({ options, entries, insights }) => {
        const bottle = createBottleFeed({ startAt: options.now });

        expect(calculateInsights([...entries, bottle], options).trends).toEqual(insights.trends);
      }),
    );
  });
});
