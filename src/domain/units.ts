export const VOLUME_UNITS = ['ml', 'oz'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const MEASUREMENT_SYSTEMS = ['metric', 'imperial'] as const;
export type MeasurementSystem = (typeof MEASUREMENT_SYSTEMS)[number];

export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export interface UnitPreferences {
  volumeUnit: VolumeUnit;
  measurementSystem: MeasurementSystem;
  temperatureUnit: TemperatureUnit;
}

export const ML_PER_OUNCE = 29.57;
export const GRAMS_PER_KILOGRAM = 1000;
const OUNCES_PER_POUND = 16;
export const GRAMS_PER_POUND = 453.59237;
export const GRAMS_PER_OUNCE = GRAMS_PER_POUND / OUNCES_PER_POUND;
export const CM_PER_INCH = 2.54;

export function getRegionalUnits(regionCode: string | null): UnitPreferences {
  return regionCode === 'US'
    ? { volumeUnit: 'oz', measurementSystem: 'imperial', temperatureUnit: 'fahrenheit' }
    : { volumeUnit: 'ml', measurementSystem: 'metric', temperatureUnit: 'celsius' };
}

export function convertToMl(amount: number, unit: VolumeUnit): number {
  return unit === 'oz' ? amount * ML_PER_OUNCE : amount;
}

export function convertFromMl(amountMl: number, unit: VolumeUnit): number {
  return unit === 'oz' ? amountMl / ML_PER_OUNCE : amountMl;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? ((temperature - 32) * 5) / 9 : temperature;
}

export function convertFromCelsius(temperatureCelsius: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? (temperatureCelsius * 9) / 5 + 32 : temperatureCelsius;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Splits a non-negative `weightGrams` into whole pounds and ounces with one decimal. */
export function convertToPoundsAndOunces(weightGrams: number): { pounds: number; ounces: number } {
  const totalOunces = roundToDecimals(weightGrams / GRAMS_PER_OUNCE, 1);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: roundToDecimals(totalOunces % OUNCES_PER_POUND, 1),
  };
}
