import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/domain/duration';
import {
  CM_PER_INCH,
  convertFromCelsius,
  convertToCelsius,
  GRAMS_PER_KILOGRAM,
  type MeasurementSystem,
  ML_PER_OUNCE,
  type TemperatureUnit,
  type VolumeUnit,
} from '@/domain/units';

import type { QuantityScale } from './use-quantity-text';

/** `unitSize` is the number of storage units in one shown `unit`. */
function createScale(unit: string, unitSize: number, decimalCount: number): QuantityScale {
  return {
    unit,
    decimalCount,
    convertToShown: (storedValue) => storedValue / unitSize,
    convertToStored: (shownValue) => shownValue * unitSize,
  };
}

/** For a quantity that is stored as an integer. */
function createIntegerScale(unit: string, unitSize: number): QuantityScale {
  return {
    ...createScale(unit, unitSize, 0),
    convertToStored: (shownValue) => Math.round(shownValue * unitSize),
  };
}

function createTemperatureScale(unit: string, temperatureUnit: TemperatureUnit): QuantityScale {
  return {
    unit,
    decimalCount: 1,
    convertToShown: (temperatureCelsius) => convertFromCelsius(temperatureCelsius, temperatureUnit),
    convertToStored: (temperature) => convertToCelsius(temperature, temperatureUnit),
  };
}

export const VOLUME_SCALES: Record<VolumeUnit, QuantityScale> = {
  ml: createScale('ml', 1, 0),
  oz: createScale('oz', ML_PER_OUNCE, 2),
};

export const LENGTH_SCALES: Record<MeasurementSystem, QuantityScale> = {
  metric: createScale('cm', 1, 1),
  imperial: createScale('in', CM_PER_INCH, 2),
};

export const TEMPERATURE_SCALES: Record<TemperatureUnit, QuantityScale> = {
  celsius: createTemperatureScale('°C', 'celsius'),
  fahrenheit: createTemperatureScale('°F', 'fahrenheit'),
};

export const KILOGRAM_SCALE = createScale('kg', GRAMS_PER_KILOGRAM, 3);
export const PUMP_DURATION_SCALE = createIntegerScale('min', 1);
export const CONTRACTION_DURATION_SCALE = createIntegerScale('s', MS_PER_SECOND);
export const SECOND_OF_MINUTE_SCALE = createIntegerScale('s', 1);

export const NURSING_SIDE_SCALE: QuantityScale = {
  ...createIntegerScale('min', SECONDS_PER_MINUTE),
  decimalCount: 1,
  // Whole minutes are rounded down, as in History; a shorter side must not read as 0.
  convertToShown: (seconds) =>
    seconds < SECONDS_PER_MINUTE
      ? seconds / SECONDS_PER_MINUTE
      : Math.floor(seconds / SECONDS_PER_MINUTE),
};
