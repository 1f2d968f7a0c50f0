import fc from 'fast-check';

import {
  convertFromCelsius,
  convertFromMl,
  convertToCelsius,
  convertToMl,
  convertToPoundsAndOunces,
  getRegionalUnits,
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
  roundToDecimals,
  TEMPERATURE_UNITS,
  VOLUME_UNITS,
} from './units';

describe('getRegionalUnits', () => {
  it('uses customary units in the United States', () => {
    expect(getRegionalUnits('US')).toEqual({
      volumeUnit: 'oz',
      measurementSystem: 'imperial',
      temperatureUnit: 'fahrenheit',
    });
  });

  it.each(['GB', 'DE', null])('uses metric units for region %s', (regionCode) => {
    expect(getRegionalUnits(regionCode)).toEqual({
      volumeUnit: 'ml',
      measurementSystem: 'metric',
      temperatureUnit: 'celsius',
    });
  });
});

describe('volume conversion', () => {
  it('converts 2.5 oz to 73.925 ml', () => {
    expect(convertToMl(2.5, 'oz')).toBeCloseTo(73.925, 9);
  });

  it('returns the original amount after a round trip', () => {
    const amountArbitrary = fc.double({ min: 0, max: 500, noNaN: true });

    fc.assert(
      fc.property(amountArbitrary, fc.constantFrom(...VOLUME_UNITS), (amount, unit) => {
        expect(convertFromMl(convertToMl(amount, unit), unit)).toBeCloseTo(amount, 9);
      }),
    );
  });
});

describe('temperature conversion', () => {
  it.each([
    [86, 30],
    [98.6, 37],
    [100.4, 38],
    [113, 45],
  ])('converts %d °F to %d °C', (fahrenheit, expectedCelsius) => {
    expect(convertToCelsius(fahrenheit, 'fahrenheit')).toBeCloseTo(expectedCelsius, 9);
  });

  it('returns the original temperature after a round trip', () => {
    const temperatureArbitrary = fc.double({ min: 30, max: 113, noNaN: true });

    fc.assert(
      fc.property(temperatureArbitrary, fc.constantFrom(...TEMPERATURE_UNITS), (value, unit) => {
        expect(convertFromCelsius(convertToCelsius(value, unit), unit)).toBeCloseTo(value, 9);
      }),
    );
  });
});

describe('convertToPoundsAndOunces', () => {
  it('splits 3425 g into 7 lb 8.8 oz', () => {
    expect(convertToPoundsAndOunces(3425)).toEqual({ pounds: 7, ounces: 8.8 });
  });

  it('carries ounces that round to 16 into the pounds', () => {
    expect(convertToPoundsAndOunces(3628)).toEqual({ pounds: 8, ounces: 0 });
  });

  it('returns the pounds and ounces from which a weight was computed', () => {
    const poundsArbitrary = fc.integer({ min: 0, max: 88 });
    const ouncesArbitrary = fc.integer({ min: 0, max: 159 }).map((tenths) => tenths / 10);

    fc.assert(
      fc.property(poundsArbitrary, ouncesArbitrary, (pounds, ounces) => {
        const weightGrams = pounds * GRAMS_PER_POUND + ounces * GRAMS_PER_OUNCE;
        expect(convertToPoundsAndOunces(weightGrams)).toEqual({ pounds, ounces });
      }),
    );
  });
});

describe('roundToDecimals', () => {
  it.each([
    [3.04363, 2, 3.04],
    [73.925, 0, 74],
    [0.1 + 0.2, 1, 0.3],
  ])('rounds %d to %d decimals as %d', (value, decimalCount, expected) => {
    expect(roundToDecimals(value, decimalCount)).toBe(expected);
  });
});
