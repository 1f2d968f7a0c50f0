import { type EntryOfType, filterByType } from '@/domain/entry';
import { moveNursingStart } from '@/domain/newborn/nursing-timer';
import type { ChildTimer } from '@/domain/newborn/timer-prompts';

import type { CommandContext } from '../command-runner';
import { updateEntry } from '../entries';

export interface EndedTimer<Timer extends ChildTimer> {
  timer: Timer;
  /** The timer while it was open: the value to pass to `restoreEntry` for Undo. */
  previousTimer: Timer;
}

export async function findOpenTimer<Type extends ChildTimer['type']>(
  { database }: CommandContext,
  childId: string,
  type: Type,
): Promise<EntryOfType<Type> | null> {
  const openTimers = await database.entries.findOpenTimers();
  const childTimers = openTimers.filter((timer) => timer.childId === childId);
  return filterByType(childTimers, type).at(-1) ?? null;
}

export async function getOpenTimer<Type extends ChildTimer['type']>(
  context: CommandContext,
  childId: string,
  type: Type,
): Promise<EntryOfType<Type>> {
  const timer = await findOpenTimer(context, childId, type);
  if (!timer) {
    throw new Error(`childId ${childId} has no open ${type}`);
  }
  return timer;
}

/** Moves the start of the child's open timer of `type`. */
export async function moveTimerStart(
  context: CommandContext,
  childId: string,
  type: ChildTimer['type'],
  startAt: number,
): Promise<ChildTimer> {
  const timer = await getOpenTimer(context, childId, type);
  const movedTimer =
    timer.type === 'nursing' ? moveNursingStart(timer, startAt) : { ...timer, startAt };
  return updateEntry(context, timer.id, movedTimer);
}
