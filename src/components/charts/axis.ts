export interface AxisLabel {
  /** A fraction of the plot: 0 is its left or bottom edge, and 1 is the opposite edge. */
  position: number;
  text: string;
}

const LARGEST_UNROUNDED_STEP = 12;
const SMALLEST_ROUNDING_INCREMENT = 5;

/** Returns a round, even maximum of at least `largestValue`, so that the middle tick is whole. */
export function getAxisMaximum(largestValue: number): number {
  const step = Math.max(1, Math.ceil(largestValue / 2));
  if (step <= LARGEST_UNROUNDED_STEP) {
    return 2 * step;
  }
  const magnitude = 10 ** Math.floor(Math.log10(step));
  const increment = Math.max(SMALLEST_ROUNDING_INCREMENT, magnitude / 2);
  return 2 * Math.ceil(step / increment) * increment;
}

/** Returns the position of the center of band `index` when an axis has `bandCount` equal bands. */
export function getBandCenter(index: number, bandCount: number): number {
  return (index + 0.5) / bandCount;
}

/** Returns the index of the band at `position`, or of the nearest band when it is off the axis. */
export function getBandIndex(position: number, bandCount: number): number {
  return Math.min(bandCount - 1, Math.max(0, Math.floor(position * bandCount)));
}
