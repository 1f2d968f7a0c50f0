import type * as ExpoIap from 'expo-iap';

import { SUBSCRIPTION_CONFIG, type SubscriptionPlan } from '@/domain/subscription';
import type { Clock } from '@/services/clock';
import type { Ownership, PurchaseOutcome, StoreBilling } from '@/services/store-billing';

import {
  getOutcomeOfError,
  isActiveOrInGracePeriod,
  isExpired,
  isUnacknowledged,
  PRODUCT_IDS,
  type PurchasableProduct,
  type ReportedOutcome,
  toPurchasableProduct,
} from './expo-iap-mapping';

export type ExpoIapLibrary = Pick<
  typeof ExpoIap,
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getActiveSubscriptions'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

interface ActiveRequest {
  productId: string;
  reportOutcome: (outcome: ReportedOutcome) => void;
}

const OUTCOMES_BY_OWNERSHIP: Record<Ownership, PurchaseOutcome> = {
  active: 'purchased',
  pending: 'pending',
  none: 'refused',
};

/** `platform` is React Native's `Platform.OS`. */
export function createExpoIapStoreBilling(
  iap: ExpoIapLibrary,
  platform: string,
  clock: Pick<Clock, 'getNow'>,
): StoreBilling {
  const isIos = platform === 'ios';
  const purchaseListeners = new Set<() => void>();
  const unfinishedPurchasesById = new Map<string, ExpoIap.Purchase>();
  let products: PurchasableProduct[] = [];
  let activeRequest: ActiveRequest | null = null;
  let hasEventListeners = false;

  function handlePurchaseUpdate(purchase: ExpoIap.Purchase): void {
    if (!PRODUCT_IDS.includes(purchase.productId)) {
      return;
    }
    if (isUnacknowledged(purchase)) {
      unfinishedPurchasesById.set(purchase.id, purchase);
    }
    if (activeRequest?.productId === purchase.productId && !isExpired(purchase, clock.getNow())) {
      const { purchaseState } = purchase;
      activeRequest.reportOutcome(purchaseState === 'unknown' ? 'unconfirmed' : purchaseState);
      return;
    }
    purchaseListeners.forEach((listener) => listener());
  }

  /** Runs before every call, because Google Play can drop the connection at any time. */
  async function connectToStore(): Promise<void> {
    // initConnection delivers the events that the store has queued, so the listeners come first.
    if (!hasEventListeners) {
      iap.purchaseUpdatedListener(handlePurchaseUpdate);
      iap.purchaseErrorListener((error) => activeRequest?.reportOutcome(getOutcomeOfError(error)));
      hasEventListeners = true;
    }
    if (!(await iap.initConnection())) {
      throw new Error('initConnection returned false');
    }
  }

  async function fetchProducts(): Promise<PurchasableProduct[]> {
    await connectToStore();
    const storeProducts = (await iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? [];
    const fetchedProducts = storeProducts.flatMap((product) => toPurchasableProduct(product) ?? []);
    if (fetchedProducts.length === 0) {
      throw new Error(`the store returned no product for the ids ${PRODUCT_IDS.join(', ')}`);
    }
    products = fetchedProducts;
    return products;
  }

  async function queryAndroidPurchases(): Promise<ExpoIap.Purchase[]> {
    const purchases = await iap.getAvailablePurchases();
    return purchases.filter(({ productId }) => PRODUCT_IDS.includes(productId));
  }

  async function queryOwnership(): Promise<Ownership> {
    await connectToStore();
    if (isIos) {
      const subscriptions = await iap.getActiveSubscriptions(PRODUCT_IDS);
      const now = clock.getNow();
      return subscriptions.some((item) => isActiveOrInGracePeriod(item, now)) ? 'active' : 'none';
    }
    const states = (await queryAndroidPurchases()).map(({ purchaseState }) => purchaseState);
    if (states.includes('purchased')) {
      return 'active';
    }
    return states.includes('pending') ? 'pending' : 'none';
  }

  function presentPurchaseSheet({ plan, offerToken }: PurchasableProduct) {
    const sku = SUBSCRIPTION_CONFIG.productIds[plan];
    const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
    const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
    // A failure arrives both as an event and as a rejection; the first report settles the promise.
    return new Promise<ReportedOutcome>((reportOutcome) => {
      activeRequest = { productId: sku, reportOutcome };
      iap.requestPurchase({ type: 'subs', request }).then(
        () => {
          // On iOS the sheet has closed by now, and expo-iap suppresses the event of a transaction
          // that it has delivered before. On Android the outcome always arrives as an event.
          if (isIos) {
            reportOutcome('unconfirmed');
          }
        },
        (error: unknown) => reportOutcome(getOutcomeOfError(error)),
      );
    });
  }

  async function requestPurchase(plan: SubscriptionPlan): Promise<PurchaseOutcome> {
    await connectToStore();
    const product = products.find((candidate) => candidate.plan === plan);
    if (!product) {
      throw new Error(`plan must be one that fetchProducts returned, received ${plan}`);
    }
    const outcome = await presentPurchaseSheet(product);
    activeRequest = null;
    return outcome === 'unconfirmed' ? OUTCOMES_BY_OWNERSHIP[await queryOwnership()] : outcome;
  }

  async function syncPurchases(): Promise<'synced' | 'cancelled'> {
    await connectToStore();
    try {
      await iap.restorePurchases();
      return 'synced';
    } catch (error) {
      if (getOutcomeOfError(error) === 'cancelled') {
        return 'cancelled';
      }
      throw error;
    }
  }

  async function finishTransactions(): Promise<void> {
    await connectToStore();
    const purchases = isIos ? await iap.getPendingTransactionsIOS() : await queryAndroidPurchases();
    for (const purchase of purchases.filter(isUnacknowledged)) {
      unfinishedPurchasesById.set(purchase.id, purchase);
    }
    for (const purchase of unfinishedPurchasesById.values()) {
      // After a failure, the next call's query returns the purchase again.
      unfinishedPurchasesById.delete(purchase.id);
      await iap.finishTransaction({ purchase, isConsumable: false });
    }
  }

  async function openSubscriptionSettings(): Promise<void> {
    await connectToStore();
    const [purchase] = isIos ? [] : await queryAndroidPurchases();
    await iap.deepLinkToSubscriptions({
      skuAndroid: purchase?.productId,
      packageNameAndroid:
        purchase && 'packageNameAndroid' in purchase ? purchase.packageNameAndroid : null,
    });
  }

  return {
    fetchProducts,
    queryOwnership,
    requestPurchase,
    syncPurchases,
    finishTransactions,
    subscribeToPurchases(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
    openSubscriptionSettings,
  };
}
