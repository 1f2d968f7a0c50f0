import type { Entry, NursingFeed, NursingSide } from '@/domain/entry';
import { validateEntry } from '@/domain/entry-validation';
import {
  activateSide,
  createNursingDraft,
  finishNursing,
  finishNursingNow,
  pauseActiveSide,
} from '@/domain/newborn/nursing-timer';
import { getNextUpdatedAt } from '@/domain/stored-record';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from '../command-runner';
import { addEntry, deleteEntry, updateEntry } from '../entries';
import { type EndedTimer, findOpenTimer, getOpenTimer } from './open-timers';

/** Rejects with a `conflict` issue when the child already has an open feed. */
export function startNursing(
  context: CommandContext,
  childId: string,
  side: NursingSide,
): Promise<NursingFeed> {
  return addEntry(context, createNursingDraft(childId, side, context.clock.getNow()));
}

/** Runs `side` of the child's open feed, which may be paused or running on the other side. */
export async function switchNursingSide(
  context: CommandContext,
  childId: string,
  side: NursingSide,
): Promise<NursingFeed> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  return updateEntry(context, feed.id, activateSide(feed, side, context.clock.getNow()));
}

export async function pauseNursing(context: CommandContext, childId: string): Promise<NursingFeed> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  return updateEntry(context, feed.id, pauseActiveSide(feed, context.clock.getNow()));
}

/** Starts a feed on `side`, pauses `side` if it is running, or else switches to it. */
export async function toggleNursingSide(
  context: CommandContext,
  childId: string,
  side: NursingSide,
): Promise<{ feed: NursingFeed; isNewFeed: boolean }> {
  const openFeed = await findOpenTimer(context, childId, 'nursing');
  if (!openFeed) {
    return { feed: await startNursing(context, childId, side), isNewFeed: true };
  }
  if (openFeed.activeSide === side) {
    return { feed: await pauseNursing(context, childId), isNewFeed: false };
  }
  return { feed: await switchNursingSide(context, childId, side), isNewFeed: false };
}

/** Ends the child's open feed at `endAt`, which defaults to the current time. */
export async function endNursing(
  context: CommandContext,
  childId: string,
  endAt?: number,
): Promise<EndedTimer<NursingFeed>> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  const now = context.clock.getNow();
  if (endAt !== undefined) {
    assertNoIssues(validateEntry({ ...feed, endAt }, now, feed));
  }
  const endedFeed = endAt === undefined ? finishNursingNow(feed, now) : finishNursing(feed, endAt);
  const timer = { ...endedFeed, updatedAt: getNextUpdatedAt(feed, now) };
  // `updateEntry` would reject the future end that a backward clock change produces.
  await context.database.entries.write([timer]);
  return { timer, previousTimer: feed };
}

/** Deletes the child's open feed and returns the value to pass to `restoreEntry` for Undo. */
export async function discardNursing(context: CommandContext, childId: string): Promise<Entry> {
  const feed = await getOpenTimer(context, childId, 'nursing');
  return deleteEntry(context, feed.id);
}
