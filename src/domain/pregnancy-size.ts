export type LengthMeasure = 'whole-embryo' | 'crown-rump' | 'crown-heel';

/** A null value means that there is no citable figure for the week. */
export interface FetalSize {
  lengthCm: number | null;
  weightGrams: number | null;
}

const FIRST_CROWN_RUMP_WEEK = 7;
const FIRST_CROWN_HEEL_WEEK = 20;

// Typical values by completed week. Lengths are commonly published figures that were not checked
// against a primary source. Weights follow the Hadlock 1991 equation.
const SIZES_BY_WEEK: Record<number, FetalSize> = {
  4: { lengthCm: 0.2, weightGrams: null },
  5: { lengthCm: 0.2, weightGrams: null },
  6: { lengthCm: 0.6, weightGrams: null },
  7: { lengthCm: 1, weightGrams: null },
  8: { lengthCm: 1.6, weightGrams: null },
  9: { lengthCm: 2.2, weightGrams: null },
  10: { lengthCm: 3, weightGrams: 35 },
  11: { lengthCm: 4.1, weightGrams: 45 },
  12: { lengthCm: 5.4, weightGrams: 58 },
  13: { lengthCm: 7.4, weightGrams: 73 },
  14: { lengthCm: 8.5, weightGrams: 93 },
  15: { lengthCm: 10.1, weightGrams: 117 },
  16: { lengthCm: 11.6, weightGrams: 146 },
  17: { lengthCm: 12, weightGrams: 181 },
  18: { lengthCm: 14.2, weightGrams: 223 },
  19: { lengthCm: 15.3, weightGrams: 273 },
  20: { lengthCm: 25.6, weightGrams: 331 },
  21: { lengthCm: 26.7, weightGrams: 399 },
  22: { lengthCm: 27.8, weightGrams: 478 },
  23: { lengthCm: 28.9, weightGrams: 568 },
  24: { lengthCm: 30, weightGrams: 670 },
  25: { lengthCm: 34.6, weightGrams: 785 },
  26: { lengthCm: 35.6, weightGrams: 913 },
  27: { lengthCm: 36.6, weightGrams: 1055 },
  28: { lengthCm: 37.6, weightGrams: 1210 },
  29: { lengthCm: 38.6, weightGrams: 1379 },
  30: { lengthCm: 39.9, weightGrams: 1559 },
  31: { lengthCm: 41.1, weightGrams: 1751 },
  32: { lengthCm: 42.4, weightGrams: 1953 },
  33: { lengthCm: 43.7, weightGrams: 2162 },
  34: { lengthCm: 45, weightGrams: 2377 },
  35: { lengthCm: 46.2, weightGrams: 2595 },
  36: { lengthCm: 47.4, weightGrams: 2813 },
  37: { lengthCm: 48.6, weightGrams: 3028 },
  38: { lengthCm: 49.8, weightGrams: 3236 },
  39: { lengthCm: 50.7, weightGrams: 3435 },
  40: { lengthCm: 51.2, weightGrams: 3619 },
  41: { lengthCm: null, weightGrams: 3787 },
};

export function getFetalSize(week: number): FetalSize {
  return SIZES_BY_WEEK[week] ?? { lengthCm: null, weightGrams: null };
}

export function getLengthMeasure(week: number): LengthMeasure {
  if (week >= FIRST_CROWN_HEEL_WEEK) {
    return 'crown-heel';
  }
  return week >= FIRST_CROWN_RUMP_WEEK ? 'crown-rump' : 'whole-embryo';
}
