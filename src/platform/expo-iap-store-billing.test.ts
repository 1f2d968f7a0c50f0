import { SUBSCRIPTION_CONFIG } from '@/domain/subscription';
import { createFakeClock } from '@test/fake-clock';
import {
  createAndroidPurchase,
  createFakeExpoIap,
  createIapError,
  createIosPurchase,
  createIosSubscription,
} from '@test/fake-expo-iap';

import { createExpoIapStoreBilling } from './expo-iap-store-billing';

const NOW = 1000;
const SKU = SUBSCRIPTION_CONFIG.productIds.yearly;

function createStore(platform: 'ios' | 'android') {
  const fake = createFakeExpoIap(platform);
  return { ...fake, store: createExpoIapStoreBilling(fake.iap, platform, createFakeClock(NOW)) };
}

async function createStoreWithProducts(platform: 'ios' | 'android') {
  const fixture = createStore(platform);
  await fixture.store.fetchProducts();
  return fixture;
}

describe('connection', () => {
  it('receives a purchase that the store delivers while it connects', async () => {
    const { store, iap, emitPurchase } = createStore('android');
    const listener = jest.fn();
    store.subscribeToPurchases(listener);
    iap.initConnection.mockImplementationOnce(async () => {
      emitPurchase(createAndroidPurchase());
      return true;
    });

    await store.queryOwnership();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('connects again after a failure', async () => {
    const { store, iap } = createStore('ios');
    iap.initConnection.mockResolvedValueOnce(false);

    await expect(store.queryOwnership()).rejects.toThrow('initConnection returned false');
    await expect(store.queryOwnership()).resolves.toBe('none');
  });
});

describe('fetchProducts', () => {
  it.each(['ios', 'android'] as const)('returns the recurring price on %s', async (platform) => {
    const products = await createStore(platform).store.fetchProducts();

    expect(products).toMatchObject([{ plan: 'yearly', displayPrice: '$24.99', price: 24.99 }]);
  });

  it('rejects when the store returns no product', async () => {
    const { store, iap } = createStore('ios');
    iap.fetchProducts.mockResolvedValue([]);

    await expect(store.fetchProducts()).rejects.toThrow('the store returned no product');
  });
});

describe('queryOwnership', () => {
  it.each([
    { isActive: true, gracePeriodExpirationDate: null, expected: 'active' },
    { isActive: false, gracePeriodExpirationDate: NOW + 1, expected: 'active' },
    { isActive: false, gracePeriodExpirationDate: NOW, expected: 'none' },
    { isActive: false, gracePeriodExpirationDate: null, expected: 'none' },
  ])('on iOS maps %j', async ({ isActive, gracePeriodExpirationDate, expected }) => {
    const { store, iap } = createStore('ios');
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate };
    iap.getActiveSubscriptions.mockResolvedValue([
      createIosSubscription({ isActive, renewalInfoIOS }),
    ]);

    expect(await store.queryOwnership()).toBe(expected);
  });

  it.each([
    [{ purchaseState: 'purchased' }, 'active'],
    [{ purchaseState: 'pending' }, 'pending'],
    [{ productId: 'other_product' }, 'none'],
  ] as const)('on Android maps %j to %s', async (fields, expected) => {
    const { store, iap } = createStore('android');
    iap.getAvailablePurchases.mockResolvedValue([createAndroidPurchase(fields)]);

    expect(await store.queryOwnership()).toBe(expected);
  });
});

describe('requestPurchase', () => {
  it("sends the base plan's offer token to Google Play", async () => {
    const { store, iap } = await createStoreWithProducts('android');
    iap.requestPurchase.mockRejectedValue(createIapError('user-cancelled'));

    await store.requestPurchase('yearly');

    const subscriptionOffers = [{ sku: SKU, offerToken: 'base-plan-token' }];
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: SKU }, google: { skus: [SKU], subscriptionOffers } },
    });
  });

  it.each(['purchased', 'pending'] as const)(
    'on Android waits for the %s event after the request resolves',
    async (purchaseState) => {
      const { store, emitPurchase } = await createStoreWithProducts('android');
      setImmediate(() => emitPurchase(createAndroidPurchase({ purchaseState })));

      expect(await store.requestPurchase('yearly')).toBe(purchaseState);
    },
  );

  it('on Android ends with an error event alone', async () => {
    const { store, emitError } = await createStoreWithProducts('android');
    setImmediate(() => emitError(createIapError('user-cancelled')));

    expect(await store.requestPurchase('yearly')).toBe('cancelled');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'unreachable'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ] as const)('maps %s, sent as an event and a rejection, to %s', async (code, expected) => {
    const { store, iap, emitError } = await createStoreWithProducts('ios');
    iap.requestPurchase.mockImplementation(async () => {
      emitError(createIapError(code));
      throw createIapError(code);
    });

    expect(await store.requestPurchase('yearly')).toBe(expected);
  });

  it('treats a subscription that is already owned as purchased', async () => {
    const { store, iap } = await createStoreWithProducts('android');
    iap.requestPurchase.mockRejectedValue(createIapError('already-owned'));
    iap.getAvailablePurchases.mockResolvedValue([createAndroidPurchase()]);

    expect(await store.requestPurchase('yearly')).toBe('purchased');
  });

  it('on iOS confirms by a query when the request resolves without an event', async () => {
    const { store, iap } = await createStoreWithProducts('ios');
    iap.getActiveSubscriptions.mockResolvedValue([createIosSubscription({ isActive: true })]);

    expect(await store.requestPurchase('yearly')).toBe('purchased');
  });

  it('on iOS does not accept a redelivered expired transaction as the purchase', async () => {
    const { store, iap, emitPurchase } = await createStoreWithProducts('ios');
    const expiredPurchase = createIosPurchase({ expirationDateIOS: NOW - 1 });
    iap.requestPurchase.mockImplementation(async () => {
      emitPurchase(expiredPurchase);
      return expiredPurchase;
    });

    expect(await store.requestPurchase('yearly')).toBe('refused');
  });
});

describe('finishTransactions', () => {
  it('acknowledges only the paid and unacknowledged Android purchases', async () => {
    const { store, iap } = createStore('android');
    const purchase = createAndroidPurchase({ id: 'unacknowledged' });
    iap.getAvailablePurchases.mockResolvedValue([
      purchase,
      createAndroidPurchase({ id: 'acknowledged', isAcknowledgedAndroid: true }),
      createAndroidPurchase({ id: 'pending', purchaseState: 'pending' }),
    ]);

    await store.finishTransactions();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  it('finishes an iOS transaction once when both an event and the query report it', async () => {
    const { store, iap, emitPurchase } = await createStoreWithProducts('ios');
    emitPurchase(createIosPurchase());
    iap.getPendingTransactionsIOS.mockResolvedValue([createIosPurchase()]);

    await store.finishTransactions();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });
});

describe('syncPurchases', () => {
  it('reports a cancelled sign-in', async () => {
    const { store, iap } = createStore('ios');
    iap.restorePurchases.mockRejectedValue(createIapError('user-cancelled'));

    expect(await store.syncPurchases()).toBe('cancelled');
  });

  it('rejects on any other error', async () => {
    const { store, iap } = createStore('ios');
    iap.restorePurchases.mockRejectedValue(createIapError('sync-error'));

    await expect(store.syncPurchases()).rejects.toThrow('sync-error');
  });
});

describe('openSubscriptionSettings', () => {
  it('links to the owned product on Google Play', async () => {
    const { store, iap } = createStore('android');
    iap.getAvailablePurchases.mockResolvedValue([
      createAndroidPurchase({ packageNameAndroid: 'com.example.app' }),
    ]);

    await store.openSubscriptionSettings();

    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
      skuAndroid: SKU,
      packageNameAndroid: 'com.example.app',
    });
  });
});
