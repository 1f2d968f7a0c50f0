import type { BottleFeed, Diaper, Entry, Feed, NursingFeed, PumpSession, Sleep } from './entry';

/** One child's current state, from which Home, the widgets and the hand-over text are derived. */
export interface ChildActivity {
  childId: string;
  /** The child's entries that overlap the last 25 hours (the longest local day), oldest first. */
  recentEntries: readonly Entry[];
  openNursing: NursingFeed | null;
  openSleep: Sleep | null;
  /** The nursing feed, open or not, or the bottle with the latest start. */
  lastFeed: Feed | null;
  lastCompletedNursing: NursingFeed | null;
  /** Among overlapping sleeps, the one that ended last. */
  lastCompletedSleep: Sleep | null;
  lastDiaper: Diaper | null;
  lastBottleWithAmount: BottleFeed | null;
  /** Pumping belongs to the parent, so this is the same for every child. */
  lastPumpWithAmount: PumpSession | null;
}
