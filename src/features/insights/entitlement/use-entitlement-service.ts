import { useMemo } from 'react';

import { useRuntime, useServices } from '@/state/app-context';

import {
  createEntitlementService,
  type EntitlementDependencies,
  type EntitlementService,
  type Placement,
} from './entitlement-service';

function rejectPaywall(placement: Placement): Promise<never> {
  return Promise.reject(new Error(`placement ${placement} needs a presentPaywall argument`));
}

/** Only a caller of `register` needs to pass `presentPaywall`, which must be memoized. */
export function useEntitlementService(
  presentPaywall: EntitlementDependencies['presentPaywall'] = rejectPaywall,
): EntitlementService {
  const { storeBilling } = useServices();
  const runtime = useRuntime();
  return useMemo(
    () =>
      createEntitlementService({
        storeBilling,
        runtime,
        presentPaywall,
        reportError: console.warn,
      }),
    [presentPaywall, runtime, storeBilling],
  );
}
