import type { QuantityFormatter } from '@/domain/format/quantity-formatter';
import { getFetalSize, getLengthMeasure, type LengthMeasure } from '@/domain/pregnancy-size';
import { CM_PER_INCH, GRAMS_PER_KILOGRAM, GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '@/domain/units';

const MM_PER_CM = 10;

const MEASURE_TEXTS: Record<LengthMeasure, string> = {
  'whole-embryo': 'long',
  'crown-rump': 'from head to bottom',
  'crown-heel': 'from head to heel',
};

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

function formatRoundedLength(lengthCm: number, formatter: QuantityFormatter): string {
  if (formatter.units.measurementSystem === 'imperial') {
    const lengthInches = lengthCm / CM_PER_INCH;
    const roundedInches = roundToMultiple(lengthInches, lengthInches < 2 ? 0.1 : 0.5);
    return formatter.formatLength(roundedInches * CM_PER_INCH);
  }
  if (lengthCm < 1) {
    return `${Math.round(lengthCm * MM_PER_CM)} mm`;
  }
  return formatter.formatLength(roundToMultiple(lengthCm, lengthCm < 10 ? 0.5 : 1));
}

function formatRoundedWeight(weightGrams: number, formatter: QuantityFormatter): string {
  if (formatter.units.measurementSystem === 'metric') {
    const smallStepGrams = weightGrams < 100 ? 5 : 10;
    const stepGrams = weightGrams < GRAMS_PER_KILOGRAM ? smallStepGrams : 100;
    return formatter.formatWeight(roundToMultiple(weightGrams, stepGrams));
  }
  if (weightGrams >= GRAMS_PER_POUND) {
    return `${formatter.formatNumber(weightGrams / GRAMS_PER_POUND, 1)} lb`;
  }
  return formatter.formatWeight(roundToMultiple(weightGrams, GRAMS_PER_OUNCE / 2));
}

/** Returns "Typically 38 cm from head to heel · 1.2 kg", or null when `week` has no figure. */
export function formatFetalSize(week: number, formatter: QuantityFormatter): string | null {
  const { lengthCm, weightGrams } = getFetalSize(week);
  const parts: string[] = [];
  if (lengthCm !== null) {
    const measureText = MEASURE_TEXTS[getLengthMeasure(week)];
    parts.push(`${formatRoundedLength(lengthCm, formatter)} ${measureText}`);
  }
  if (weightGrams !== null) {
    parts.push(formatRoundedWeight(weightGrams, formatter));
  }
  return parts.length === 0 ? null : `Typically ${parts.join(' · ')}`;
}
