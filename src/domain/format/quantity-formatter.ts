import {
  CM_PER_INCH,
  convertFromCelsius,
  convertFromMl,
  convertToPoundsAndOunces,
  GRAMS_PER_KILOGRAM,
  roundToDecimals,
  type UnitPreferences,
} from '../units';

export interface QuantityFormatter {
  units: UnitPreferences;
  /** Uses the locale's decimal separator, and no trailing zeros or digit grouping. */
  formatNumber: (value: number, maximumDecimalCount: number) => string;
  /** "90" or "2.5": `amountMl` in the preferred unit, without the unit. */
  formatVolumeNumber: (amountMl: number) => string;
  /** "90 ml" or "2.5 oz" */
  formatVolume: (amountMl: number) => string;
  /** "3.425 kg" or "7 lb 8.8 oz" */
  formatWeight: (weightGrams: number) => string;
  /** "50.5 cm" or "19.75 in" */
  formatLength: (lengthCm: number) => string;
  /** "37.2 °C" or "99 °F" */
  formatTemperature: (temperatureCelsius: number) => string;
}

export function createQuantityFormatter(
  decimalSeparator: string,
  units: UnitPreferences,
): QuantityFormatter {
  const { volumeUnit, measurementSystem, temperatureUnit } = units;

  function formatNumber(value: number, maximumDecimalCount: number): string {
    return String(roundToDecimals(value, maximumDecimalCount)).replace('.', decimalSeparator);
  }

  function formatVolumeNumber(amountMl: number): string {
    return formatNumber(convertFromMl(amountMl, volumeUnit), volumeUnit === 'oz' ? 2 : 0);
  }

  function formatVolume(amountMl: number): string {
    return `${formatVolumeNumber(amountMl)} ${volumeUnit}`;
  }

  function formatWeight(weightGrams: number): string {
    if (measurementSystem === 'metric') {
      return weightGrams < GRAMS_PER_KILOGRAM
        ? `${formatNumber(weightGrams, 0)} g`
        : `${formatNumber(weightGrams / GRAMS_PER_KILOGRAM, 3)} kg`;
    }
    const { pounds, ounces } = convertToPoundsAndOunces(weightGrams);
    const ouncesText = `${formatNumber(ounces, 1)} oz`;
    return pounds === 0 ? ouncesText : `${pounds} lb ${ouncesText}`;
  }

  function formatLength(lengthCm: number): string {
    return measurementSystem === 'metric'
      ? `${formatNumber(lengthCm, 1)} cm`
      : `${formatNumber(lengthCm / CM_PER_INCH, 2)} in`;
  }

  function formatTemperature(temperatureCelsius: number): string {
    const temperature = convertFromCelsius(temperatureCelsius, temperatureUnit);
    return `${formatNumber(temperature, 1)} ${temperatureUnit === 'celsius' ? '°C' : '°F'}`;
  }

  return {
    units,
    formatNumber,
    formatVolumeNumber,
    formatVolume,
    formatWeight,
    formatLength,
    formatTemperature,
  };
}
