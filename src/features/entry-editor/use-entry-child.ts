import { type Child, getChildDisplayName } from '@/domain/child';
import type { Entry } from '@/domain/entry';
import { useChildren } from '@/state/app-state-hooks';

export interface NamedChild extends Child {
  displayName: string;
}

/** Returns the child to whom `entry` belongs, or null for the parent's entries. */
export function useEntryChild({ childId }: Entry): NamedChild | null {
  const children = useChildren();
  const child = children.find(({ id }) => id === childId);
  return child ? { ...child, displayName: getChildDisplayName(child, children) } : null;
}
