import type { RxJsonSchema } from 'rxdb/plugins/core';

import { MS_PER_DAY } from '@/domain/duration';
import { type Entry, isTimerEntry } from '@/domain/entry';
import { INSTANT_RANGE } from '@/domain/entry-validation';
import type { Tombstone } from '@/domain/stored-record';

import { ID_SCHEMA, RECORD_SCHEMA, type RecordDocument } from './record-document';

/** Derived from the entry on every write. RxDB does not allow null in an indexed field. */
interface EntryIndexFields {
  type: string;
  childId: string;
  sessionId: string;
  startAt: number;
  /** The last instant that the entry covers; `OPEN_LAST_AT` for an open timer. */
  lastAt: number;
  /** True when `lastAt` is more than `LONG_TIMER_THRESHOLD_MS` after `startAt`. */
  isLongTimer: boolean;
  /** The result of `getCompletedSortKey`, or `NO_SORT_KEY`. */
  completedSortKey: number;
}

export type EntryDocument = RecordDocument<Entry> & EntryIndexFields;

/** Stands for a null `childId` or an absent `sessionId`. */
export const NO_ID = '';
export const NO_SORT_KEY = -1;
export const LONG_TIMER_THRESHOLD_MS = MS_PER_DAY;
/** Far enough past every valid `startAt` that an open timer is always a long timer. */
export const OPEN_LAST_AT = 2 * INSTANT_RANGE.maximum;

/** As a query names them. A schema omits the leading `_deleted`, which RxDB adds. */
export const ENTRY_INDEXES = {
  byStart: ['_deleted', 'startAt', 'id'],
  byType: ['_deleted', 'type', 'startAt', 'id'],
  byChildAndType: ['_deleted', 'childId', 'type', 'startAt', 'id'],
  bySession: ['_deleted', 'sessionId', 'startAt', 'id'],
  byLongTimer: ['_deleted', 'isLongTimer', 'lastAt', 'startAt', 'id'],
  byCompletion: ['_deleted', 'childId', 'type', 'completedSortKey', 'id'],
};

const INSTANT_SCHEMA = {
  type: 'integer',
  minimum: NO_SORT_KEY,
  maximum: OPEN_LAST_AT,
  multipleOf: 1,
} as const;

export const ENTRY_SCHEMA: RxJsonSchema<EntryDocument> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    ...RECORD_SCHEMA.properties,
    type: { type: 'string', maxLength: 20 },
    childId: ID_SCHEMA,
    sessionId: ID_SCHEMA,
    startAt: INSTANT_SCHEMA,
    lastAt: INSTANT_SCHEMA,
    isLongTimer: { type: 'boolean' },
    completedSortKey: INSTANT_SCHEMA,
  },
  required: [
    'id',
    'type',
    'childId',
    'sessionId',
    'startAt',
    'lastAt',
    'isLongTimer',
    'completedSortKey',
  ],
  indexes: Object.values(ENTRY_INDEXES).map((fields) => fields.slice(1)),
};

/**
 * Returns the instant that orders `entry` among the completed entries of its type: a sleep's end,
 * otherwise the start. Returns null for an open timer, and for a bottle or pump with no amount.
 */
export function getCompletedSortKey(entry: Entry): number | null {
  switch (entry.type) {
    case 'sleep':
      return entry.endAt;
    case 'nursing':
    case 'contraction':
      return entry.endAt === null ? null : entry.startAt;
    case 'bottle':
      return entry.amountMl === null ? null : entry.startAt;
    case 'pump':
      return entry.totalMl === null ? null : entry.startAt;
    default:
      return entry.startAt;
  }
}

export function getLastAt(entry: Entry): number {
  if (!isTimerEntry(entry)) {
    return entry.startAt;
  }
  return entry.endAt === null ? OPEN_LAST_AT : Math.max(entry.startAt, entry.endAt - 1);
}

export function mapEntry(entry: Entry): EntryDocument {
  const lastAt = getLastAt(entry);
  return {
    id: entry.id,
    type: entry.type,
    childId: entry.childId ?? NO_ID,
    sessionId: entry.type === 'contraction' ? entry.sessionId : NO_ID,
    startAt: entry.startAt,
    lastAt,
    isLongTimer: lastAt - entry.startAt > LONG_TIMER_THRESHOLD_MS,
    completedSortKey: getCompletedSortKey(entry) ?? NO_SORT_KEY,
    record: entry,
  };
}

/** The index fields are constants, so that they reveal nothing about the deleted entry. */
export function mapEntryTombstone({ id, deletedAt }: Tombstone): EntryDocument {
  return {
    id,
    type: '',
    childId: NO_ID,
    sessionId: NO_ID,
    startAt: 0,
    lastAt: 0,
    isLongTimer: false,
    completedSortKey: NO_SORT_KEY,
    deletedAt,
  };
}
