import { getElapsedMs, MS_PER_SECOND } from '../duration';
import type { EntryDraft, NursingFeed, NursingSide } from '../entry';
import { getNursingSeconds, getOppositeSide, getSideSeconds } from '../nursing-sides';

function getAccumulatedSeconds(feed: NursingFeed, side: NursingSide): number {
  return side === 'left' ? feed.leftSeconds : feed.rightSeconds;
}

function setAccumulatedSeconds(feed: NursingFeed, side: NursingSide, seconds: number): NursingFeed {
  return side === 'left' ? { ...feed, leftSeconds: seconds } : { ...feed, rightSeconds: seconds };
}

function getSpanSeconds(startAt: number, endAt: number): number {
  return Math.floor(getElapsedMs(startAt, endAt) / MS_PER_SECOND);
}

/** Returns `preferredSide` if it has time, else the opposite side if that has time, else null. */
function findSideWithTime(feed: NursingFeed, preferredSide: NursingSide): NursingSide | null {
  const sides = [preferredSide, getOppositeSide(preferredSide)];
  return sides.find((side) => getAccumulatedSeconds(feed, side) > 0) ?? null;
}

/**
 * Adds `deltaSeconds`, which may be negative, to `side`. When that uses up the side, the opposite
 * side is limited to `spanSeconds`. A null `side`, as in an import without sides, changes nothing.
 */
function addSideSeconds(
  feed: NursingFeed,
  side: NursingSide | null,
  deltaSeconds: number,
  spanSeconds: number,
): NursingFeed {
  if (side === null) {
    return feed;
  }
  const sideSeconds = getAccumulatedSeconds(feed, side) + deltaSeconds;
  if (sideSeconds >= 0) {
    return setAccumulatedSeconds(feed, side, sideSeconds);
  }
  const oppositeSide = getOppositeSide(side);
  const oppositeSeconds = Math.min(getAccumulatedSeconds(feed, oppositeSide), spanSeconds);
  return setAccumulatedSeconds(setAccumulatedSeconds(feed, side, 0), oppositeSide, oppositeSeconds);
}

/** A side without time was not used, so it must not determine the next side. */
function correctLastSide(feed: NursingFeed): NursingFeed {
  if (feed.lastSide === null) {
    return feed;
  }
  return { ...feed, lastSide: findSideWithTime(feed, feed.lastSide) ?? feed.lastSide };
}

export function createNursingDraft(
  childId: string,
  side: NursingSide,
  now: number,
): EntryDraft<NursingFeed> {
  return {
    type: 'nursing',
    childId,
    startAt: now,
    endAt: null,
    leftSeconds: 0,
    rightSeconds: 0,
    activeSide: side,
    activeSince: now,
    firstSide: side,
    lastSide: side,
    note: null,
  };
}

/** Adds the running interval, if any, to its side and leaves no side running. */
export function pauseActiveSide(feed: NursingFeed, now: number): NursingFeed {
  return {
    ...feed,
    leftSeconds: getSideSeconds(feed, 'left', now),
    rightSeconds: getSideSeconds(feed, 'right', now),
    activeSide: 'none',
    activeSince: null,
  };
}

/** Pauses the running side, if any, and runs `side` from `now`. */
export function activateSide(feed: NursingFeed, side: NursingSide, now: number): NursingFeed {
  return {
    ...pauseActiveSide(feed, now),
    activeSide: side,
    activeSince: now,
    firstSide: getNursingSeconds(feed, now) === 0 ? side : feed.firstSide,
    lastSide: side,
  };
}

/** Moves the start of an open or completed `feed` and changes its first side's time to match. */
export function moveNursingStart(feed: NursingFeed, startAt: number): NursingFeed {
  const deltaSeconds = Math.floor((feed.startAt - startAt) / MS_PER_SECOND);
  // The time of a pause is not stored; the earliest possible one is used.
  const accumulatedUntil =
    feed.endAt ??
    feed.activeSince ??
    feed.startAt + (feed.leftSeconds + feed.rightSeconds) * MS_PER_SECOND;
  const firstSide = feed.firstSide ?? findSideWithTime(feed, 'left');
  const { activeSince } = feed;
  // After a backward clock change, `activeSince` can precede both starts; its time is then kept.
  const cutsRunningSide =
    activeSince !== null && activeSince >= feed.startAt && activeSince < startAt;
  return {
    ...addSideSeconds(feed, firstSide, deltaSeconds, getSpanSeconds(startAt, accumulatedUntil)),
    startAt,
    activeSince: cutsRunningSide ? startAt : activeSince,
  };
}

/**
 * Ends the open `feed` at `endAt`, or at its start if `endAt` is earlier. Time that does not fit
 * before the end is removed, from the last side first.
 */
export function finishNursing(feed: NursingFeed, endAt: number): NursingFeed {
  const endedFeed = { ...pauseActiveSide(feed, endAt), endAt: Math.max(feed.startAt, endAt) };
  const spanSeconds = getSpanSeconds(feed.startAt, endAt);
  const excessSeconds = Math.max(0, endedFeed.leftSeconds + endedFeed.rightSeconds - spanSeconds);
  const lastSide = feed.lastSide ?? findSideWithTime(endedFeed, 'right');
  return correctLastSide(addSideSeconds(endedFeed, lastSide, -excessSeconds, spanSeconds));
}

/** Moves the end of `feed` and changes its last side's time to match. An open feed is finished. */
export function moveNursingEnd(feed: NursingFeed, endAt: number): NursingFeed {
  if (feed.endAt === null) {
    return finishNursing(feed, endAt);
  }
  const deltaSeconds = Math.floor((endAt - feed.endAt) / MS_PER_SECOND);
  const lastSide = feed.lastSide ?? findSideWithTime(feed, 'right');
  const spanSeconds = getSpanSeconds(feed.startAt, endAt);
  return correctLastSide({ ...addSideSeconds(feed, lastSide, deltaSeconds, spanSeconds), endAt });
}

/** Ends `feed` at `now`. If the clock has moved backward, it ends later, so that no time is lost. */
export function finishNursingNow(feed: NursingFeed, now: number): NursingFeed {
  const earliestEndAt = feed.startAt + getNursingSeconds(feed, now) * MS_PER_SECOND;
  return finishNursing(pauseActiveSide(feed, now), Math.max(now, earliestEndAt));
}
