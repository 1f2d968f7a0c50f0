import { VOLUME_RANGE_ML } from '../entry-validation';
import { ML_PER_OUNCE } from '../units';
import { stepAmount } from './amount-steps';

describe('stepAmount', () => {
  it.each<[number, -1 | 1, number]>([
    [90, 1, 100],
    [90, -1, 80],
    [74, 1, 80],
    [74, -1, 70],
    [0, -1, 0],
    [500, 1, 500],
    [620, -1, 500],
  ])('steps %d ml in direction %d to %d ml', (amountMl, direction, expectedMl) => {
    expect(stepAmount(amountMl, direction, 10, VOLUME_RANGE_ML)).toBe(expectedMl);
  });

  it('steps 2.5 oz up to 3 oz', () => {
    const amountMl = stepAmount(73.925, 1, ML_PER_OUNCE / 2, VOLUME_RANGE_ML);

    expect(amountMl / ML_PER_OUNCE).toBeCloseTo(3, 9);
  });
});
