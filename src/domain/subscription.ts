export const SUBSCRIPTION_PLANS = ['yearly', 'monthly'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

interface SubscriptionConfig {
  /** The ids of the auto-renewing products, the same in App Store Connect and Play Console. */
  productIds: Record<SubscriptionPlan, string>;
  /** While a URL is null, its link on the paywall shows the app's built-in text. */
  termsUrl: string | null;
  privacyUrl: string | null;
}

/** The values that the publisher supplies before a release. See docs/insights.md. */
export const SUBSCRIPTION_CONFIG: SubscriptionConfig = {
  productIds: { yearly: 'insights_yearly', monthly: 'insights_monthly' },
  termsUrl: null,
  privacyUrl: null,
};

export interface SubscriptionProduct {
  plan: SubscriptionPlan;
  /** The recurring price as the store formats it, such as "$24.99". */
  displayPrice: string;
  /** The same price as a number, or null when the store omits it. */
  price: number | null;
}

const MONTHS_PER_YEAR = 12;

/**
 * Returns the saving of the yearly plan over twelve monthly payments, rounded down to a whole
 * percent, or null when there is none or a price is missing from `products`.
 */
export function getYearlySavingPercent(products: readonly SubscriptionProduct[]): number | null {
  const monthlyPrice = products.find(({ plan }) => plan === 'monthly')?.price;
  const yearlyPrice = products.find(({ plan }) => plan === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) {
    return null;
  }
  const annualizedPrice = monthlyPrice * MONTHS_PER_YEAR;
  const savingPercent = Math.floor((100 * (annualizedPrice - yearlyPrice)) / annualizedPrice);
  return savingPercent > 0 ? savingPercent : null;
}
