import { DateTime } from 'luxon';

import { getLocalDate } from '../calendar';
import type { Child } from '../child';
import type { TemperatureReading } from '../entry';
import { roundToDecimals } from '../units';

export const FEVER_THRESHOLD_CELSIUS = 38;
const YOUNG_INFANT_AGE_MONTHS = 3;
/** Absorbs the floating-point error of a conversion from °F without changing a typed value. */
const COMPARISON_DECIMAL_COUNT = 6;

/** Returns whether `reading` is 38 °C or above and was taken while `child` was under three months. */
export function isYoungInfantFever(
  { temperatureCelsius, startAt }: TemperatureReading,
  child: Child,
  timeZone: string,
): boolean {
  const birthDate = DateTime.fromISO(child.birthDate, { zone: 'utc' });
  const ageLimitDate = birthDate.plus({ months: YOUNG_INFANT_AGE_MONTHS });
  return (
    roundToDecimals(temperatureCelsius, COMPARISON_DECIMAL_COUNT) >= FEVER_THRESHOLD_CELSIUS &&
    Date.parse(getLocalDate(startAt, timeZone)) < ageLimitDate.toMillis()
  );
}
