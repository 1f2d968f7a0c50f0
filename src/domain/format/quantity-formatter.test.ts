import fc from 'fast-check';

import { convertToCelsius, convertToMl, getRegionalUnits } from '../units';
import { parseNumberInput } from './number-input';
import { createQuantityFormatter } from './quantity-formatter';

const metricFormatter = createQuantityFormatter('.', getRegionalUnits('GB'));
const imperialFormatter = createQuantityFormatter('.', getRegionalUnits('US'));
const commaFormatter = createQuantityFormatter(',', getRegionalUnits('US'));

describe('formatVolume', () => {
  it('rounds to whole milliliters', () => {
    expect(metricFormatter.formatVolume(73.925)).toBe('74 ml');
  });

  it('shows 73.925 ml as 2.5 oz', () => {
    expect(imperialFormatter.formatVolume(73.925)).toBe('2.5 oz');
  });

  it('shows the sum of 5.5, 3.3 and 4.4 oz as 13.2 oz', () => {
    const totalMl = convertToMl(5.5, 'oz') + convertToMl(3.3, 'oz') + convertToMl(4.4, 'oz');

    expect(imperialFormatter.formatVolume(totalMl)).toBe('13.2 oz');
  });

  it("uses the locale's decimal separator", () => {
    expect(commaFormatter.formatVolume(73.925)).toBe('2,5 oz');
  });

  it('shows any amount typed in hundredths of an ounce as it was typed', () => {
    fc.assert(
      fc.property(fc.nat(1690), (hundredths) => {
        const text = commaFormatter.formatVolumeNumber(convertToMl(hundredths / 100, 'oz'));
        expect(parseNumberInput(text)).toBe(hundredths / 100);
      }),
    );
  });
});

describe('formatWeight', () => {
  it.each([
    [850, '850 g'],
    [3400, '3.4 kg'],
    [3425, '3.425 kg'],
  ])('formats %d g in metric as "%s"', (weightGrams, expected) => {
    expect(metricFormatter.formatWeight(weightGrams)).toBe(expected);
  });

  it.each([
    [200, '7.1 oz'],
    [3425, '7 lb 8.8 oz'],
    [3628, '8 lb 0 oz'],
  ])('formats %d g in imperial as "%s"', (weightGrams, expected) => {
    expect(imperialFormatter.formatWeight(weightGrams)).toBe(expected);
  });
});

describe('formatLength', () => {
  it('shows centimeters with one decimal', () => {
    expect(metricFormatter.formatLength(50.165)).toBe('50.2 cm');
  });

  it('shows quarter inches exactly', () => {
    expect(imperialFormatter.formatLength(50.165)).toBe('19.75 in');
  });
});

describe('formatTemperature', () => {
  it('shows Celsius with one decimal', () => {
    expect(metricFormatter.formatTemperature(37.24)).toBe('37.2 °C');
  });

  it('shows any temperature typed in tenths of a degree Fahrenheit as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 860, max: 1130 }), (tenths) => {
        const temperatureCelsius = convertToCelsius(tenths / 10, 'fahrenheit');
        expect(imperialFormatter.formatTemperature(temperatureCelsius)).toBe(`${tenths / 10} °F`);
      }),
    );
  });
});
