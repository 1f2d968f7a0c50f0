import { type Entitlement, ENTITLEMENT_ID } from '@/domain/entitlement';

/** The cached entitlement of a subscriber. With it, `renderApp`'s fake store is subscribed too. */
export const ACTIVE_ENTITLEMENT: Entitlement = {
  id: ENTITLEMENT_ID,
  pro: true,
  checkedAt: 1000,
  updatedAt: 1000,
};
