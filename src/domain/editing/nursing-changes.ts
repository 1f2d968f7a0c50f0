import { MS_PER_SECOND } from '../duration';
import type { NursingFeed, NursingSide } from '../entry';
import { moveNursingEnd, moveNursingStart } from '../newborn/nursing-timer';
import { getOppositeSide } from '../nursing-sides';
import type { EntryChanges } from './entry-changes';

export function getTotalSideMs({ leftSeconds, rightSeconds }: NursingFeed): number {
  return (leftSeconds + rightSeconds) * MS_PER_SECOND;
}

/** A new form starts from a feed with no length, whose start and end move together. */
function isBlank(feed: NursingFeed): boolean {
  return feed.endAt === feed.startAt && getTotalSideMs(feed) === 0;
}

/** Returns the distance by which both ends have moved in the same direction, or 0. */
function getCommonShiftMs(startShiftMs: number, endShiftMs: number): number {
  if (Math.sign(startShiftMs) !== Math.sign(endShiftMs)) {
    return 0;
  }
  return Math.abs(startShiftMs) < Math.abs(endShiftMs) ? startShiftMs : endShiftMs;
}

function applyTimeChanges(feed: NursingFeed, { startAt, endAt }: EntryChanges): NursingFeed {
  if (isBlank(feed)) {
    const newStartAt = startAt ?? endAt ?? feed.startAt;
    return { ...feed, startAt: newStartAt, endAt: endAt ?? newStartAt };
  }
  let movedFeed = feed;
  if (startAt !== undefined && typeof endAt === 'number' && feed.endAt !== null) {
    // Moving a whole feed to another time must not transfer minutes between its sides.
    const shiftMs = getCommonShiftMs(startAt - feed.startAt, endAt - feed.endAt);
    movedFeed = { ...feed, startAt: feed.startAt + shiftMs, endAt: feed.endAt + shiftMs };
  }
  if (startAt !== undefined) {
    movedFeed = moveNursingStart(movedFeed, startAt);
  }
  // `moveNursingEnd` clamps the end of an open feed; the chosen one is kept for validation.
  return typeof endAt === 'number' ? { ...moveNursingEnd(movedFeed, endAt), endAt } : movedFeed;
}

/** Returns the start and end after the sides' total has grown by `deltaMs`, which may be negative. */
function resizeFeed(
  feed: NursingFeed & { endAt: number },
  deltaMs: number,
  changes: EntryChanges,
  now: number,
): { startAt: number; endAt: number } {
  const { startAt, endAt } = feed;
  const isStartChosen = changes.startAt !== undefined;
  const isEndChosen = typeof changes.endAt === 'number';
  if (isStartChosen && isEndChosen) {
    return { startAt, endAt };
  }
  const movesEnd = isStartChosen || (!isEndChosen && !isBlank(feed) && endAt + deltaMs <= now);
  if (movesEnd) {
    return { startAt, endAt: Math.max(startAt, endAt + deltaMs) };
  }
  const neededStartAt = endAt - getTotalSideMs(feed) - deltaMs;
  return { startAt: Math.min(startAt, neededStartAt), endAt };
}

/** Returns the only side with time, or null when both or neither have any. */
function findOnlyUsedSide({ leftSeconds, rightSeconds }: NursingFeed): NursingSide | null {
  if (leftSeconds > 0 === rightSeconds > 0) {
    return null;
  }
  return leftSeconds > 0 ? 'left' : 'right';
}

function applySideOrder(feed: NursingFeed, chosenLastSide: NursingSide | undefined): NursingFeed {
  const onlyUsedSide = findOnlyUsedSide(feed);
  const lastSide = chosenLastSide ?? onlyUsedSide ?? feed.lastSide;
  const keepsOrder = lastSide === null || (lastSide === feed.lastSide && feed.firstSide !== null);
  const firstSide = keepsOrder ? feed.firstSide : getOppositeSide(lastSide);
  return { ...feed, firstSide: onlyUsedSide ?? firstSide, lastSide };
}

/**
 * Moving the start changes the first side's time, and moving the end the last side's. Typed minutes
 * take precedence, and move whichever end the user has not chosen.
 */
export function applyNursingChanges(
  feed: NursingFeed,
  changes: EntryChanges,
  now: number,
): NursingFeed {
  const movedFeed = applyTimeChanges(feed, changes);
  const { endAt } = movedFeed;
  const hasTypedMinutes = changes.leftSeconds !== undefined || changes.rightSeconds !== undefined;
  if (endAt === null || (!hasTypedMinutes && changes.lastSide === undefined)) {
    return movedFeed;
  }
  const { leftSeconds = movedFeed.leftSeconds, rightSeconds = movedFeed.rightSeconds } = changes;
  const sides = { leftSeconds: leftSeconds ?? 0, rightSeconds: rightSeconds ?? 0 };
  const editedFeed = applySideOrder({ ...movedFeed, ...sides }, changes.lastSide);
  const deltaMs = getTotalSideMs(editedFeed) - getTotalSideMs(movedFeed);
  if (deltaMs === 0 || Number.isNaN(deltaMs)) {
    return editedFeed;
  }
  return { ...editedFeed, ...resizeFeed({ ...movedFeed, endAt }, deltaMs, changes, now) };
}
