import fc from 'fast-check';

import { snapshotArbitrary, sortHistory } from '@test/snapshots';

import { isOpenTimer } from '../entry';
import type { ChildMatch, Snapshot } from './history';
import { mergeSnapshots } from './merge-snapshots';

function openBackup(
  local: Snapshot,
  incoming: Snapshot,
  childMatches: ChildMatch[] = [],
): Snapshot {
  return mergeSnapshots(local, incoming, { childMatches, revivesDeletedRecords: false });
}

/** Removes what a merge may have to correct: open timers, sessions and deleted children. */
function keepCompletedEntries({ profile, children, entries }: Snapshot): Snapshot {
  const records = entries.records.filter((entry) => !isOpenTimer(entry));
  return {
    profile,
    children: { records: children.records, tombstones: [] },
    sessions: { records: [], tombstones: [] },
    entries: { ...entries, records },
  };
}

const matchesArbitrary = fc.constantFrom<ChildMatch[]>([], [['child-1', 'child-2']]);
const pairArbitraries = [snapshotArbitrary, snapshotArbitrary, matchesArbitrary] as const;

describe('mergeSnapshots', () => {
  it('gives two parents who swap files the same history', () => {
    fc.assert(
      fc.property(...pairArbitraries, (first, second, matches) => {
        expect(sortHistory(openBackup(first, second, matches))).toEqual(
          sortHistory(openBackup(second, first, matches)),
        );
      }),
    );
  });

  it('gives the same history when the second parent opens the already merged file', () => {
    fc.assert(
      fc.property(...pairArbitraries, (first, second, matches) => {
        const merged = openBackup(first, second, matches);

        expect(sortHistory(openBackup(second, merged, matches))).toEqual(sortHistory(merged));
      }),
    );
  });

  it('changes nothing when the same file is opened again', () => {
    fc.assert(
      fc.property(...pairArbitraries, (first, second, matches) => {
        const merged = openBackup(first, second, matches);

        expect(sortHistory(openBackup(merged, second, matches))).toEqual(sortHistory(merged));
      }),
    );
  });

  it('changes nothing when a phone opens its own backup', () => {
    fc.assert(
      fc.property(snapshotArbitrary, (snapshot) => {
        expect(sortHistory(openBackup(snapshot, snapshot))).toEqual(sortHistory(snapshot));
      }),
    );
  });

  it('does not depend on the order in which two files of completed entries are opened', () => {
    const arbitrary = snapshotArbitrary.map(keepCompletedEntries);

    fc.assert(
      fc.property(arbitrary, arbitrary, arbitrary, (local, first, second) => {
        expect(sortHistory(openBackup(openBackup(local, first), second))).toEqual(
          sortHistory(openBackup(openBackup(local, second), first)),
        );
      }),
    );
  });

  it('leaves at most one open timer of each type per child', () => {
    fc.assert(
      fc.property(...pairArbitraries, (first, second, matches) => {
        const { records } = openBackup(first, second, matches).entries;
        const timerKeys = records
          .filter(isOpenTimer)
          .map(({ type, childId }) => `${type} ${childId}`);

        expect(timerKeys).toEqual([...new Set(timerKeys)]);
      }),
    );
  });

  it('leaves no entry without its child', () => {
    fc.assert(
      fc.property(...pairArbitraries, (first, second, matches) => {
        const { children, entries } = openBackup(first, second, matches);
        const childIds = [null, ...children.records.map(({ id }) => id)];

        expect(entries.records.filter(({ childId }) => !childIds.includes(childId))).toEqual([]);
      }),
    );
  });
});
