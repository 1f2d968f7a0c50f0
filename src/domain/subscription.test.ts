import { getYearlySavingPercent } from './subscription';

describe('getYearlySavingPercent', () => {
  it.each([
    { monthlyPrice: 3.99, yearlyPrice: 24.99, expected: 47 },
    { monthlyPrice: 5, yearlyPrice: 30, expected: 50 },
    { monthlyPrice: 5, yearlyPrice: 60, expected: null },
    { monthlyPrice: 5, yearlyPrice: 70, expected: null },
    { monthlyPrice: null, yearlyPrice: 30, expected: null },
  ])(
    'is $expected for $monthlyPrice and $yearlyPrice',
    ({ monthlyPrice, yearlyPrice, expected }) => {
      const savingPercent = getYearlySavingPercent([
        { plan: 'monthly', displayPrice: '', price: monthlyPrice },
        { plan: 'yearly', displayPrice: '', price: yearlyPrice },
      ]);

      expect(savingPercent).toBe(expected);
    },
  );
});
