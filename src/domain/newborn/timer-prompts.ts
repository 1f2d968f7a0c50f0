import type { ChildActivity } from '../child-activity';
import { MS_PER_HOUR } from '../duration';
import type { Feed, NursingFeed, Sleep } from '../entry';

export type ChildTimer = NursingFeed | Sleep;

const FORGOTTEN_THRESHOLD_MS: Record<ChildTimer['type'], number> = {
  nursing: 2 * MS_PER_HOUR,
  sleep: 14 * MS_PER_HOUR,
};

/** Returns whether `timer` has been open for so long that the user is asked for its real end. */
export function isTimerForgotten(timer: ChildTimer, now: number): boolean {
  return timer.endAt === null && now - timer.startAt > FORGOTTEN_THRESHOLD_MS[timer.type];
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
