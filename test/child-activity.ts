import type { ChildActivity } from '@/domain/child-activity';

import { CHILD_ID } from './factories';

export function createChildActivity(overrides: Partial<ChildActivity> = {}): ChildActivity {
  return {
    childId: CHILD_ID,
    recentEntries: [],
    openNursing: null,
    openSleep: null,
    lastFeed: null,
    lastCompletedNursing: null,
    lastCompletedSleep: null,
    lastDiaper: null,
    lastBottleWithAmount: null,
    lastPumpWithAmount: null,
    ...overrides,
  };
}
