import type { GrowthMeasure } from '@/domain/checkup/growth';
import {
  CM_PER_INCH,
  GRAMS_PER_KILOGRAM,
  GRAMS_PER_POUND,
  type MeasurementSystem,
} from '@/domain/units';

interface AxisUnit {
  name: string;
  /** Grams or centimeters per unit. */
  size: number;
}

const TICK_STEPS = [0.1, 0.2, 0.25, 0.5, 1, 2, 5, 10, 20, 50];
const MAXIMUM_INTERVAL_COUNT = 3;

export function getAxisUnit(measure: GrowthMeasure, system: MeasurementSystem): AxisUnit {
  if (measure === 'weightGrams') {
    return system === 'metric'
      ? { name: 'kg', size: GRAMS_PER_KILOGRAM }
      : { name: 'lb', size: GRAMS_PER_POUND };
  }
  return system === 'metric' ? { name: 'cm', size: 1 } : { name: 'in', size: CM_PER_INCH };
}

/** Returns evenly spaced round values, of which the first is below `values` and the last above. */
export function getAxisTicks(values: readonly number[]): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const step = TICK_STEPS.find((size) => size * MAXIMUM_INTERVAL_COUNT >= maximum - minimum) ?? 100;
  // The margin keeps a marker from being clipped at the edge of the plot.
  const firstIndex = Math.floor(minimum / step - 0.25);
  const lastIndex = Math.ceil(maximum / step + 0.25);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}
