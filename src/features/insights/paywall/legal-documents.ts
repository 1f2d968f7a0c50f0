import { SUBSCRIPTION_CONFIG } from '@/domain/subscription';

import { STORE_NAME } from '../entitlement/store-messages';

export interface LegalDocument {
  title: string;
  /** Opened instead of `paragraphs` when the publisher has supplied it. */
  url: string | null;
  paragraphs: readonly string[];
}

export const RENEWAL_TERMS = `Payment is charged to your ${STORE_NAME} account. The subscription renews automatically unless you cancel it in your ${STORE_NAME} settings at least 24 hours before the current period ends.`;

export const LEGAL_DOCUMENTS: readonly LegalDocument[] = [
  {
    title: 'Terms of use',
    url: SUBSCRIPTION_CONFIG.termsUrl,
    paragraphs: [
      'A subscription unlocks Insights for a month or a year at a time, at the price shown before you confirm.',
      RENEWAL_TERMS,
      'If you cancel, Insights stays open until the end of the period you paid for. Your entries remain yours, and every other part of the app stays free.',
      `The standard ${STORE_NAME} terms apply to the app and to your purchase, including refunds.`,
      'This app helps you keep track. It is not a medical device and does not replace your doctor or midwife.',
    ],
  },
  {
    title: 'Privacy policy',
    url: SUBSCRIPTION_CONFIG.privacyUrl,
    paragraphs: [
      'Everything you log is stored only on this phone, and your charts are worked out here too. It leaves the phone only when you share or export it.',
      'There is no account, no advertising and no analytics.',
      `Your ${STORE_NAME} account handles the payment, so the app never sees your name or payment details. It keeps only whether you are subscribed and when it last checked.`,
      '“Delete all data” in Settings erases everything that the app has stored. It does not cancel a subscription.',
    ],
  },
];
