import { createQuantityFormatter } from '@/domain/format/quantity-formatter';
import { getRegionalUnits } from '@/domain/units';

import { formatFetalSize } from './size-text';

const METRIC_FORMATTER = createQuantityFormatter('.', getRegionalUnits('GB'));
const IMPERIAL_FORMATTER = createQuantityFormatter('.', getRegionalUnits('US'));

describe('formatFetalSize', () => {
  it.each([
    [4, '2 mm long'],
    [8, '1.5 cm head to bottom'],
    [12, '5.5 cm head to bottom · 60 g'],
    [19, '15 cm head to bottom · 270 g'],
    [20, '26 cm head to heel · 330 g'],
    [28, '38 cm head to heel · 1.2 kg'],
    [41, '3.8 kg'],
  ])('rounds week %i to "%s" in metric units', (week, expectedText) => {
    expect(formatFetalSize(week, METRIC_FORMATTER)).toBe(expectedText);
  });

  it.each([
    [4, '0.1 in long'],
    [12, '2 in head to bottom · 2 oz'],
    [21, '10.5 in head to heel · 14 oz'],
    [28, '15 in head to heel · 2.7 lb'],
    [40, '20 in head to heel · 8 lb'],
  ])('rounds week %i to "%s" in imperial units', (week, expectedText) => {
    expect(formatFetalSize(week, IMPERIAL_FORMATTER)).toBe(expectedText);
  });

  it('returns null for a week with no figure', () => {
    expect(formatFetalSize(42, METRIC_FORMATTER)).toBeNull();
  });

  it('uses the decimal separator of the locale', () => {
    const formatter = createQuantityFormatter(',', getRegionalUnits('DE'));

    expect(formatFetalSize(41, formatter)).toBe('3,8 kg');
  });
});
