import fc from 'fast-check';

import type { Child } from '@/domain/child';
import type { ContractionSession } from '@/domain/contraction-session';
import type { Entry } from '@/domain/entry';
import { getCanonicalIds } from '@/domain/merge/child-identity';
import type { History, Snapshot } from '@/domain/merge/history';
import { mergeHistories } from '@/domain/merge/merge-histories';
import { mergeRecordSets, type RecordSet } from '@/domain/merge/record-set';
import type { Profile } from '@/domain/profile';
import type { StoredRecord, Tombstone } from '@/domain/stored-record';

import { CHILD_IDS, entryWriteArbitrary, instantArbitrary, SESSION_IDS } from './entry-arbitraries';
import { createChild, createProfile, createSession } from './factories';

interface SnapshotContents {
  profile?: Profile;
  children?: Child[];
  sessions?: ContractionSession[];
  entries?: Entry[];
  childTombstones?: Tombstone[];
  entryTombstones?: Tombstone[];
}

/** Returns a family in the newborn stage with one child, unless `contents` says otherwise. */
export function createSnapshot(contents: SnapshotContents = {}): Snapshot {
  return {
    profile: contents.profile ?? createProfile({ stage: 'newborn' }),
    children: {
      records: contents.children ?? [createChild()],
      tombstones: contents.childTombstones ?? [],
    },
    sessions: { records: contents.sessions ?? [], tombstones: [] },
    entries: { records: contents.entries ?? [], tombstones: contents.entryTombstones ?? [] },
  };
}

function sortRecordSet<T extends StoredRecord>({
  records,
  tombstones,
}: RecordSet<T>): RecordSet<T> {
  const compareIds = (first: { id: string }, second: { id: string }) =>
    first.id < second.id ? -1 : 1;
  return { records: [...records].sort(compareIds), tombstones: [...tombstones].sort(compareIds) };
}

/** Returns `history` in id order and without a profile, for comparison. */
export function sortHistory({ children, sessions, entries }: History): History {
  return {
    children: sortRecordSet(children),
    sessions: sortRecordSet(sessions),
    entries: sortRecordSet(entries),
  };
}

const childrenArbitrary = fc.tuple(
  ...CHILD_IDS.map((id) =>
    fc
      .record({ name: fc.constantFrom('Noa', 'Eli', null), updatedAt: instantArbitrary })
      .map((values) => createChild({ id, ...values })),
  ),
);

const sessionsArbitrary = fc.tuple(
  ...SESSION_IDS.map((id) =>
    fc
      .record({ startedAt: instantArbitrary, updatedAt: instantArbitrary, isActive: fc.boolean() })
      .map(({ isActive, ...values }) =>
        createSession({
          id,
          ...values,
          ...(!isActive && { status: 'ended', endedAt: values.startedAt }),
        }),
      ),
  ),
);

function createTombstonesArbitrary(ids: readonly string[]) {
  return fc.array(fc.record({ id: fc.constantFrom(...ids), deletedAt: instantArbitrary }), {
    maxLength: 1,
  });
}

const EMPTY_SET = { records: [], tombstones: [] };
const EMPTY_HISTORY = { children: EMPTY_SET, sessions: EMPTY_SET, entries: EMPTY_SET };

/** A valid database whose ids and change times often collide with those of another. */
export const snapshotArbitrary: fc.Arbitrary<Snapshot> = fc
  .record({
    children: fc.record({
      records: childrenArbitrary,
      tombstones: createTombstonesArbitrary(CHILD_IDS),
    }),
    sessions: fc.record({
      records: sessionsArbitrary,
      tombstones: createTombstonesArbitrary(SESSION_IDS),
    }),
    entries: entryWriteArbitrary.map((entries) => mergeRecordSets(entries)),
  })
  .map((history) => ({
    ...mergeHistories(history, EMPTY_HISTORY, getCanonicalIds(history.children.records, [])),
    profile: createProfile({ stage: 'newborn' }),
  }));
