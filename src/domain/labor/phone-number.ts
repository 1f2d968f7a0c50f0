import { validateLength, type ValidationIssue } from '../validation';

export const MAXIMUM_PHONE_NUMBER_LENGTH = 40;
const MINIMUM_DIGIT_COUNT = 3;
const FIELD = 'careProviderPhoneNumber';

/**
 * Returns `text` as it is stored and shown, or null when it is blank. A number pasted from Contacts
 * or a web page has invisible direction marks and typographic dashes, which are removed or replaced.
 */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
  return phoneNumber === '' ? null : phoneNumber;
}

/** Accepts null, or digits with common separators and an extension after "," or ";". */
export function validatePhoneNumber(phoneNumber: string | null): ValidationIssue[] {
  if (phoneNumber === null) {
    return [];
  }
  const digitCount = phoneNumber.replace(/\D/g, '').length;
  if (!/^\(?\+?[\d ()./,;-]+$/.test(phoneNumber) || digitCount < MINIMUM_DIGIT_COUNT) {
    const message = `${FIELD} must be ${MINIMUM_DIGIT_COUNT} or more digits with separators, received ${phoneNumber}`;
    return [{ field: FIELD, code: 'out-of-range', message }];
  }
  return validateLength(FIELD, phoneNumber, MAXIMUM_PHONE_NUMBER_LENGTH);
}

/** Returns the `tel:` URL. In "+44 (0)20", the "(0)" is a trunk prefix that must not be dialed. */
export function getDialUrl(phoneNumber: string): string {
  const dialedText = phoneNumber.includes('+') ? phoneNumber.replace('(0)', '') : phoneNumber;
  return `tel:${dialedText.replace(/[^\d+,;]/g, '')}`;
}
