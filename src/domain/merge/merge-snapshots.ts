import { getCanonicalIds } from './child-identity';
import type { ChildMatch, History, Snapshot } from './history';
import { mergeHistories } from './merge-histories';
import { mergeProfile } from './merge-profile';
import { addRecords, reviveRecords } from './record-set';

export interface MergeChoices {
  childMatches: readonly ChildMatch[];
  /** Brings back the records of the backup that this phone has deleted. */
  revivesDeletedRecords: boolean;
}

function isSnapshotEmpty({ profile, children, sessions, entries }: Snapshot): boolean {
  const recordSets = [children, sessions, entries];
  return (
    profile === null &&
    recordSets.every(({ records, tombstones }) => records.length + tombstones.length === 0)
  );
}

/** A deleted session returns by itself when one of its contractions does. */
function reviveDeletedRecords(incoming: History, local: History): History {
  const { children, sessions, entries } = incoming;
  const mergedIds = new Set(local.children.records.flatMap((child) => child.mergedIds ?? []));
  const childDeletions = local.children.tombstones.filter(({ id }) => !mergedIds.has(id));
  return {
    children: addRecords(children, reviveRecords(children.records, childDeletions)),
    sessions,
    entries: addRecords(entries, reviveRecords(entries.records, local.entries.tombstones)),
  };
}

/** Returns the contents that a phone holding `local` has after it opens the backup `incoming`. */
export function mergeSnapshots(
  local: Snapshot,
  incoming: Snapshot,
  choices: MergeChoices,
): Snapshot {
  if (isSnapshotEmpty(local)) {
    return incoming;
  }
  const children = [...local.children.records, ...incoming.children.records];
  const canonicalIds = getCanonicalIds(children, choices.childMatches);
  const incomingHistory = choices.revivesDeletedRecords
    ? reviveDeletedRecords(incoming, local)
    : incoming;
  const history = mergeHistories(local, incomingHistory, canonicalIds);
  const profile = local.profile ?? incoming.profile;
  return {
    ...history,
    profile: profile && mergeProfile(profile, incoming.profile, history, canonicalIds),
  };
}
