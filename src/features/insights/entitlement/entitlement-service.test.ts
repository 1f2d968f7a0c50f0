import { createCommandRunner } from '@/commands/command-runner';
import type { Ownership } from '@/services/store-billing';
import { createFakeEntitlementService } from '@dev/fakes/fake-entitlement-service';
import { createFakeStoreBilling, type StoreOutcome } from '@dev/fakes/fake-store-billing';
import { createCommandContext } from '@test/command-context';
import { ACTIVE_ENTITLEMENT } from '@test/entitlement-data';
import { DEFAULT_NOW } from '@test/instants';

async function createService(outcome: StoreOutcome, { isCached = false } = {}) {
  const context = await createCommandContext(isCached ? { entitlement: ACTIVE_ENTITLEMENT } : {});
  const { database } = context;
  const store = createFakeStoreBilling({ outcome });
  const reportError = jest.fn();
  const runtime = { database, runCommand: createCommandRunner(context) };
  const service = createFakeEntitlementService(runtime, store, reportError);
  return { service, store, database, reportError };
}

/** Call inside `describe`, so that it runs before the database's hook, which needs real timers. */
function restoreRealTimersAfterEach(): void {
  afterEach(() => {
    jest.useRealTimers();
  });
}

describe('register', () => {
  it.each([
    ['purchased', 'purchased', 'ACTIVE'],
    ['cancelled', 'declined', 'INACTIVE'],
    ['refused', 'declined', 'INACTIVE'],
    ['pending', 'declined', 'INACTIVE'],
    ['offline', 'declined', 'INACTIVE'],
  ] as const)('with the outcome %s returns %s and is %s', async (outcome, result, status) => {
    const { service } = await createService(outcome);

    const registration = await service.register('insights_open');

    expect(registration).toEqual({ result });
    expect(await service.getStatus()).toBe(status);
  });

  it('skips the paywall for a cached entitlement without waiting for the store', async () => {
    const { service } = await createService('slow', { isCached: true });

    expect(await service.register('insights_open')).toEqual({ result: 'skipped' });
  });
});

describe('purchase', () => {
  restoreRealTimersAfterEach();

  it('stores only the flag and the time of the check', async () => {
    const { service, database } = await createService('purchased');

    await service.purchasePlan('monthly');

    expect(await database.entitlement.findAll()).toEqual([
      { id: 'entitlement', pro: true, checkedAt: DEFAULT_NOW, updatedAt: DEFAULT_NOW },
    ]);
  });

  it('finishes the transaction', async () => {
    const { service, store } = await createService('purchased');

    await service.purchasePlan('monthly');

    expect(store.hasUnfinishedTransaction()).toBe(false);
  });

  it('leaves the transaction unfinished when the entitlement cannot be cached', async () => {
    const { service, store, database } = await createService('purchased');
    jest.spyOn(database.entitlement, 'write').mockRejectedValueOnce(new Error('disk is full'));

    await expect(service.purchasePlan('monthly')).rejects.toThrow('disk is full');

    expect(store.hasUnfinishedTransaction()).toBe(true);
  });

  it('grants access and reports the error when finishing fails', async () => {
    const { service, store, reportError } = await createService('purchased');
    const error = new Error('service-error');
    jest.spyOn(store, 'finishTransactions').mockRejectedValueOnce(error);

    expect(await service.purchasePlan('monthly')).toBe('purchased');
    expect(reportError).toHaveBeenCalledWith(error);
  });

  it('has no timeout while the purchase sheet is open', async () => {
    const { service, store } = await createService('purchased');
    jest.useFakeTimers();
    jest.spyOn(store, 'requestPurchase').mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 60_000));
      return 'cancelled';
    });

    const outcome = service.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('cancelled');
  });
});

describe('refreshStatus', () => {
  restoreRealTimersAfterEach();

  it('caches a subscription that the store reports', async () => {
    const { service } = await createService('subscribed');

    await service.refreshStatus();

    expect(await service.getStatus()).toBe('ACTIVE');
  });

  it('stores nothing for a user who has never subscribed', async () => {
    const { service, database } = await createService('purchased');

    await service.refreshStatus();

    expect(await database.entitlement.findAll()).toEqual([]);
  });

  it('revokes an expired subscription', async () => {
    const { service } = await createService('expired', { isCached: true });

    await service.refreshStatus();

    expect(await service.getStatus()).toBe('INACTIVE');
  });

  it('keeps the cached entitlement when an offline store reports no purchase', async () => {
    const { service, database } = await createService('offline', { isCached: true });

    expect(await service.refreshStatus()).toBe('unreachable');
    expect(await database.entitlement.findAll()).toEqual([ACTIVE_ENTITLEMENT]);
  });

  it('is still waiting for a slow store after 4,999 ms', async () => {
    const { service } = await createService('slow');
    jest.useFakeTimers();
    const onSettled = jest.fn();

    void service.refreshStatus().then(onSettled);
    await jest.advanceTimersByTimeAsync(4999);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('times out after 5 s and keeps the cached entitlement', async () => {
    const { service } = await createService('slow', { isCached: true });
    jest.useFakeTimers();

    const check = service.refreshStatus();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await check).toBe('slow');
    expect(await service.getStatus()).toBe('ACTIVE');
  });

  it('finishes a transaction that an earlier launch left unfinished', async () => {
    const { service, store } = await createService('purchased');
    store.deliverPurchase();

    await service.refreshStatus();

    expect(store.hasUnfinishedTransaction()).toBe(false);
  });

  it('does not revoke a purchase that completes during the check', async () => {
    const { service, store } = await createService('purchased');
    jest.spyOn(store, 'queryOwnership').mockImplementationOnce(async (): Promise<Ownership> => {
      await service.purchasePlan('yearly');
      return 'none';
    });

    await service.refreshStatus();

    expect(await service.getStatus()).toBe('ACTIVE');
  });
});

describe('restore', () => {
  it.each([
    ['restorable', 'active', 'ACTIVE'],
    ['purchased', 'none', 'INACTIVE'],
    ['cancelled', 'cancelled', 'INACTIVE'],
    ['offline', 'unreachable', 'INACTIVE'],
  ] as const)('with the outcome %s returns %s and is %s', async (outcome, result, status) => {
    const { service } = await createService(outcome);

    expect(await service.restore()).toBe(result);
    expect(await service.getStatus()).toBe(status);
  });

  it('recovers a purchase after the database is erased', async () => {
    const { service, database } = await createService('purchased');
    await service.purchasePlan('yearly');
    await database.erase();

    await service.restore();

    expect(await service.getStatus()).toBe('ACTIVE');
  });
});
