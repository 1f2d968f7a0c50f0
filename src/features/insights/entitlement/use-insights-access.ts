import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { returnToHome } from '@/components/navigation';

import type { PaywallResult, StoreCheck } from './entitlement-service';
import { useCachedEntitlement } from './use-cached-entitlement';
import { useEntitlementService } from './use-entitlement-service';

type ClosePaywall = (result: PaywallResult) => void;

type InsightsAccess =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'entitled'; isStoreSlow: boolean; checkStore: () => void }
  | { status: 'paywall'; hasExpired: boolean; isPurchasePending: boolean; close: ClosePaywall };

/** Decides from the cached entitlement at once, and checks the store whenever Insights is opened. */
export function useInsightsAccess(): InsightsAccess {
  const entitlement = useCachedEntitlement();
  const [paywall, setPaywall] = useState<{ close: ClosePaywall } | null>(null);
  const [storeCheck, setStoreCheck] = useState<StoreCheck | null>(null);
  const presentPaywall = useCallback(
    () => new Promise<PaywallResult>((close) => setPaywall({ close })),
    [],
  );
  const service = useEntitlementService(presentPaywall);
  const isEntitled = entitlement.status === 'ready' ? entitlement.data?.pro === true : null;

  const checkStore = useCallback(() => {
    setStoreCheck(null);
    service.refreshStatus().then(setStoreCheck, console.warn);
  }, [service]);
  useFocusEffect(checkStore);

  // This runs again when a subscription ends while Insights is open.
  useFocusEffect(
    useCallback(() => {
      if (isEntitled === null) {
        return;
      }
      service.register('insights_open').then(({ result }) => {
        if (result === 'declined') {
          returnToHome();
        }
      }, console.warn);
    }, [isEntitled, service]),
  );

  if (entitlement.status !== 'ready') {
    return entitlement;
  }
  if (isEntitled) {
    return { status: 'entitled', isStoreSlow: storeCheck === 'slow', checkStore };
  }
  if (!paywall) {
    return { status: 'loading' };
  }
  return {
    status: 'paywall',
    hasExpired: entitlement.data !== null,
    isPurchasePending: storeCheck === 'pending',
    close: paywall.close,
  };
}
