import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useConfirmation } from '@/components/confirmation-context';
import { playHaptic } from '@/components/haptics';
import type { SubscriptionPlan } from '@/domain/subscription';
import type { PurchaseOutcome } from '@/services/store-billing';

import type { PaywallResult } from '../entitlement/entitlement-service';
import { STORE_FAILURE_MESSAGE } from '../entitlement/store-messages';
import { useEntitlementService } from '../entitlement/use-entitlement-service';

/** `unsaved` means that the store took the payment and the database write failed. */
export type PurchaseStatus = 'idle' | 'purchasing' | 'unsaved' | PurchaseOutcome;

interface Purchase {
  status: PurchaseStatus;
  purchasePlan: (plan: SubscriptionPlan) => void;
}

/** Runs the purchase flow. A purchase, a cancellation and a refusal each call `onClose`. */
export function usePurchase(onClose: (result: PaywallResult) => void): Purchase {
  const service = useEntitlementService();
  const { showConfirmation } = useConfirmation();
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  // The App Store sends no event when an approval is denied, so the next visit offers the plans again.
  useFocusEffect(
    useCallback(() => setStatus((current) => (current === 'pending' ? 'idle' : current)), []),
  );

  function handleOutcome(outcome: PurchaseOutcome): void {
    setStatus(outcome);
    switch (outcome) {
      case 'purchased':
        playHaptic('success');
        showConfirmation({ message: 'Insights is unlocked. Thank you!' });
        onClose('purchased');
        break;
      case 'refused':
        showConfirmation({ kind: 'information', message: 'The purchase didn’t go through.' });
        onClose('declined');
        break;
      case 'cancelled':
        onClose('declined');
        break;
      case 'unreachable':
        showConfirmation({ kind: 'information', message: STORE_FAILURE_MESSAGE });
        break;
      case 'pending':
        break;
    }
  }

  function purchasePlan(plan: SubscriptionPlan): void {
    setStatus('purchasing');
    service.purchasePlan(plan).then(handleOutcome, (error: unknown) => {
      console.warn(error);
      setStatus('unsaved');
    });
  }

  return { status, purchasePlan };
}
