import { useCallback, useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useEnvironment } from '@/components/environment';
import { useOnForeground } from '@/components/use-on-foreground';
import { getElapsedMs, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';

const LAP_DURATION_MS = MS_PER_MINUTE;
const LAP_COUNT = 2;
const RESET_DURATION_MS = 350;
/** A longer gap between two clock ticks means that the app was suspended or the clock was set. */
const MAXIMUM_TICK_GAP_MS = 2 * MS_PER_SECOND;

function getLaps(elapsedMs: number): number {
  return Math.min(elapsedMs / LAP_DURATION_MS, LAP_COUNT);
}

/**
 * Returns the laps, from 0 to 2, of the contraction that began at `startAt`, or 0 when it is null.
 * The value animates on the UI thread; with `prefersReducedMotion` it steps once a second instead.
 */
export function useLapProgress(
  startAt: number | null,
  prefersReducedMotion: boolean,
): SharedValue<number> {
  const { clock } = useEnvironment();
  const laps = useSharedValue(0);

  const synchronizeLaps = useCallback(() => {
    if (startAt === null) {
      laps.set(withTiming(0, { duration: RESET_DURATION_MS }));
      return;
    }
    const elapsedMs = getElapsedMs(startAt, clock.getNow());
    if (prefersReducedMotion) {
      laps.set(getLaps(elapsedMs - (elapsedMs % MS_PER_SECOND)));
      return;
    }
    const currentLaps = getLaps(elapsedMs);
    const remainingMs = (LAP_COUNT - currentLaps) * LAP_DURATION_MS;
    laps.set(
      withSequence(
        withTiming(currentLaps, { duration: 0 }),
        withTiming(LAP_COUNT, { duration: remainingMs, easing: Easing.linear }),
      ),
    );
  }, [clock, laps, prefersReducedMotion, startAt]);

  useOnForeground(synchronizeLaps);

  useEffect(() => {
    synchronizeLaps();
    if (startAt === null) {
      return undefined;
    }
    let previousTickAt = clock.getNow();
    return clock.subscribeToTicks(() => {
      const now = clock.getNow();
      const tickGapMs = now - previousTickAt;
      previousTickAt = now;
      if (prefersReducedMotion || tickGapMs < 0 || tickGapMs > MAXIMUM_TICK_GAP_MS) {
        synchronizeLaps();
      }
    });
  }, [clock, prefersReducedMotion, startAt, synchronizeLaps]);

  return laps;
}
