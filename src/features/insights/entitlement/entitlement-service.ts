import { cacheEntitlement } from '@/commands/cache-entitlement';
import { MS_PER_SECOND } from '@/domain/duration';
import { ENTITLEMENT_ID } from '@/domain/entitlement';
import type { SubscriptionPlan, SubscriptionProduct } from '@/domain/subscription';
import type { Ownership, PurchaseOutcome, StoreBilling } from '@/services/store-billing';
import type { AppRuntime } from '@/state/app-runtime';

import { TimeoutError, withTimeout } from './with-timeout';

/** Applies to checks, never to the store's purchase sheet or sign-in prompt. */
const STORE_TIMEOUT_MS = 5 * MS_PER_SECOND;

export type Placement = 'insights_open';
export type EntitlementStatus = 'ACTIVE' | 'INACTIVE';
export type PaywallResult = 'purchased' | 'declined';
export type StoreFailure = 'slow' | 'unreachable';
export type StoreCheck = Ownership | StoreFailure;

/** A store failure is a result. A method rejects only when the database fails. */
export interface EntitlementService {
  /** Presents the paywall unless the user is entitled, and resolves when it closes. */
  register: (placement: Placement) => Promise<{ result: PaywallResult | 'skipped' }>;
  /** Returns the cached status, without waiting for the store. */
  getStatus: () => Promise<EntitlementStatus>;
  /** Asks the store and updates the cached status. A store failure leaves it unchanged. */
  refreshStatus: () => Promise<StoreCheck>;
  restore: () => Promise<StoreCheck | 'cancelled'>;
  fetchProducts: () => Promise<SubscriptionProduct[] | StoreFailure>;
  purchasePlan: (plan: SubscriptionPlan) => Promise<PurchaseOutcome>;
}

export interface EntitlementDependencies {
  storeBilling: StoreBilling;
  runtime: Pick<AppRuntime, 'database' | 'runCommand'>;
  presentPaywall: (placement: Placement) => Promise<PaywallResult>;
  reportError: (error: unknown) => void;
}

/** The service keeps its only state in the database, so any number of instances agree. */
export function createEntitlementService({
  storeBilling,
  runtime,
  presentPaywall,
  reportError,
}: EntitlementDependencies): EntitlementService {
  function handleStoreError(error: unknown): StoreFailure {
    reportError(error);
    return error instanceof TimeoutError ? 'slow' : 'unreachable';
  }

  function fetchProducts(): Promise<SubscriptionProduct[] | StoreFailure> {
    return withTimeout(storeBilling.fetchProducts(), STORE_TIMEOUT_MS).catch(handleStoreError);
  }

  /** A transaction that fails to finish stays with the store, and the next check retries it. */
  function finishTransactions(): Promise<void> {
    return withTimeout(storeBilling.finishTransactions(), STORE_TIMEOUT_MS).catch(reportError);
  }

  async function getStatus(): Promise<EntitlementStatus> {
    const entitlement = await runtime.database.entitlement.findById(ENTITLEMENT_ID);
    return entitlement?.pro ? 'ACTIVE' : 'INACTIVE';
  }

  async function queryOwnership(cachedStatus: EntitlementStatus): Promise<Ownership> {
    const ownership = await storeBilling.queryOwnership();
    if (ownership !== 'active' && cachedStatus === 'ACTIVE') {
      // An offline store also answers "none". This call rejects unless the store is reachable.
      await storeBilling.fetchProducts();
    }
    return ownership;
  }

  async function refreshStatus(): Promise<StoreCheck> {
    // Read first: a check that began before a purchase must not revoke that purchase.
    const cachedStatus = await getStatus();
    const check = await withTimeout(queryOwnership(cachedStatus), STORE_TIMEOUT_MS).catch(
      handleStoreError,
    );
    if (check === 'slow' || check === 'unreachable') {
      return check;
    }
    if (check === 'active' || cachedStatus === 'ACTIVE') {
      await runtime.runCommand((context) => cacheEntitlement(context, check === 'active'));
    }
    await finishTransactions();
    return check;
  }

  async function restore(): Promise<StoreCheck | 'cancelled'> {
    // Without this check, an offline store would report that there is nothing to restore.
    const products = await fetchProducts();
    if (!Array.isArray(products)) {
      return products;
    }
    const syncResult = await storeBilling.syncPurchases().catch(handleStoreError);
    return syncResult === 'synced' ? refreshStatus() : syncResult;
  }

  async function purchasePlan(plan: SubscriptionPlan): Promise<PurchaseOutcome> {
    const outcome = await storeBilling.requestPurchase(plan).catch((error: unknown) => {
      reportError(error);
      return 'unreachable' as const;
    });
    if (outcome === 'purchased') {
      await runtime.runCommand((context) => cacheEntitlement(context, true));
      await finishTransactions();
    }
    return outcome;
  }

  async function register(placement: Placement) {
    const isEntitled = (await getStatus()) === 'ACTIVE';
    return { result: isEntitled ? ('skipped' as const) : await presentPaywall(placement) };
  }

  return { register, getStatus, refreshStatus, restore, fetchProducts, purchasePlan };
}
