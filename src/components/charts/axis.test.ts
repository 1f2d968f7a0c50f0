import fc from 'fast-check';

import { getAxisMaximum, getBandCenter, getBandIndex } from './axis';

describe('getAxisMaximum', () => {
  it.each([
    [0, 2],
    [9, 10],
    [15.4, 16],
    [24, 24],
    [27, 30],
    [260, 300],
    [715, 800],
  ])('rounds %d up to %d', (largestValue, expectedMaximum) => {
    expect(getAxisMaximum(largestValue)).toBe(expectedMaximum);
  });

  it('is never below the largest value', () => {
    const valueArbitrary = fc.double({ min: 0, max: 100_000, noNaN: true });

    fc.assert(fc.property(valueArbitrary, (value) => getAxisMaximum(value) >= value));
  });
});

describe('getBandIndex', () => {
  it('is the inverse of getBandCenter', () => {
    const indexArbitrary = fc.integer({ min: 0, max: 29 });

    fc.assert(
      fc.property(indexArbitrary, (index) => getBandIndex(getBandCenter(index, 30), 30) === index),
    );
  });

  it.each([
    [-0.2, 0],
    [1, 6],
    [1.4, 6],
  ])('maps the position %d outside the bands to band %d', (position, expectedIndex) => {
    expect(getBandIndex(position, 7)).toBe(expectedIndex);
  });
});
