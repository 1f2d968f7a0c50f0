import type { BottleFeed, Diaper, DiaperKind, PumpSession } from '@/domain/entry';

import type { CommandContext } from '../command-runner';
import { addEntry } from '../entries';

export type BottleValues = Pick<BottleFeed, 'amountMl' | 'contents'>;
export type PumpValues = Pick<PumpSession, 'leftMl' | 'rightMl' | 'totalMl' | 'durationMinutes'>;

/** An earlier bottle can be passed for the values; its note is not copied. */
export function logBottleFeed(
  context: CommandContext,
  childId: string,
  { amountMl, contents }: BottleValues,
  startAt = context.clock.getNow(),
): Promise<BottleFeed> {
  return addEntry(context, { type: 'bottle', childId, startAt, amountMl, contents, note: null });
}

/** An earlier session can be passed for the values; its note is not copied. */
export function logPumpSession(
  context: CommandContext,
  { leftMl, rightMl, totalMl, durationMinutes }: PumpValues,
  startAt = context.clock.getNow(),
): Promise<PumpSession> {
  return addEntry(context, {
    type: 'pump',
    childId: null,
    startAt,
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
  startAt = context.clock.getNow(),
): Promise<Diaper> {
  const values = { kind, stoolColor: null, note: null };
  return addEntry(context, { type: 'diaper', childId, startAt, ...values });
}
