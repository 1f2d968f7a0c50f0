import type { LaborPattern } from '../contraction-session';
import { MS_PER_MINUTE } from '../duration';
import type { Contraction } from '../entry';
import type { PregnancyProgress } from '../pregnancy';
import { getDurationMs, isCompleted } from './contractions';
import { getCurrentEvaluation, PATTERN_WINDOW_MS } from './labor-pattern';

const FIRST_TERM_WEEK = 37;
const FREQUENT_CONTRACTION_COUNT = 6;
const FREQUENT_CONTRACTION_SPAN_MS = 10 * MS_PER_MINUTE;
const PROLONGED_CONTRACTION_MS = 2 * MS_PER_MINUTE;

export type CallNotice =
  'preterm' | 'waters-broke' | 'frequent' | 'prolonged' | 'regular-but-short';

export interface LaborSnapshot {
  /** Oldest first. */
  contractions: readonly Contraction[];
  pattern: LaborPattern;
  watersBrokeAt: number | null;
  /** Null when there is no due date. */
  pregnancyProgress: PregnancyProgress | null;
  now: number;
}

function hasFrequentContractions({ contractions, now }: LaborSnapshot): boolean {
  const startInstants = contractions
    .map(({ startAt }) => startAt)
    .filter((startAt) => startAt >= now - PATTERN_WINDOW_MS);
  return startInstants.some((firstStartAt, index) => {
    const lastStartAt = startInstants[index + FREQUENT_CONTRACTION_COUNT - 1];
    return lastStartAt !== undefined && lastStartAt - firstStartAt <= FREQUENT_CONTRACTION_SPAN_MS;
  });
}

function hasProlongedContraction({ contractions, now }: LaborSnapshot): boolean {
  return contractions
    .filter(isCompleted)
    .filter(({ endAt }) => endAt >= now - PATTERN_WINDOW_MS)
    .some((contraction) => getDurationMs(contraction) > PROLONGED_CONTRACTION_MS);
}

function isRegularButShort({ contractions, pattern, now }: LaborSnapshot): boolean {
  const { count, interval, duration } = getCurrentEvaluation(contractions, pattern, now).parts;
  return count.isMet && interval.isMet && !duration.isMet;
}

/** Returns the first reason to call that applies, whether or not the pattern is met. */
export function findCallNotice(snapshot: LaborSnapshot): CallNotice | null {
  if (snapshot.pregnancyProgress && snapshot.pregnancyProgress.week < FIRST_TERM_WEEK) {
    return 'preterm';
  }
  if (snapshot.watersBrokeAt !== null) {
    return 'waters-broke';
  }
  if (hasFrequentContractions(snapshot)) {
    return 'frequent';
  }
  if (hasProlongedContraction(snapshot)) {
    return 'prolonged';
  }
  return isRegularButShort(snapshot) ? 'regular-but-short' : null;
}
