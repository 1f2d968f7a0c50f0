import { DateTime } from 'luxon';

import { DEFAULT_LOCALE_SETTINGS } from './fake-localization';

/** Parses ISO 8601 `text`. Without an offset, it is a local time in `timeZone`. */
export function parseInstant(text: string, timeZone = DEFAULT_LOCALE_SETTINGS.timeZone): number {
  const dateTime = DateTime.fromISO(text, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new Error(`text must be an ISO 8601 date and time, received ${text}`);
  }
  return dateTime.toMillis();
}

/** The time at which a test starts unless it sets another. */
export const DEFAULT_NOW = parseInstant('2027-01-11T14:05');
