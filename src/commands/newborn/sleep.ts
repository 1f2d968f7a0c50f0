import { getEffectiveEndAt, type Sleep } from '@/domain/entry';

import type { CommandContext } from '../command-runner';
import { addEntry, updateEntry } from '../entries';
import { type EndedTimer, getOpenTimer } from './open-timers';

/** Rejects with a `conflict` issue when the child already has an open sleep. */
export function startSleep(
  context: CommandContext,
  childId: string,
  startAt = context.clock.getNow(),
): Promise<Sleep> {
  return addEntry(context, { type: 'sleep', childId, startAt, endAt: null, note: null });
}

/** Ends the child's open sleep at a time that the user chose, which is validated. */
export async function endSleepAt(
  context: CommandContext,
  childId: string,
  endAt: number,
): Promise<EndedTimer<Sleep>> {
  const sleep = await getOpenTimer(context, childId, 'sleep');
  return { timer: await updateEntry(context, sleep.id, { ...sleep, endAt }), previousTimer: sleep };
}

/** Ends the child's open sleep at `tappedAt`, or at its start if the clock has moved backward. */
export async function endSleep(
  context: CommandContext,
  childId: string,
  tappedAt = context.clock.getNow(),
): Promise<EndedTimer<Sleep>> {
  const sleep = await getOpenTimer(context, childId, 'sleep');
  return endSleepAt(context, childId, getEffectiveEndAt(sleep, tappedAt));
}

/** Records "Still asleep" by advancing `updatedAt`, which `findFeedDuringSleep` compares. */
export async function confirmSleepContinues(
  context: CommandContext,
  childId: string,
): Promise<void> {
  const sleep = await getOpenTimer(context, childId, 'sleep');
  await updateEntry(context, sleep.id, sleep);
}
