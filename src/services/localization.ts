import type { LocaleSettings } from '@/domain/locale-settings';

export interface Localization {
  /** Reads the phone's current settings, which can change while the app is in the background. */
  getSettings: () => LocaleSettings;
}
