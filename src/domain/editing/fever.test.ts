import { createChild, createTemperatureReading } from '@test/factories';
import { parseInstant } from '@test/instants';

import { convertToCelsius, type TemperatureUnit } from '../units';
import { isYoungInfantFever } from './fever';

const TIME_ZONE = 'America/New_York';

describe('isYoungInfantFever', () => {
  it.each<[number, TemperatureUnit, boolean]>([
    [37.9, 'celsius', false],
    [38, 'celsius', true],
    [100.3, 'fahrenheit', false],
    [100.4, 'fahrenheit', true],
  ])('for %d degrees %s at three weeks is %s', (temperature, unit, expected) => {
    const temperatureCelsius = convertToCelsius(temperature, unit);
    const reading = createTemperatureReading({ temperatureCelsius });

    expect(isYoungInfantFever(reading, createChild(), TIME_ZONE)).toBe(expected);
  });

  it('counts a floating-point error below 38 °C as 38 °C', () => {
    const reading = createTemperatureReading({ temperatureCelsius: 37.99999999999999 });

    expect(isYoungInfantFever(reading, createChild(), TIME_ZONE)).toBe(true);
  });

  it.each([
    ['2027-03-18T23:59', true],
    ['2027-03-19T00:00', false],
  ])('for 39 °C at %s in a child born on 2026-12-19 is %s', (time, expected) => {
    const startAt = parseInstant(time);
    const reading = createTemperatureReading({ temperatureCelsius: 39, startAt });
    const child = createChild({ birthDate: '2026-12-19' });

    expect(isYoungInfantFever(reading, child, TIME_ZONE)).toBe(expected);
  });
});
