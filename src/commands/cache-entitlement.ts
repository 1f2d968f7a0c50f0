import { ENTITLEMENT_ID } from '@/domain/entitlement';

import type { CommandContext } from './command-runner';

/** Stores the store's latest answer, which decides access to Insights until the next one. */
export async function cacheEntitlement(
  { database, clock }: CommandContext,
  pro: boolean,
): Promise<void> {
  const now = clock.getNow();
  await database.entitlement.write([{ id: ENTITLEMENT_ID, pro, checkedAt: now, updatedAt: now }]);
}
