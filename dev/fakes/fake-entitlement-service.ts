import {
  createEntitlementService,
  type EntitlementDependencies,
  type EntitlementService,
} from '@/features/insights/entitlement/entitlement-service';

import type { FakeStoreBilling } from './fake-store-billing';

/**
 * Returns the app's own EntitlementService over the fake store, without a screen: its paywall buys
 * the yearly plan at once, so the outcome of `storeBilling` decides the result of `register`.
 */
export function createFakeEntitlementService(
  runtime: EntitlementDependencies['runtime'],
  storeBilling: FakeStoreBilling,
  reportError: EntitlementDependencies['reportError'],
): EntitlementService {
  const service: EntitlementService = createEntitlementService({
    runtime,
    storeBilling,
    reportError,
    async presentPaywall() {
      return (await service.purchasePlan('yearly')) === 'purchased' ? 'purchased' : 'declined';
    },
  });
  return service;
}
