import { createChildActivity } from '@test/child-activity';
import { createBottleFeed, createNursingFeed, createSleep } from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { createOpenSleep, getMinutesAgo } from '@test/newborn-data';

import { MS_PER_MINUTE } from '../duration';
import { createFormatter } from '../format/formatter';
import { getRegionalUnits } from '../units';
import {
  describeFeed,
  describeLastSleep,
  describeRhythm,
  describeSideOrder,
  formatCompactDuration,
  formatRecentTime,
  formatSleepStatus,
} from './home-text';

const formatter = createFormatter(DEFAULT_LOCALE_SETTINGS, getRegionalUnits('CA'));

function createActivityAwakeFor(minutes: number) {
  const sleepRange = { startAt: getMinutesAgo(minutes + 110), endAt: getMinutesAgo(minutes) };
  return createChildActivity({ lastCompletedSleep: createSleep(sleepRange) });
}

describe('formatSleepStatus', () => {
  it.each([
    [42, 'Asleep · 42 min'],
    [-60, 'Asleep · 0 min'],
  ])('describes a sleep open for %i min as "%s"', (minutes, expected) => {
    const activity = createChildActivity({ openSleep: createOpenSleep(getMinutesAgo(minutes)) });

    expect(formatSleepStatus(activity, DEFAULT_NOW)).toBe(expected);
  });

  it.each([
    [35, 'Awake · 35 min'],
    [-60, 'Awake · 0 min'],
    [1440, 'Awake'],
  ])('describes a sleep that ended %i min ago as "%s"', (minutes, expected) => {
    expect(formatSleepStatus(createActivityAwakeFor(minutes), DEFAULT_NOW)).toBe(expected);
  });

  it('has no duration when no sleep is logged', () => {
    expect(formatSleepStatus(createChildActivity(), DEFAULT_NOW)).toBe('Awake');
  });
});

describe('describeLastSleep', () => {
  it.each([
    [35, 'Slept 1 h 50 min, until 1:30 PM'],
    [4320, 'Last sleep logged 3 days ago'],
  ])('describes a sleep that ended %i min ago as "%s"', (minutes, expected) => {
    expect(describeLastSleep(createActivityAwakeFor(minutes), DEFAULT_NOW, formatter)).toBe(
      expected,
    );
  });
});

describe('formatRecentTime', () => {
  it.each([
    ['2027-01-11T02:30', '2:30 AM'],
    ['2027-01-10T22:45', 'yesterday, 10:45 PM'],
    ['2027-01-08T22:45', 'Fri, Jan 8, 10:45 PM'],
  ])('formats %s as "%s"', (text, expected) => {
    expect(formatRecentTime(parseInstant(text), DEFAULT_NOW, formatter)).toBe(expected);
  });
});

describe('describeFeed', () => {
  it.each([
    ['Nursing · 18 min', createNursingFeed()],
    ['Nursing', createNursingFeed({ leftSeconds: 0, rightSeconds: 0 })],
    ['Bottle · 90 ml', createBottleFeed()],
    ['Bottle', createBottleFeed({ amountMl: null })],
  ])('returns "%s"', (expected, feed) => {
    expect(describeFeed(feed, formatter)).toBe(expected);
  });
});

describe('describeSideOrder', () => {
  it.each([
    [{ firstSide: 'right' }, 'right 8 min, then left 10 min'],
    [{ firstSide: null }, 'left 10 min, right 8 min'],
    [{ leftSeconds: 0 }, 'right 8 min'],
    [{ leftSeconds: 0, rightSeconds: 0 }, null],
  ] as const)('describes a feed with %j as %j', (overrides, expected) => {
    expect(describeSideOrder(createNursingFeed(overrides))).toBe(expected);
  });
});

describe('formatCompactDuration', () => {
  it.each([
    [35, '35 min'],
    [540, '9 h'],
    [560, '9 h 20'],
  ])('formats %i min as "%s"', (minutes, expected) => {
    expect(formatCompactDuration(minutes * MS_PER_MINUTE)).toBe(expected);
  });
});

describe('describeRhythm', () => {
  const range = { startAt: getMinutesAgo(1440), endAt: DEFAULT_NOW };

  it('gives the counts, the total sleep and the longest sleep', () => {
    const sleepRanges = [
      { startAt: getMinutesAgo(400), endAt: getMinutesAgo(220) },
      { startAt: getMinutesAgo(60), endAt: getMinutesAgo(15) },
    ];

    expect(describeRhythm({ range, sleepRanges, feeds: [createBottleFeed()] })).toBe(
      'Last 24 hours: 1 feed and 2 sleeps, 3 h 45 min in all. Longest sleep 3 h.',
    );
  });

  it('says when no sleep is logged', () => {
    expect(describeRhythm({ range, sleepRanges: [], feeds: [] })).toBe(
      'Last 24 hours: 0 feeds and no sleep logged.',
    );
  });
});
