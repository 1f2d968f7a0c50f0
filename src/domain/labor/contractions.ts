import { getElapsedMs, MS_PER_MINUTE, MS_PER_SECOND, type TimeRange } from '../duration';
import type { Contraction } from '../entry';
import type { ValidationIssue } from '../validation';

/** A shorter tap pair is accidental. */
export const MINIMUM_CONTRACTION_MS = 5 * MS_PER_SECOND;
/** A contraction that is open for longer has probably been forgotten. */
const OVERDUE_CONTRACTION_MS = 5 * MS_PER_MINUTE;

export type CompletedContraction = Contraction & TimeRange;

export function isCompleted(contraction: Contraction): contraction is CompletedContraction {
  return contraction.endAt !== null;
}

export function getDurationMs({ startAt, endAt }: TimeRange): number {
  return getElapsedMs(startAt, endAt);
}

export function isTooShort(range: TimeRange): boolean {
  return getDurationMs(range) < MINIMUM_CONTRACTION_MS;
}

export function isOverdue(openContraction: Contraction, now: number): boolean {
  return now - openContraction.startAt > OVERDUE_CONTRACTION_MS;
}

export function findOpenContraction(contractions: readonly Contraction[]): Contraction | null {
  return contractions.find(({ endAt }) => endAt === null) ?? null;
}

/** Returns the latest `endAt` in `contractions`, or null when none is completed. */
export function findLatestEndAt(contractions: readonly Contraction[]): number | null {
  return contractions
    .filter(isCompleted)
    .reduce<number | null>((latest, { endAt }) => Math.max(latest ?? endAt, endAt), null);
}

export function validateContractionDuration(range: TimeRange): ValidationIssue[] {
  if (!isTooShort(range)) {
    return [];
  }
  const durationMs = range.endAt - range.startAt;
  const message = `endAt - startAt must be at least ${MINIMUM_CONTRACTION_MS} ms, received ${durationMs}`;
  return [{ field: 'endAt', code: 'out-of-range', message }];
}

/** Rejects a `startAt` for the open contraction that precedes the end of a completed one. */
export function validateOpenContractionStart(
  startAt: number,
  contractions: readonly Contraction[],
): ValidationIssue[] {
  const previousEndAt = findLatestEndAt(contractions);
  if (previousEndAt === null || startAt >= previousEndAt) {
    return [];
  }
  const message = `startAt must not be before the previous endAt ${previousEndAt}, received ${startAt}`;
  return [{ field: 'startAt', code: 'conflict', message }];
}
