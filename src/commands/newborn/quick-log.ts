import type { BottleFeed, Diaper, DiaperKind, PumpSession } from '@/domain/entry';

import type { CommandContext } from '../command-runner';
import { addEntry } from '../entries';

export type BottleValues = Pick<BottleFeed, 'amountMl' | 'contents'>;
export type PumpValues = Pick<PumpSession, 'leftMl' | 'rightMl' | 'totalMl' | 'durationMinutes'>;

/** Logs a bottle at the current time. An earlier entry can be passed; its note is not copied. */
export function logBottleFeed(
  context: CommandContext,
  childId: string,
  { amountMl, contents }: BottleValues,
): Promise<BottleFeed> {
  const startAt = context.clock.getNow();
  return addEntry(context, { type: 'bottle', childId, startAt, amountMl, contents, note: null });
}

/** Logs pumping at the current time. An earlier entry can be passed; its note is not copied. */
export function logPumpSession(
  context: CommandContext,
  { leftMl, rightMl, totalMl, durationMinutes }: PumpValues,
): Promise<PumpSession> {
  return addEntry(context, {
    type: 'pump',
    childId: null,
    startAt: context.clock.getNow(),
    leftMl,
    rightMl,
    totalMl,
    durationMinutes,
    note: null,
  });
}

export function logDiaper(
  context: CommandContext,
  childId: string,
  kind: DiaperKind,
): Promise<Diaper> {
  const startAt = context.clock.getNow();
  const values = { kind, stoolColor: null, note: null };
  return addEntry(context, { type: 'diaper', childId, startAt, ...values });
}
