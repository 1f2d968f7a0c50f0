import type { LaborPattern } from '../contraction-session';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../duration';
import type { Contraction } from '../entry';
import {
  type CompletedContraction,
  findLatestEndAt,
  getDurationMs,
  isCompleted,
} from './contractions';

export const PATTERN_WINDOW_MS = MS_PER_HOUR;
export const PATTERN_MINIMUM_COUNT = 6;
const PATTERN_MINIMUM_DURATION_MS = MS_PER_MINUTE;
export const PATTERN_INTERVAL_MINUTES: Record<LaborPattern, number> = { 511: 5, 411: 4, 311: 3 };

export interface PatternPart {
  isMet: boolean;
  /** From 0 to 1, and 1 only when the part is met. */
  progress: number;
}

export interface PatternEvaluation {
  contractionCount: number;
  /** Start to start. Null with fewer than two contractions. */
  meanIntervalMs: number | null;
  meanDurationMs: number | null;
  /** From the first start to the last end. The rule can hold long before this is one hour. */
  spanMs: number;
  parts: Record<'interval' | 'duration' | 'count', PatternPart>;
  isMet: boolean;
}

function createPart(ratio: number): PatternPart {
  return { isMet: ratio >= 1, progress: Math.min(1, ratio) };
}

function evaluateWindow(
  contractions: readonly CompletedContraction[],
  pattern: LaborPattern,
): PatternEvaluation {
  const contractionCount = contractions.length;
  const startInstants = contractions.map(({ startAt }) => startAt);
  const firstStartAt = Math.min(...startInstants);
  const lastEndAt = findLatestEndAt(contractions);
  const totalDurationMs = contractions.reduce((sum, item) => sum + getDurationMs(item), 0);
  const meanDurationMs = contractionCount > 0 ? totalDurationMs / contractionCount : null;
  const meanIntervalMs =
    contractionCount > 1
      ? (Math.max(...startInstants) - firstStartAt) / (contractionCount - 1)
      : null;
  const maximumIntervalMs = PATTERN_INTERVAL_MINUTES[pattern] * MS_PER_MINUTE;
  const parts = {
    interval: createPart(meanIntervalMs === null ? 0 : maximumIntervalMs / meanIntervalMs),
    duration: createPart((meanDurationMs ?? 0) / PATTERN_MINIMUM_DURATION_MS),
    count: createPart(contractionCount / PATTERN_MINIMUM_COUNT),
  };
  return {
    contractionCount,
    meanIntervalMs,
    meanDurationMs,
    spanMs: lastEndAt === null ? 0 : lastEndAt - firstStartAt,
    parts,
    isMet: parts.interval.isMet && parts.duration.isMet && parts.count.isMet,
  };
}

function isInWindow({ startAt, endAt }: CompletedContraction, instant: number): boolean {
  return startAt >= instant - PATTERN_WINDOW_MS && endAt <= instant;
}

/** Evaluates the contractions that were complete at `instant` and started in the hour before it. */
export function evaluateLaborPattern(
  contractions: readonly Contraction[],
  pattern: LaborPattern,
  instant: number,
): PatternEvaluation {
  const completedContractions = contractions.filter(isCompleted);
  return evaluateWindow(
    completedContractions.filter((contraction) => isInWindow(contraction, instant)),
    pattern,
  );
}

/**
 * Returns the evaluation at the latest contraction's end, so that the figures do not drift between
 * contractions. From one hour after that end, the evaluation is empty.
 */
export function getCurrentEvaluation(
  contractions: readonly Contraction[],
  pattern: LaborPattern,
  now: number,
): PatternEvaluation {
  const latestEndAt = findLatestEndAt(contractions);
  if (latestEndAt === null || now - latestEndAt >= PATTERN_WINDOW_MS) {
    return evaluateWindow([], pattern);
  }
  return evaluateLaborPattern(contractions, pattern, latestEndAt);
}

/** Returns the earliest contraction end at which `pattern` held, or null when it never did. */
export function findPatternMetAt(
  contractions: readonly Contraction[],
  pattern: LaborPattern,
): number | null {
  const contractionsByEnd = contractions
    .filter(isCompleted)
    .sort((first, second) => first.endAt - second.endAt);
  // A sliding window keeps the time linear in the number of contractions.
  let windowContractions: CompletedContraction[] = [];
  for (const [index, contraction] of contractionsByEnd.entries()) {
    const { endAt } = contraction;
    windowContractions = [...windowContractions, contraction].filter((item) =>
      isInWindow(item, endAt),
    );
    const isLastWithThisEnd = contractionsByEnd[index + 1]?.endAt !== endAt;
    if (isLastWithThisEnd && evaluateWindow(windowContractions, pattern).isMet) {
      return endAt;
    }
  }
  return null;
}
