import { getDistinguishingName } from '@/domain/child';
import { useChildren } from '@/state/app-state-hooks';

/** Returns a function that gives a child's name, or null when there is no other child to tell apart. */
export function useDistinguishingName(): (childId: string | null) => string | null {
  const children = useChildren();
  return (childId) => getDistinguishingName(childId, children);
}
