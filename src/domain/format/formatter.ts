import type { LocaleSettings } from '../locale-settings';
import type { UnitPreferences } from '../units';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createQuantityFormatter, type QuantityFormatter } from './quantity-formatter';

/** Formats values for the phone's locale and time zone and the user's units. */
export type Formatter = DateFormatter & QuantityFormatter;

export function createFormatter(settings: LocaleSettings, units: UnitPreferences): Formatter {
  return {
    ...createDateFormatter(settings),
    ...createQuantityFormatter(settings.decimalSeparator, units),
  };
}
