import { roundToDecimals } from '../units';
import type { NumberRange } from '../validation';

/** Absorbs the floating-point error of a unit conversion, so that 2.4999999 oz counts as 2.5 oz. */
const STEP_COUNT_DECIMAL_COUNT = 3;

/** Returns the next multiple of `stepSize` in `direction`, limited to the multiples in `range`. */
export function stepAmount(
  amount: number,
  direction: -1 | 1,
  stepSize: number,
  range: NumberRange,
): number {
  const stepCount = roundToDecimals(amount / stepSize, STEP_COUNT_DECIMAL_COUNT);
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const minimumStepCount = Math.ceil(range.minimum / stepSize);
  const maximumStepCount = Math.floor(range.maximum / stepSize);
  return Math.min(Math.max(nextStepCount, minimumStepCount), maximumStepCount) * stepSize;
}
