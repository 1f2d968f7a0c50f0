import type { ReactNode } from 'react';

/** The parts of Home that other features supply. */
export interface HomeSlots {
  /** Replaces the timer button while a contraction session is in progress. */
  sessionCard: ReactNode;
  switcher: ReactNode;
}
