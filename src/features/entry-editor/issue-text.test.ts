import { createFormatter } from '@/domain/format/formatter';
import { getRegionalUnits } from '@/domain/units';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';

import { describeIssue } from './issue-text';

describe('describeIssue', () => {
  it.each([
    ['amountMl', 'GB', 'Enter an amount up to 500 ml.'],
    ['amountMl', 'US', 'Enter an amount up to 16.9 oz.'],
    ['weightGrams', 'GB', 'Enter a weight from 0.2 to 40 kg.'],
    ['weightGrams', 'US', 'Enter a weight from 0.5 to 88.1 lb.'],
    ['lengthCm', 'US', 'Enter a length from 6 to 59 in.'],
    ['headCircumferenceCm', 'GB', 'Enter a head size from 15 to 70 cm.'],
    ['temperatureCelsius', 'US', 'Enter a temperature from 86 °F to 113 °F.'],
    ['durationMs', 'GB', 'Enter a length from 5 seconds to 30 minutes.'],
  ])('states the range of %s in the units of %s', (field, regionCode, expected) => {
    const formatter = createFormatter(DEFAULT_LOCALE_SETTINGS, getRegionalUnits(regionCode));
    const issue = { field, code: 'out-of-range', message: `${field} is out of range` } as const;

    expect(describeIssue(issue, 'growth', formatter)).toBe(expected);
  });
});
