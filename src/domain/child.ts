import type { IsoDate } from './calendar';
import type { StoredRecord } from './stored-record';

export interface Child extends StoredRecord {
  name: string | null;
  birthDate: IsoDate;
  createdAt: number;
  /** The ids that this child had on other phones, before a backup merge joined the records. */
  mergedIds?: string[];
}

/** Returns `child.name`. Unnamed children are "Baby", numbered when the family has several. */
export function getChildDisplayName(child: Child, children: readonly Child[]): string {
  if (child.name !== null) {
    return child.name;
  }
  if (children.length < 2) {
    return 'Baby';
  }
  return `Baby ${children.findIndex(({ id }) => id === child.id) + 1}`;
}

/** Returns the name of the child with `childId`, or null when there is no other child to tell apart. */
export function getDistinguishingName(
  childId: string | null,
  children: readonly Child[],
): string | null {
  const child = children.find(({ id }) => id === childId);
  return child && children.length > 1 ? getChildDisplayName(child, children) : null;
}

/** Returns `children` in display order: creation order, with the id as the tie-breaker. */
export function sortChildren(children: readonly Child[]): Child[] {
  return [...children].sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the child with `selectedChildId`, or the first child when no child has that id. */
export function findSelectedChild(
  children: readonly Child[],
  selectedChildId: string | null,
): Child | null {
  return children.find(({ id }) => id === selectedChildId) ?? children[0] ?? null;
}
