import { useCallback, useEffect } from 'react';

import { useOnForeground } from '@/components/use-on-foreground';
import { useServices } from '@/state/app-context';

import { useEntitlementService } from './entitlement/use-entitlement-service';

/**
 * Checks the store at launch, on each return to the foreground and when a purchase arrives. The
 * stores send no event for an expiry or a refund, and each check finishes leftover transactions.
 */
export function EntitlementSync(): null {
  const { storeBilling } = useServices();
  const service = useEntitlementService();
  const refreshStatus = useCallback(() => {
    service.refreshStatus().catch(console.warn);
  }, [service]);

  useEffect(() => {
    const unsubscribe = storeBilling.subscribeToPurchases(refreshStatus);
    refreshStatus();
    return unsubscribe;
  }, [refreshStatus, storeBilling]);
  useOnForeground(refreshStatus);

  return null;
}
