import fc from 'fast-check';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import type { CompletedContraction } from '@/domain/labor/contractions';

import { createContraction } from './factories';
import { parseInstant } from './instants';

/** The start of the first contraction of a series unless a test sets another. */
export const SERIES_START_AT = parseInstant('2027-01-11T03:00');

interface SeriesOptions {
  count: number;
  durationSeconds: number;
  intervalMinutes: number;
  startAt?: number;
}

function createCompletedContraction(startAt: number, durationSeconds: number) {
  return { ...createContraction({ startAt }), endAt: startAt + durationSeconds * MS_PER_SECOND };
}

/** Returns evenly spaced contractions of the default session, oldest first. */
export function createContractions(options: SeriesOptions): CompletedContraction[] {
  const { count, durationSeconds, intervalMinutes, startAt = SERIES_START_AT } = options;
  return Array.from({ length: count }, (_, index) =>
    createCompletedContraction(startAt + index * intervalMinutes * MS_PER_MINUTE, durationSeconds),
  );
}

/** Irregular series, oldest first, on a 15 s grid so that overlaps and exact limits occur. */
export const contractionsArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 32 }), fc.integer({ min: 1, max: 9 })), {
    maxLength: 30,
    size: 'max',
  })
  .map((steps) => {
    let startAt = SERIES_START_AT;
    return steps.map(([intervalStepCount, durationStepCount]) => {
      startAt += intervalStepCount * 15 * MS_PER_SECOND;
      return createCompletedContraction(startAt, durationStepCount * 15);
    });
  });
