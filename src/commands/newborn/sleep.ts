import { getEffectiveEndAt, type Sleep } from '@/domain/entry';

import type { CommandContext } from '../command-runner';
import { addEntry, updateEntry } from '../entries';
import { type EndedTimer, getOpenTimer } from './open-timers';

/** Rejects with a `conflict` issue when the child already has an open sleep. */
export function startSleep(context: CommandContext, childId: string): Promise<Sleep> {
  const startAt = context.clock.getNow();
  return addEntry(context, { type: 'sleep', childId, startAt, endAt: null, note: null });
}

/** Ends the child's open sleep at `endAt`, which defaults to the current time. */
export async function endSleep(
  context: CommandContext,
  childId: string,
  endAt?: number,
): Promise<EndedTimer<Sleep>> {
  const sleep = await getOpenTimer(context, childId, 'sleep');
  const timer = await updateEntry(context, sleep.id, {
    ...sleep,
    endAt: endAt ?? getEffectiveEndAt(sleep, context.clock.getNow()),
  });
  return { timer, previousTimer: sleep };
}

/** Records "Still asleep" by advancing `updatedAt`, which `findFeedDuringSleep` compares. */
export async function confirmSleepContinues(
  context: CommandContext,
  childId: string,
): Promise<void> {
  const sleep = await getOpenTimer(context, childId, 'sleep');
  await updateEntry(context, sleep.id, sleep);
}
