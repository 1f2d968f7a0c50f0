import { getLocalDate } from '../calendar';
import type { Child } from '../child';
import type { GrowthMeasurement } from '../entry';
import type { Formatter } from '../format/formatter';

export const GROWTH_MEASURES = ['weightGrams', 'lengthCm', 'headCircumferenceCm'] as const;
export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];

export interface GrowthPoint {
  entry: GrowthMeasurement;
  value: number;
}

/** Returns the `measurements` that have a value for `measure`, in the same order. */
export function getGrowthPoints(
  measurements: readonly GrowthMeasurement[],
  measure: GrowthMeasure,
): GrowthPoint[] {
  return measurements.flatMap((entry) => {
    const value = entry[measure];
    return value === null ? [] : [{ entry, value }];
  });
}

/** Returns the first of `points`, which are oldest first, that is dated on the birth date. */
export function findBirthPoint(
  points: readonly GrowthPoint[],
  child: Child,
  timeZone: string,
): GrowthPoint | null {
  return (
    points.find(({ entry }) => getLocalDate(entry.startAt, timeZone) === child.birthDate) ?? null
  );
}

export function formatGrowthValue(
  value: number,
  measure: GrowthMeasure,
  formatter: Formatter,
): string {
  return measure === 'weightGrams' ? formatter.formatWeight(value) : formatter.formatLength(value);
}

/** Returns "At birth", "−210 g (−6.2%) from birth" or "+2.5 cm from birth"; null without `birthPoint`. */
export function describeChangeFromBirth(
  point: GrowthPoint,
  birthPoint: GrowthPoint | null,
  measure: GrowthMeasure,
  formatter: Formatter,
): string | null {
  if (birthPoint === null) {
    return null;
  }
  if (point.entry.id === birthPoint.entry.id) {
    return 'At birth';
  }
  const change = point.value - birthPoint.value;
  const amount = formatGrowthValue(Math.abs(change), measure, formatter);
  if (amount === formatGrowthValue(0, measure, formatter)) {
    return 'Same as at birth';
  }
  const sign = change < 0 ? '−' : '+';
  const percent = formatter.formatNumber((Math.abs(change) / birthPoint.value) * 100, 1);
  return measure === 'weightGrams'
    ? `${sign}${amount} (${sign}${percent}%) from birth`
    : `${sign}${amount} from birth`;
}
