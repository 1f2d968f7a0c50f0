import type * as ExpoLocalization from 'expo-localization';

import type { Localization } from '@/services/localization';

type LocalizationLibrary = Pick<typeof ExpoLocalization, 'getCalendars' | 'getLocales'>;

export function createExpoLocalization(library: LocalizationLibrary): Localization {
  return {
    getSettings() {
      const [{ languageTag, regionCode, decimalSeparator }] = library.getLocales();
      const [{ timeZone, uses24hourClock }] = library.getCalendars();
      return {
        languageTag,
        regionCode,
        timeZone: timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
        uses24HourClock: uses24hourClock ?? false,
        decimalSeparator: decimalSeparator ?? '.',
      };
    },
  };
}
