import type { SubscriptionProduct } from '@/domain/subscription';
import type { Ownership, PurchaseOutcome, StoreBilling } from '@/services/store-billing';

export const STORE_OUTCOMES = [
  'purchased',
  'cancelled',
  'refused',
  'pending',
  'subscribed',
  'restorable',
  'expired',
  'slow',
  'offline',
] as const;

/** Selects the behavior of the fake store. docs/insights.md describes each value. */
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

const PRODUCTS: SubscriptionProduct[] = [
  { plan: 'yearly', displayPrice: '$24.99', price: 24.99 },
  { plan: 'monthly', displayPrice: '$3.99', price: 3.99 },
];

export interface FakeStoreOptions {
  outcome?: StoreOutcome;
  isSubscribed?: boolean;
  onSubscriptionChange?: (isSubscribed: boolean) => void;
}

export interface FakeStoreBilling extends StoreBilling {
  setOutcome: (outcome: StoreOutcome) => void;
  /** Completes a purchase outside the app, as a parent's approval or a cash payment does. */
  deliverPurchase: () => void;
  hasUnfinishedTransaction: () => boolean;
  hasOpenedSubscriptionSettings: () => boolean;
}

export function createFakeStoreBilling(options: FakeStoreOptions = {}): FakeStoreBilling {
  const listeners = new Set<() => void>();
  let outcome: StoreOutcome = 'purchased';
  let ownership: Ownership = options.isSubscribed ? 'active' : 'none';
  let hasUnfinishedTransaction = false;
  let hasOpenedSubscriptionSettings = false;

  function setOwnership(nextOwnership: Ownership): void {
    ownership = nextOwnership;
    options.onSubscriptionChange?.(ownership === 'active');
  }

  function setOutcome(nextOutcome: StoreOutcome): void {
    outcome = nextOutcome;
    if (outcome === 'subscribed') {
      setOwnership('active');
    } else if (outcome === 'expired' || outcome === 'restorable') {
      setOwnership('none');
    }
  }

  function completePurchase(): void {
    setOwnership('active');
    hasUnfinishedTransaction = true;
  }

  /** Never settles while the store is slow, and rejects while it is offline. */
  async function connectToStore(): Promise<void> {
    if (outcome === 'slow') {
      await new Promise(() => undefined);
    }
    if (outcome === 'offline') {
      throw new Error('the fake store is offline');
    }
  }

  async function requestPurchase(): Promise<PurchaseOutcome> {
    switch (outcome) {
      case 'cancelled':
      case 'refused':
        return outcome;
      case 'slow':
      case 'offline':
        return 'unreachable';
      case 'pending':
        setOwnership('pending');
        return 'pending';
      default:
        completePurchase();
        return 'purchased';
    }
  }

  setOutcome(options.outcome ?? 'purchased');

  return {
    async fetchProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async queryOwnership() {
      // Like the real stores, the fake gives an empty answer and no error while it is offline.
      if (outcome === 'offline') {
        return 'none';
      }
      await connectToStore();
      return ownership;
    },
    requestPurchase,
    async syncPurchases() {
      await connectToStore();
      if (outcome === 'restorable') {
        setOwnership('active');
      }
      return outcome === 'cancelled' ? 'cancelled' : 'synced';
    },
    async finishTransactions() {
      if (hasUnfinishedTransaction) {
        await connectToStore();
        hasUnfinishedTransaction = false;
      }
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSubscriptionSettings() {
      await connectToStore();
      hasOpenedSubscriptionSettings = true;
    },
    setOutcome,
    deliverPurchase() {
      completePurchase();
      listeners.forEach((listener) => listener());
    },
    hasUnfinishedTransaction: () => hasUnfinishedTransaction,
    hasOpenedSubscriptionSettings: () => hasOpenedSubscriptionSettings,
  };
}
