import type { AppData } from '../app-data';
import { getChildDisplayName } from '../child';
import type { ChildActivity } from '../child-activity';

export interface NamedActivity extends ChildActivity {
  childName: string;
}

/** Returns each child's activity with the child's display name, in display order. */
export function getNamedActivities({ children, activities }: AppData): NamedActivity[] {
  return children.flatMap((child) => {
    const activity = activities.find(({ childId }) => childId === child.id);
    return activity ? [{ ...activity, childName: getChildDisplayName(child, children) }] : [];
  });
}
