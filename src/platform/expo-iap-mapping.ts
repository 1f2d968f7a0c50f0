import type {
  ActiveSubscription,
  ErrorCode,
  Product,
  ProductSubscription,
  Purchase,
} from 'expo-iap';

import {
  SUBSCRIPTION_CONFIG,
  SUBSCRIPTION_PLANS,
  type SubscriptionProduct,
} from '@/domain/subscription';
import type { PurchaseOutcome } from '@/services/store-billing';

export const PRODUCT_IDS = Object.values(SUBSCRIPTION_CONFIG.productIds);

const MICROS_PER_CURRENCY_UNIT = 1_000_000;

export interface PurchasableProduct extends SubscriptionProduct {
  /** Google Play requires it in a purchase request. Null on iOS. */
  offerToken: string | null;
}

/** Returns null when `product` is not one of the app's plans or has no purchasable base plan. */
export function toPurchasableProduct(
  product: Product | ProductSubscription,
): PurchasableProduct | null {
  const plan = SUBSCRIPTION_PLANS.find((id) => SUBSCRIPTION_CONFIG.productIds[id] === product.id);
  if (!plan || product.type !== 'subs') {
    return null;
  }
  if (product.platform === 'ios') {
    const { displayPrice, price = null } = product;
    return { plan, displayPrice, price, offerToken: null };
  }
  // A trial or a discount adds a pricing phase. Only the base plan has exactly one, and its price
  // is the one that the paywall's renewal terms describe.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) {
    return null;
  }
  return {
    plan,
    displayPrice: phase.formattedPrice,
    price: Number(phase.priceAmountMicros) / MICROS_PER_CURRENCY_UNIT,
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** expo-iap reports an iOS subscription in its billing grace period as inactive. */
export function isActiveOrInGracePeriod(subscription: ActiveSubscription, now: number): boolean {
  const gracePeriodEndAt = subscription.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
  return subscription.isActive || gracePeriodEndAt > now;
}

/** StoreKit delivers unfinished transactions again, including those of periods that have ended. */
export function isExpired(purchase: Purchase, now: number): boolean {
  const expiresAt = 'expirationDateIOS' in purchase ? purchase.expirationDateIOS : null;
  return typeof expiresAt === 'number' && expiresAt <= now;
}

export function isUnacknowledged(purchase: Purchase): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState === 'purchased' && !isAcknowledged;
}

/** `unconfirmed` means that only an ownership query can tell whether the user is subscribed. */
export type ReportedOutcome = PurchaseOutcome | 'unconfirmed';

const OUTCOMES_BY_ERROR_CODE = new Map<`${ErrorCode}`, ReportedOutcome>([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['pending', 'pending'],
  ['already-owned', 'unconfirmed'],
  ['duplicate-purchase', 'unconfirmed'],
  ['network-error', 'unreachable'],
  ['service-disconnected', 'unreachable'],
  ['service-timeout', 'unreachable'],
]);

/** Maps an error event or a rejection of expo-iap. An unknown error is a refusal. */
export function getOutcomeOfError(error: unknown): ReportedOutcome {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return OUTCOMES_BY_ERROR_CODE.get(code as ErrorCode) ?? 'refused';
}
