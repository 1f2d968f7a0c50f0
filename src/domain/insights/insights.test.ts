import {
  createBottleFeed,
  createDiaper,
  createNursingFeed,
  createPumpSession,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../duration';
import type { Entry } from '../entry';
import { calculateInsights, type InsightsOptions } from './insights';

const DEFAULT_OPTIONS: InsightsOptions = {
  dayCount: 7,
  birthDate: '2026-09-01',
  now: DEFAULT_NOW,
  timeZone: 'America/New_York',
};

function getInsights(entries: Entry[], overrides: Partial<InsightsOptions> = {}) {
  return calculateInsights(entries, { ...DEFAULT_OPTIONS, ...overrides });
}

function createDiapers(date: string, diaperCount: number): Entry[] {
  const startAt = parseInstant(`${date}T08:00`);
  return Array.from({ length: diaperCount }, () => createDiaper({ startAt }));
}

function createSleepBetween(start: string, end: string, timeZone?: string): Entry {
  return createSleep({
    startAt: parseInstant(start, timeZone),
    endAt: parseInstant(end, timeZone),
  });
}

describe('days', () => {
  it.each([
    [7, '2027-01-05'],
    [30, '2026-12-13'],
  ] as const)('of a %i-day period run from %s to today', (dayCount, firstDate) => {
    const { days } = getInsights([], { dayCount });

    expect([days.at(0)?.date, days.at(-1)?.date]).toEqual([firstDate, '2027-01-11']);
  });

  it('have no value, not zero, for a type without entries', () => {
    const { days } = getInsights(createDiapers('2027-01-11', 1));

    expect(days.at(-1)).toMatchObject({
      diaperCount: 1,
      feedCount: null,
      sleepMs: null,
      bottleMl: null,
      pumpMl: null,
    });
  });

  it('count a bottle without an amount as a feed without a volume', () => {
    const { days } = getInsights([createBottleFeed({ amountMl: null })]);

    expect(days.at(-1)).toMatchObject({ feedCount: 1, bottleMl: null });
  });

  it('keep a logged amount of 0 ml as zero', () => {
    expect(getInsights([createPumpSession({ totalMl: 0 })]).days.at(-1)?.pumpMl).toBe(0);
  });

  it('do not count pumping as a feed', () => {
    expect(getInsights([createPumpSession()]).days.at(-1)?.feedCount).toBeNull();
  });

  it('count "both" as one diaper that is wet and dirty', () => {
    const { days } = getInsights([createDiaper({ kind: 'both' })]);

    expect(days.at(-1)).toMatchObject({ diaperCount: 1, wetCount: 1, dirtyCount: 1 });
  });

  it('count a feed from 23:50 to 00:10 once, on the day it starts', () => {
    const startAt = parseInstant('2027-01-10T23:50');
    const feed = createNursingFeed({ startAt, endAt: parseInstant('2027-01-11T00:10') });

    expect(getInsights([feed]).days.slice(-2)).toMatchObject([
      { feedCount: 1 },
      { feedCount: null },
    ]);
  });

  it('split a sleep from 22:30 to 06:15 into 1 h 30 min and 6 h 15 min', () => {
    const { days } = getInsights([createSleepBetween('2027-01-10T22:30', '2027-01-11T06:15')]);

    expect(days.slice(-2)).toMatchObject([
      { sleepMs: 90 * MS_PER_MINUTE },
      { sleepMs: 375 * MS_PER_MINUTE },
    ]);
  });

  it('count sleeps from 19:50 to 20:36 and from 20:35 to 21:10 as 80 min', () => {
    const { days } = getInsights([
      createSleepBetween('2027-01-10T19:50', '2027-01-10T20:36'),
      createSleepBetween('2027-01-10T20:35', '2027-01-10T21:10'),
    ]);

    expect(days.at(-2)?.sleepMs).toBe(80 * MS_PER_MINUTE);
  });

  it('count an open sleep until now', () => {
    const sleep = createSleep({ startAt: DEFAULT_NOW - 42 * MS_PER_MINUTE, endAt: null });

    expect(getInsights([sleep]).days.at(-1)?.sleepMs).toBe(42 * MS_PER_MINUTE);
  });

  it('show 200 ml each for 100 ml at 00:30 and 23:30 from 2027-03-11 to 03-17', () => {
    const bottles = [11, 12, 13, 14, 15, 16, 17]
      .flatMap((day) => [`2027-03-${day}T00:30`, `2027-03-${day}T23:30`])
      .map((time) => createBottleFeed({ startAt: parseInstant(time), amountMl: 100 }));

    const { days } = getInsights(bottles, { now: parseInstant('2027-03-17T23:45') });

    expect(days.map(({ bottleMl }) => bottleMl)).toEqual([200, 200, 200, 200, 200, 200, 200]);
  });
});

describe('averages', () => {
  it('leave out days without data', () => {
    const entries = [...createDiapers('2027-01-06', 6), ...createDiapers('2027-01-09', 9)];

    expect(getInsights(entries).trends.diaperCount.average).toBe(7.5);
  });

  it('leave out today', () => {
    const entries = [...createDiapers('2027-01-10', 8), ...createDiapers('2027-01-11', 2)];

    expect(getInsights(entries).trends.diaperCount.average).toBe(8);
  });

  it('leave out days before birth', () => {
    const pumpSessions = [
      createPumpSession({ startAt: parseInstant('2027-01-08T09:00'), totalMl: 5 }),
      createPumpSession({ startAt: parseInstant('2027-01-09T09:00'), totalMl: 60 }),
    ];

    expect(getInsights(pumpSessions, { birthDate: '2027-01-09' }).trends.pumpMl.average).toBe(60);
  });

  it('do not exist when only today has entries', () => {
    expect(getInsights(createDiapers('2027-01-11', 3)).trends.diaperCount.average).toBeNull();
  });

  it('of the previous period cover the seven days before this one', () => {
    const { trends } = getInsights([
      ...createDiapers('2026-12-28', 20),
      ...createDiapers('2026-12-29', 4),
      ...createDiapers('2027-01-04', 6),
      ...createDiapers('2027-01-05', 9),
    ]);

    expect(trends.diaperCount).toEqual({ average: 9, previousAverage: 5 });
  });
});

describe('longest sleep', () => {
  it.each([
    ['Europe/Berlin', '2026-10-24', '2026-10-25', 9],
    ['America/New_York', '2027-03-13', '2027-03-14', 7],
  ])(
    'from 22:00 to 06:00 in %s from %s to %s lasts %i h',
    (timeZone, startDate, endDate, hours) => {
      const startAt = parseInstant(`${startDate}T22:00`, timeZone);
      const sleep = createSleepBetween(`${startDate}T22:00`, `${endDate}T06:00`, timeZone);
      const now = parseInstant(`${endDate}T12:00`, timeZone);

      const { longestSleep } = getInsights([sleep], { now, timeZone });

      expect(longestSleep).toEqual({ startAt, endAt: startAt + hours * MS_PER_HOUR });
    },
  );

  it('is the longest of the period, not of the one before', () => {
    const { longestSleep } = getInsights([
      createSleepBetween('2027-01-04T01:00', '2027-01-04T09:00'),
      createSleepBetween('2027-01-06T01:00', '2027-01-06T05:00'),
      createSleepBetween('2027-01-07T01:00', '2027-01-07T02:00'),
    ]);

    expect(longestSleep?.startAt).toBe(parseInstant('2027-01-06T01:00'));
  });

  it('is never a timer that is still running', () => {
    const sleep = createSleep({ startAt: DEFAULT_NOW - 20 * MS_PER_HOUR, endAt: null });

    expect(getInsights([sleep]).longestSleep).toBeNull();
  });
});
