import { useState } from 'react';

import { type Confirmation, useConfirmation } from '@/components/confirmation-context';

import type { StoreCheck } from './entitlement-service';
import { PURCHASE_PENDING_MESSAGE, STORE_FAILURE_MESSAGE, STORE_NAME } from './store-messages';
import { useEntitlementService } from './use-entitlement-service';

const CONFIRMATIONS: Record<StoreCheck, Confirmation> = {
  active: { message: 'Purchase restored. Insights is unlocked.' },
  pending: { kind: 'information', message: PURCHASE_PENDING_MESSAGE },
  none: {
    kind: 'information',
    message: `Nothing to restore. This ${STORE_NAME} account has no active subscription.`,
  },
  slow: { kind: 'information', message: STORE_FAILURE_MESSAGE },
  unreachable: { kind: 'information', message: STORE_FAILURE_MESSAGE },
};

/** Restores the subscription and reports the result in the confirmation bar. */
export function useRestorePurchases(): { isRestoring: boolean; restorePurchases: () => void } {
  const service = useEntitlementService();
  const { showConfirmation } = useConfirmation();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases(): Promise<void> {
    setIsRestoring(true);
    try {
      const result = await service.restore();
      if (result !== 'cancelled') {
        showConfirmation(CONFIRMATIONS[result]);
      }
    } catch (error) {
      console.warn(error);
      showConfirmation({
        kind: 'failure',
        message: 'Couldn’t save your purchase on this phone',
        actions: [
          { label: 'Try again', onPress: restorePurchases },
          { label: 'Dismiss', onPress: () => undefined },
        ],
      });
    }
    setIsRestoring(false);
  }

  return { isRestoring, restorePurchases };
}
