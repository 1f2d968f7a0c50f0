import fc from 'fast-check';

import { getDay, type IsoDate } from '@/domain/calendar';
import { summarizeDay } from '@/domain/day-summary';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/duration';
import type { Entry } from '@/domain/entry';
import type { HistoryDay } from '@/domain/history-day';
import { closeCommandContexts, createCommandContext } from '@test/command-context';
import {
  CHILD_ID,
  createBottleFeed,
  createDiaper,
  createGrowthMeasurement,
  createNursingFeed,
  createPumpSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import type { Database } from '../database';
import { type HistoryPageQuery, readHistoryPage, readNewerHistoryPage } from './history-page';

const DEFAULT_QUERY: HistoryPageQuery = {
  childId: CHILD_ID,
  type: null,
  timeZone: 'America/New_York',
  now: DEFAULT_NOW,
  lastDate: null,
};

async function readPage(entries: Entry[], overrides: Partial<HistoryPageQuery> = {}) {
  const { database } = await createCommandContext({ entries });
  return readHistoryPage(database, { ...DEFAULT_QUERY, ...overrides });
}

function createDiaperAt(localTime: string): Entry {
  return createDiaper({ startAt: parseInstant(localTime) });
}

function createSleepBetween(start: string, end: string, timeZone?: string): Entry {
  return createSleep({
    startAt: parseInstant(start, timeZone),
    endAt: parseInstant(end, timeZone),
  });
}

function getDates(days: readonly HistoryDay[]): IsoDate[] {
  return days.map(({ date }) => date);
}

describe('readHistoryPage', () => {
  it('returns no days for an empty history', async () => {
    expect(await readPage([])).toEqual({ days: [], olderDate: null, newerDate: null });
  });

  it('groups entries by local day, newest first, and skips empty days', async () => {
    const oldest = createDiaperAt('2026-11-02T09:00');
    const morning = createDiaperAt('2027-01-10T08:00');
    const evening = createDiaperAt('2027-01-10T21:50');

    const { days } = await readPage([oldest, morning, evening]);

    expect(days).toMatchObject([
      { date: '2027-01-10', entries: [evening, morning] },
      { date: '2026-11-02', entries: [oldest] },
    ]);
  });

  it("lists the child's and the parent's entries, but not a sibling's", async () => {
    const diaper = createDiaperAt('2027-01-11T09:00');
    const pump = createPumpSession({ startAt: parseInstant('2027-01-11T08:00') });

    const { days } = await readPage([diaper, pump, createDiaper({ childId: 'child-2' })]);

    expect(days[0]?.entries).toEqual([diaper, pump]);
  });

  it('completes the day on which the page reaches 50 entries', async () => {
    const diapers = Array.from({ length: 70 }, (_, index) =>
      createDiaper({ startAt: DEFAULT_NOW - index * MS_PER_MINUTE }),
    );

    const page = await readPage([...diapers, createDiaperAt('2027-01-09T09:00')]);

    expect(page.days).toMatchObject([{ date: '2027-01-11', summary: { diaperCount: 70 } }]);
    expect(page.olderDate).toBe('2027-01-09');
  });

  it('limits a page of a rare type to seven days', async () => {
    const measurements = Array.from({ length: 20 }, (_, index) =>
      createGrowthMeasurement({ startAt: DEFAULT_NOW - index * 7 * MS_PER_DAY }),
    );

    const { days } = await readPage(measurements, { type: 'growth' });

    expect(days).toHaveLength(7);
  });

  it('keeps the totals of every type when one type is listed', async () => {
    const bottle = createBottleFeed();

    const { days } = await readPage([bottle, createNursingFeed(), createDiaper()], {
      type: 'bottle',
    });

    expect(days).toMatchObject([{ entries: [bottle], summary: { feedCount: 2, diaperCount: 1 } }]);
  });

  it('starts at the nearest earlier day when lastDate has no entries', async () => {
    const entries = [createDiaperAt('2027-01-02T09:00'), createDiaperAt('2027-01-09T09:00')];

    const page = await readPage(entries, { lastDate: '2027-01-05' });

    expect(page).toMatchObject({ days: [{ date: '2027-01-02' }], newerDate: '2027-01-09' });
  });

  it('splits a sleep from 22:30 to 06:15 into 1 h 30 min and 6 h 15 min', async () => {
    const sleep = createSleepBetween('2027-01-09T22:30', '2027-01-10T06:15');

    const { days } = await readPage([sleep]);

    expect(days).toMatchObject([
      { entries: [], continuedSleep: sleep, summary: { sleepMs: 375 * MS_PER_MINUTE } },
      { entries: [sleep], continuedSleep: null, summary: { sleepMs: 90 * MS_PER_MINUTE } },
    ]);
  });

  it('lists no day for a sleep that ends exactly at its midnight', async () => {
    const { days } = await readPage([createSleepBetween('2027-01-09T22:30', '2027-01-10T00:00')]);

    expect(getDates(days)).toEqual(['2027-01-09']);
  });

  it('lists today for a sleep that has been open since yesterday', async () => {
    const sleep = createSleep({ startAt: parseInstant('2027-01-10T23:00'), endAt: null });

    const { days } = await readPage([sleep], { now: parseInstant('2027-01-11T02:00') });

    expect(days[0]).toMatchObject({ date: '2027-01-11', summary: { sleepMs: 2 * MS_PER_HOUR } });
  });

  it.each([
    ['Europe/Berlin', '2026-10-24T22:00', '2026-10-25T06:00', [7, 2]],
    ['America/New_York', '2027-03-13T22:00', '2027-03-14T06:00', [5, 2]],
  ])('counts elapsed sleep across a transition in %s', async (timeZone, start, end, hours) => {
    const { days } = await readPage([createSleepBetween(start, end, timeZone)], { timeZone });

    expect(days.map(({ summary }) => summary.sleepMs / MS_PER_HOUR)).toEqual(hours);
  });

  it('counts a feed from 23:50 to 00:10 once, on the day it starts', async () => {
    const startAt = parseInstant('2027-01-10T23:50');
    const feed = createNursingFeed({ startAt, endAt: parseInstant('2027-01-11T00:10') });

    const { days } = await readPage([feed, createDiaper()]);

    expect(days.map(({ summary }) => summary.feedCount)).toEqual([0, 1]);
  });

  it('gives seven days of 200 ml for 100 ml at 00:30 and 23:30 across a transition', async () => {
    const bottles = [11, 12, 13, 14, 15, 16, 17].flatMap((dayOfMonth) =>
      ['00:30', '23:30'].map((time) =>
        createBottleFeed({ startAt: parseInstant(`2027-03-${dayOfMonth}T${time}`), amountMl: 100 }),
      ),
    );

    const { days } = await readPage(bottles);

    expect(days.map(({ summary }) => summary.bottleMl)).toEqual(Array(7).fill(200));
  });
});

describe('paging through a random history', () => {
  const entryArbitrary = fc
    .record({
      hoursAgo: fc.integer({ min: 60, max: 1000 }),
      sleepHours: fc.option(fc.integer({ min: 0, max: 60 }), { freq: 2 }),
    })
    .map(({ hoursAgo, sleepHours }): Entry => {
      const startAt = parseInstant('2027-01-11T00:00') - hoursAgo * MS_PER_HOUR;
      return sleepHours === null
        ? createDiaper({ startAt })
        : createSleep({ startAt, endAt: startAt + sleepHours * MS_PER_HOUR });
    });

  async function readOlderDays(database: Database, lastDate: IsoDate): Promise<HistoryDay[]> {
    const { days, olderDate } = await readHistoryPage(database, { ...DEFAULT_QUERY, lastDate });
    return olderDate === null ? days : [...days, ...(await readOlderDays(database, olderDate))];
  }

  async function readNewerDays(database: Database, firstDate: IsoDate): Promise<HistoryDay[]> {
    const { days, newerDate } = await readNewerHistoryPage(database, DEFAULT_QUERY, firstDate);
    return newerDate === null ? days : [...(await readNewerDays(database, newerDate)), ...days];
  }

  function assertForRandomHistories(
    check: (database: Database, entries: Entry[]) => Promise<void>,
  ): Promise<void> {
    const historyArbitrary = fc.array(entryArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(historyArbitrary, async (entries) => {
      const { database } = await createCommandContext({ entries });
      await check(database, entries);
    });
    return fc.assert(property.afterEach(closeCommandContexts), { numRuns: 15 });
  }

  it('lists each entry exactly once', () =>
    assertForRandomHistories(async (database, entries) => {
      const days = await readOlderDays(database, '2027-01-11');

      const listedIds = days.flatMap((day) => day.entries.map(({ id }) => id));
      expect(listedIds.sort()).toEqual(entries.map(({ id }) => id).sort());
    }));

  it('accounts for all sleep in the totals of the listed days', () =>
    assertForRandomHistories(async (database, entries) => {
      const days = await readOlderDays(database, '2027-01-11');

      const allTime = { startAt: 0, endAt: getDay('2027-01-11', DEFAULT_QUERY.timeZone).endAt };
      const listedSleepMs = days.reduce((total, { summary }) => total + summary.sleepMs, 0);
      expect(listedSleepMs).toBe(summarizeDay(entries, allTime, DEFAULT_NOW).sleepMs);
    }));

  it('lists the same days in both directions', () =>
    assertForRandomHistories(async (database) => {
      const newerDays = await readNewerDays(database, '2026-01-01');

      expect(newerDays).toEqual(await readOlderDays(database, '2027-01-11'));
    }));
});
