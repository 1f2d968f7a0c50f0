import type { Child } from '../child';
import type { ChildMatch, History } from './history';
import { mergeRecordSets, type RecordSet, selectLaterRecord } from './record-set';

/** Maps each known id of a child to the id that all phones settle on. */
export type CanonicalIds = ReadonlyMap<string, string>;

function getKnownIds({ id, mergedIds = [] }: Child): string[] {
  return [id, ...mergedIds];
}

/** Joins the ids that `matches` or an earlier merge connect. The least id of a group is canonical. */
export function getCanonicalIds(
  children: readonly Child[],
  matches: readonly ChildMatch[],
): CanonicalIds {
  const canonicalIds = new Map<string, string>();
  for (const connectedIds of [...children.map(getKnownIds), ...matches]) {
    const groupIds = connectedIds.map((id) => canonicalIds.get(id) ?? id);
    const canonicalId = groupIds.reduce((least, id) => (id < least ? id : least));
    const memberIds = [...canonicalIds].filter(([, groupId]) => groupIds.includes(groupId));
    for (const id of [...connectedIds, ...memberIds.map(([memberId]) => memberId)]) {
      canonicalIds.set(id, canonicalId);
    }
  }
  return canonicalIds;
}

/** Returns one record for `members`, with the name and birth date that were changed last. */
function joinChildren(canonicalId: string, members: Child[], canonicalIds: CanonicalIds): Child {
  const details = members
    .map(({ name, birthDate, updatedAt }) => ({ name, birthDate, updatedAt }))
    .reduce(selectLaterRecord);
  const createdAt = Math.min(...members.map((member) => member.createdAt));
  const mergedIds = [...canonicalIds.keys()]
    .filter((id) => id !== canonicalId && canonicalIds.get(id) === canonicalId)
    .sort();
  return { id: canonicalId, ...details, createdAt, ...(mergedIds.length > 0 && { mergedIds }) };
}

/** Returns one record per person in `children`, and a tombstone for each id that it replaces. */
export function unifyChildren(
  children: readonly Child[],
  canonicalIds: CanonicalIds,
): RecordSet<Child> {
  const records = [...new Set(canonicalIds.values())].flatMap((canonicalId) => {
    const members = children.filter(({ id }) => canonicalIds.get(id) === canonicalId);
    return members.length > 0 ? [joinChildren(canonicalId, members, canonicalIds)] : [];
  });
  const tombstones = children
    .filter(({ id }) => canonicalIds.get(id) !== id)
    .map(({ id, updatedAt }) => ({ id, deletedAt: updatedAt + 1 }));
  return mergeRecordSets({ records, tombstones });
}

/** Changing an id is not an edit, so `updatedAt` stays and cannot override a real change. */
export function applyCanonicalIds(
  entries: History['entries'],
  canonicalIds: CanonicalIds,
): History['entries'] {
  const records = entries.records.map((entry) => {
    if (entry.childId === null) {
      return entry;
    }
    const childId = canonicalIds.get(entry.childId) ?? entry.childId;
    return childId === entry.childId ? entry : { ...entry, childId };
  });
  return { ...entries, records };
}

/** Asks whether `incomingChild` is one of `candidates`, the local children that the backup lacks. */
export interface ChildQuestion {
  incomingChild: Child;
  candidates: Child[];
  /** The only candidate with the same name and birth date, if there is one. */
  suggestedChildId: string | null;
}

function hasSameDetails(first: Child, second: Child): boolean {
  return (
    first.birthDate === second.birthDate && first.name?.toLowerCase() === second.name?.toLowerCase()
  );
}

export function getChildQuestions(local: History, incoming: History): ChildQuestion[] {
  const localChildren = local.children.records;
  const incomingChildren = incoming.children.records;
  const canonicalIds = getCanonicalIds([...localChildren, ...incomingChildren], []);

  function excludeShared(children: readonly Child[], otherChildren: readonly Child[]): Child[] {
    const otherIds = new Set(otherChildren.map(({ id }) => canonicalIds.get(id)));
    return children.filter(({ id }) => !otherIds.has(canonicalIds.get(id)));
  }

  const candidates = excludeShared(localChildren, incomingChildren);
  // This includes a child that this phone removed, since it may have been added again.
  const unknownChildren = excludeShared(incomingChildren, localChildren);
  if (candidates.length === 0) {
    return [];
  }
  return unknownChildren.map((incomingChild) => {
    const isSimilar = (child: Child): boolean => hasSameDetails(child, incomingChild);
    const isUnique =
      candidates.filter(isSimilar).length === 1 && unknownChildren.filter(isSimilar).length === 1;
    const suggestedChild = isUnique ? candidates.find(isSimilar) : undefined;
    return { incomingChild, candidates, suggestedChildId: suggestedChild?.id ?? null };
  });
}
