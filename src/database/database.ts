import type { Child } from '@/domain/child';
import type { ContractionSession } from '@/domain/contraction-session';
import type { TimeRange } from '@/domain/duration';
import type { Entitlement } from '@/domain/entitlement';
import type { Entry, EntryOfType, EntryType, TimerEntry } from '@/domain/entry';
import type { Profile } from '@/domain/profile';
import type { StoredRecord, Tombstone } from '@/domain/stored-record';

export interface RecordCollection<T extends StoredRecord> {
  findById: (id: string) => Promise<T | null>;
  findByIds: (ids: readonly string[]) => Promise<T[]>;
  findAll: () => Promise<T[]>;
  findTombstones: () => Promise<Tombstone[]>;
  /**
   * In one transaction, inserts or replaces `records` exactly as given and replaces the records
   * named by `tombstones`, stored or not, with those tombstones. A record replaces a tombstone
   * with the same id.
   */
  write: (records: readonly T[], tombstones?: readonly Tombstone[]) => Promise<void>;
}

/** The position of an entry in the `(startAt, id)` sort order. */
export interface EntryCursor {
  startAt: number;
  id: string;
}

export interface EntryFilter {
  types?: readonly EntryType[];
  /** A null item selects the parent's entries: pumping and contractions. */
  childIds?: readonly (string | null)[];
}

export interface EntryQuery extends EntryFilter {
  /** Inclusive lower bound on `startAt`. */
  startFrom?: number;
  /** Exclusive upper bound on `startAt`. */
  startBefore?: number;
  order: 'oldest-first' | 'newest-first';
  /** Returns only the entries that follow this cursor in `order`. */
  after?: EntryCursor;
  limit?: number;
}

export interface EntryCollection extends RecordCollection<Entry> {
  find: (query: EntryQuery) => Promise<Entry[]>;
  count: (filter: EntryFilter) => Promise<number>;
  /** Returns, oldest first, the entries that start in `range` or run into it, open or not. */
  findOverlapping: (range: TimeRange, filter?: EntryFilter) => Promise<Entry[]>;
  /** Equals `findOverlapping` from `startAt` on, and keeps its result in memory for the next call. */
  findRecent: (startAt: number) => Promise<Entry[]>;
  findOpenTimers: () => Promise<TimerEntry[]>;
  /** Returns the contractions of a session, oldest first. */
  findBySession: (sessionId: string) => Promise<Entry[]>;
  /**
   * Returns the latest entry of `type` that is neither an open timer nor a bottle or pump with no
   * amount. Sleeps are ordered by their end, other entries by their start.
   */
  findLastCompleted: <Type extends EntryType>(
    type: Type,
    childId: string | null,
  ) => Promise<EntryOfType<Type> | null>;
}

export type CollectionName = 'profile' | 'children' | 'sessions' | 'entries' | 'entitlement';

export interface Database {
  profile: RecordCollection<Profile>;
  children: RecordCollection<Child>;
  sessions: RecordCollection<ContractionSession>;
  entries: EntryCollection;
  entitlement: RecordCollection<Entitlement>;
  /** Calls `listener` once per committed write and returns the function that unsubscribes it. */
  subscribeToChanges: (listener: (collectionName: CollectionName) => void) => () => void;
  /** Removes every record and tombstone, and their bytes from the file. The database stays open. */
  erase: () => Promise<void>;
  close: () => Promise<void>;
}

/** Thrown, before any write, when the file was created by a later release. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`database version must be at most ${supportedVersion}, found ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
