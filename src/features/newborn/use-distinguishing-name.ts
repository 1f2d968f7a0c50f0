import { getChildDisplayName } from '@/domain/child';
import { useChildren } from '@/state/app-state-hooks';

/** Returns a function that gives a child's name, or null when there is no other child to tell apart. */
export function useDistinguishingName(): (childId: string | null) => string | null {
  const children = useChildren();
  return function getDistinguishingName(childId) {
    const child = children.find(({ id }) => id === childId);
    return child && children.length > 1 ? getChildDisplayName(child, children) : null;
  };
}
