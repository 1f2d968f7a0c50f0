import type { SubscriptionPlan, SubscriptionProduct } from '@/domain/subscription';

/** `active` includes the billing grace period. `pending` awaits a payment or an approval. */
export type Ownership = 'active' | 'pending' | 'none';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unreachable';

/** The platform store. No method has a timeout. */
export interface StoreBilling {
  /** Needs the network. Rejects when the store returns no product. */
  fetchProducts: () => Promise<SubscriptionProduct[]>;
  /** Offline, this can resolve to `none` for a subscriber. */
  queryOwnership: () => Promise<Ownership>;
  /** Presents the store's purchase sheet and resolves when the store has reported its outcome. */
  requestPurchase: (plan: SubscriptionPlan) => Promise<PurchaseOutcome>;
  /** Reloads the account's purchases, which can prompt for a sign-in. Query ownership afterwards. */
  syncPurchases: () => Promise<'synced' | 'cancelled'>;
  /** Acknowledges every paid purchase. Google Play refunds one left unacknowledged for 3 days. */
  finishTransactions: () => Promise<void>;
  /**
   * Calls `listener` for each purchase that arrives outside `requestPurchase`, such as a renewal
   * or a late approval, and returns the function that unsubscribes it.
   */
  subscribeToPurchases: (listener: () => void) => () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings: () => Promise<void>;
}
