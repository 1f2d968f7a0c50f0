import { createChildActivity } from '@test/child-activity';
import { createBottleFeed, createNursingFeed, createSleep } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { MS_PER_DAY, MS_PER_MINUTE } from '../duration';
import { findFeedDuringSleep, isTimerForgotten } from './timer-prompts';

describe('isTimerForgotten', () => {
  it.each([
    [120, false],
    [121, true],
  ])('returns for nursing open for %i min: %s', (minutes, expected) => {
    const feed = createNursingFeed({ startAt: DEFAULT_NOW - minutes * MS_PER_MINUTE, endAt: null });

    expect(isTimerForgotten(feed, DEFAULT_NOW)).toBe(expected);
  });

  it.each([
    [840, false],
    [841, true],
  ])('returns for a sleep open for %i min: %s', (minutes, expected) => {
    const sleep = createSleep({ startAt: DEFAULT_NOW - minutes * MS_PER_MINUTE, endAt: null });

    expect(isTimerForgotten(sleep, DEFAULT_NOW)).toBe(expected);
  });

  it('returns false for a completed timer', () => {
    expect(isTimerForgotten(createSleep(), DEFAULT_NOW + MS_PER_DAY)).toBe(false);
  });
});

describe('findFeedDuringSleep', () => {
  const openSleep = createSleep({ startAt: parseInstant('2027-01-11T13:00'), endAt: null });
  const lastFeed = createBottleFeed({ startAt: parseInstant('2027-01-11T14:00') });

  it('returns a feed that began during the open sleep', () => {
    const activity = createChildActivity({ openSleep, lastFeed });

    expect(findFeedDuringSleep(activity, DEFAULT_NOW)).toBe(lastFeed);
  });

  it('ignores a feed that began before the sleep', () => {
    const earlierFeed = createBottleFeed({ startAt: parseInstant('2027-01-11T12:55') });
    const activity = createChildActivity({ openSleep, lastFeed: earlierFeed });

    expect(findFeedDuringSleep(activity, DEFAULT_NOW)).toBeNull();
  });

  it('ignores a feed that began before the sleep was last changed', () => {
    const changedSleep = { ...openSleep, updatedAt: DEFAULT_NOW };
    const activity = createChildActivity({ openSleep: changedSleep, lastFeed });

    expect(findFeedDuringSleep(activity, DEFAULT_NOW)).toBeNull();
  });

  it('ignores a feed in the future after the clock has moved backward', () => {
    const activity = createChildActivity({ openSleep, lastFeed });

    expect(findFeedDuringSleep(activity, parseInstant('2027-01-11T13:30'))).toBeNull();
  });
});
