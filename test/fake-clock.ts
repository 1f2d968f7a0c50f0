import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Sets the time, forward or backward, and emits one tick. */
  setNow: (instant: number) => void;
  advance: (durationMs: number) => void;
}

export function createFakeClock(initialInstant: number): FakeClock {
  const listeners = new Set<() => void>();
  let now = initialInstant;

  function setNow(instant: number): void {
    now = instant;
    listeners.forEach((listener) => listener());
  }

  return {
    getNow: () => now,
    subscribeToTicks(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNow,
    advance: (durationMs) => setNow(now + durationMs),
  };
}
