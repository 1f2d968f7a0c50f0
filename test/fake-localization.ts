import type { LocaleSettings } from '@/domain/locale-settings';
import type { Localization } from '@/services/localization';

/** English, a 12-hour clock, metric units and New York time. */
export const DEFAULT_LOCALE_SETTINGS: LocaleSettings = {
  languageTag: 'en-US',
  regionCode: 'CA',
  timeZone: 'America/New_York',
  uses24HourClock: false,
  decimalSeparator: '.',
};

export interface FakeLocalization extends Localization {
  updateSettings: (changes: Partial<LocaleSettings>) => void;
}

export function createFakeLocalization(overrides: Partial<LocaleSettings> = {}): FakeLocalization {
  let settings = { ...DEFAULT_LOCALE_SETTINGS, ...overrides };
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
