import type { Clock } from '@/services/clock';

/** Shorter than a second, so that a stopwatch never skips a digit. */
const TICK_INTERVAL_MS = 250;

/** Returns a clock with one shared interval, which runs only while it has listeners. */
export function createSystemClock(): Clock {
  const listeners = new Set<() => void>();
  let interval: ReturnType<typeof setInterval> | undefined;

  function emitTick(): void {
    if (listeners.size === 0) {
      clearInterval(interval);
      interval = undefined;
    }
    [...listeners].forEach((listener) => listener());
  }

  return {
    getNow: () => Date.now(),
    subscribeToTicks(listener) {
      listeners.add(listener);
      interval ??= setInterval(emitTick, TICK_INTERVAL_MS);
      return () => listeners.delete(listener);
    },
  };
}
