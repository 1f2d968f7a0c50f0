import type {
  ActiveSubscription,
  ErrorCode,
  ExpoPurchaseError,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

import { SUBSCRIPTION_CONFIG } from '@/domain/subscription';
import type { ExpoIapLibrary } from '@/platform/expo-iap-store-billing';

const PRODUCT_ID = SUBSCRIPTION_CONFIG.productIds.yearly;
const PRODUCT_FIELDS = { id: PRODUCT_ID, title: 'Insights', description: '', currency: 'USD' };
const PURCHASE_FIELDS = {
  id: 'transaction-1',
  productId: PRODUCT_ID,
  purchaseState: 'purchased',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
} as const;

const IOS_PRODUCT: ProductSubscriptionIOS = {
  ...PRODUCT_FIELDS,
  platform: 'ios',
  type: 'subs',
  typeIOS: 'auto-renewable-subscription',
  displayPrice: '$24.99',
  price: 24.99,
  displayNameIOS: 'Insights',
  introductoryPricePaymentModeIOS: 'empty',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
};

function createAndroidOffer(offerTokenAndroid: string, prices: number[]): SubscriptionOffer {
  const pricingPhaseList = prices.map((price) => ({
    formattedPrice: `$${price}`,
    priceAmountMicros: String(Math.round(price * 1_000_000)),
    priceCurrencyCode: 'USD',
    billingCycleCount: 0,
    billingPeriod: 'P1Y',
    recurrenceMode: 1,
  }));
  const offer = { id: offerTokenAndroid, type: 'promotional', displayPrice: '', price: 0 } as const;
  return { ...offer, offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

/** Lists a free trial before its base plan. */
const ANDROID_PRODUCT: ProductSubscriptionAndroid = {
  ...PRODUCT_FIELDS,
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  nameAndroid: 'Insights',
  subscriptionOffers: [
    createAndroidOffer('trial-token', [0, 24.99]),
    createAndroidOffer('base-plan-token', [24.99]),
  ],
};

export function createAndroidPurchase(overrides: Partial<PurchaseAndroid> = {}): PurchaseAndroid {
  return { ...PURCHASE_FIELDS, store: 'google', isAcknowledgedAndroid: false, ...overrides };
}

export function createIosPurchase(overrides: Partial<PurchaseIOS> = {}): PurchaseIOS {
  return { ...PURCHASE_FIELDS, store: 'apple', transactionId: PURCHASE_FIELDS.id, ...overrides };
}

export function createIosSubscription(overrides: Partial<ActiveSubscription>): ActiveSubscription {
  const fields = { productId: PRODUCT_ID, transactionId: PURCHASE_FIELDS.id, transactionDate: 0 };
  return { ...fields, isActive: true, ...overrides };
}

export function createIapError(code: `${ErrorCode}`): ExpoPurchaseError {
  return Object.assign(new Error(code), { code: code as ErrorCode });
}

/** Returns expo-iap's functions for an account without purchases, and emitters for its events. */
export function createFakeExpoIap(platform: 'ios' | 'android') {
  const purchaseListeners: ((purchase: Purchase) => void)[] = [];
  const errorListeners: ((error: ExpoPurchaseError) => void)[] = [];
  const library: ExpoIapLibrary = {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [platform === 'ios' ? IOS_PRODUCT : ANDROID_PRODUCT]),
    getActiveSubscriptions: jest.fn(async () => []),
    getAvailablePurchases: jest.fn(async () => []),
    getPendingTransactionsIOS: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => []),
    restorePurchases: jest.fn(async () => undefined),
    finishTransaction: jest.fn(async () => undefined),
    deepLinkToSubscriptions: jest.fn(async () => undefined),
    purchaseUpdatedListener(listener) {
      purchaseListeners.push(listener);
      return { remove: jest.fn() };
    },
    purchaseErrorListener(listener) {
      errorListeners.push(listener);
      return { remove: jest.fn() };
    },
  };
  return {
    iap: jest.mocked(library),
    emitPurchase: (purchase: Purchase) => purchaseListeners.forEach((listen) => listen(purchase)),
    emitError: (error: ExpoPurchaseError) => errorListeners.forEach((listen) => listen(error)),
  };
}
