import type { Entry, NursingFeed, NursingSide } from '@/domain/entry';
import {
  activateSide,
  createNursingDraft,
  finishNursing,
  finishNursingNow,
  pauseActiveSide,
} from '@/domain/newborn/nursing-timer';
import { getNextUpdatedAt } from '@/domain/stored-record';

import type { CommandContext } from '../command-runner';
import { addEntry, deleteEntry, updateEntry } from '../entries';
import { type EndedTimer, findOpenTimer, getOpenTimer } from './open-timers';

/** Rejects with a `conflict` issue when the child already has an open feed. */
export function startNursing(
  context: CommandContext,
  childId: string,
  side: NursingSide,
  startAt = context.clock.getNow(),
): Promise<NursingFeed> {
  return addEntry(context, createNursingDraft(childId, side, startAt));
}

/** Starts a feed on `side`, pauses `side` if it is running, or else switches to it. */
export async function toggleNursingSide(
  context: CommandContext,
  childId: string,
  side: NursingSide,
  tappedAt = context.clock.getNow(),
): Promise<{ feed: NursingFeed; isNewFeed: boolean }> {
  const openFeed = await findOpenTimer(context, childId, 'nursing');
  if (!openFeed) {
    return { feed: await startNursing(context, childId, side, tappedAt), isNewFeed: true };
  }
  const changedFeed =
    openFeed.activeSide === side
      ? pauseActiveSide(openFeed, tappedAt)
      : activateSide(openFeed, side, tappedAt);
  return { feed: await updateEntry(context, openFeed.id, changedFeed), isNewFeed: false };
}

/** Ends the child's open feed at a time that the user chose, which is validated. */
export async function endNursingAt(
  context: CommandContext,
  childId: string,
  endAt: number,
): Promise<EndedTimer<NursingFeed>> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  // `finishNursing` moves an early end to the start, so the chosen value is restored for validation.
  const timer = await updateEntry(context, feed.id, { ...finishNursing(feed, endAt), endAt });
  return { timer, previousTimer: feed };
}

/** Ends the child's open feed with the side times that it has at `tappedAt`. */
export async function endNursing(
  context: CommandContext,
  childId: string,
  tappedAt = context.clock.getNow(),
): Promise<EndedTimer<NursingFeed>> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  const updatedAt = getNextUpdatedAt(feed, context.clock.getNow());
  const timer = { ...finishNursingNow(feed, tappedAt), updatedAt };
  // `updateEntry` would reject the future end that a backward clock change produces.
  await context.database.entries.write([timer]);
  return { timer, previousTimer: feed };
}

/** Deletes the child's open feed and returns the value to pass to `restoreEntry` for Undo. */
export async function discardNursing(context: CommandContext, childId: string): Promise<Entry> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  return deleteEntry(context, feed.id);
}
