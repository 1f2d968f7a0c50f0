import { createQuantityFormatter } from '@/domain/format/quantity-formatter';
import { getRegionalUnits } from '@/domain/units';

import { formatFetalSize } from './size-text';

const METRIC_FORMATTER = createQuantityFormatter('.', getRegionalUnits('GB'));
const IMPERIAL_FORMATTER = createQuantityFormatter('.', getRegionalUnits('US'));

describe('formatFetalSize', () => {
  it.each([
    [4, 'Typically 2 mm long'],
    [8, 'Typically 1.5 cm from head to bottom'],
    [12, 'Typically 5.5 cm from head to bottom · 60 g'],
    [19, 'Typically 15 cm from head to bottom · 270 g'],
    [20, 'Typically 26 cm from head to heel · 330 g'],
    [28, 'Typically 38 cm from head to heel · 1.2 kg'],
    [41, 'Typically 3.8 kg'],
  ])('rounds week %i to "%s" in metric units', (week, expectedText) => {
    expect(formatFetalSize(week, METRIC_FORMATTER)).toBe(expectedText);
  });

  it.each([
    [4, 'Typically 0.1 in long'],
    [12, 'Typically 2 in from head to bottom · 2 oz'],
    [21, 'Typically 10.5 in from head to heel · 14 oz'],
    [28, 'Typically 15 in from head to heel · 2.7 lb'],
    [40, 'Typically 20 in from head to heel · 8 lb'],
  ])('rounds week %i to "%s" in imperial units', (week, expectedText) => {
    expect(formatFetalSize(week, IMPERIAL_FORMATTER)).toBe(expectedText);
  });

  it('returns null for a week with no figure', () => {
    expect(formatFetalSize(42, METRIC_FORMATTER)).toBeNull();
  });

  it('uses the decimal separator of the locale', () => {
    const formatter = createQuantityFormatter(',', getRegionalUnits('DE'));

    expect(formatFetalSize(41, formatter)).toBe('Typically 3,8 kg');
  });
});
