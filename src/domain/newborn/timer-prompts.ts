import type { ChildActivity } from '../child-activity';
import { MS_PER_HOUR } from '../duration';
import type { Feed, NursingFeed, Sleep } from '../entry';

export type ChildTimer = NursingFeed | Sleep;

export const FORGOTTEN_THRESHOLD_HOURS = { nursing: 2, sleep: 14 };

/** Returns whether `timer` has been open for so long that the user is asked for its real end. */
export function isTimerForgotten(timer: ChildTimer, now: number): boolean {
  const thresholdMs = FORGOTTEN_THRESHOLD_HOURS[timer.type] * MS_PER_HOUR;
  return timer.endAt === null && now - timer.startAt > thresholdMs;
}

/**
 * Returns the feed that began after the open sleep was last changed or confirmed, or null. Because
 * the result derives from stored data, it is the same on every screen and after a relaunch.
 */
export function findFeedDuringSleep(activity: ChildActivity, now: number): Feed | null {
  const { openSleep, lastFeed } = activity;
  if (!openSleep || !lastFeed) {
    return null;
  }
  const confirmedAt = Math.max(openSleep.startAt, openSleep.updatedAt);
  return lastFeed.startAt > confirmedAt && lastFeed.startAt <= now ? lastFeed : null;
}
