import { getElapsedMs, MS_PER_SECOND } from './duration';
import type { NursingFeed, NursingSide } from './entry';

export function getOppositeSide(side: NursingSide): NursingSide {
  return side === 'left' ? 'right' : 'left';
}

/** Returns the side opposite `lastFeed.lastSide`, or null when the last side is unknown. */
export function getNextNursingSide(lastFeed: NursingFeed | null): NursingSide | null {
  return lastFeed?.lastSide ? getOppositeSide(lastFeed.lastSide) : null;
}

/** Returns the whole seconds on `side`, including the interval that is running at `now`. */
export function getSideSeconds(feed: NursingFeed, side: NursingSide, now: number): number {
  const accumulatedSeconds = side === 'left' ? feed.leftSeconds : feed.rightSeconds;
  if (feed.activeSide !== side || feed.activeSince === null) {
    return accumulatedSeconds;
  }
  return accumulatedSeconds + Math.floor(getElapsedMs(feed.activeSince, now) / MS_PER_SECOND);
}

export function getNursingSeconds(feed: NursingFeed, now: number): number {
  return getSideSeconds(feed, 'left', now) + getSideSeconds(feed, 'right', now);
}
