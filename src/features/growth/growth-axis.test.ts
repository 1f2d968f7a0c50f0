import fc from 'fast-check';

import { getAxisTicks } from './growth-axis';

describe('getAxisTicks', () => {
  it('encloses any values in at most seven ticks', () => {
    const valuesArbitrary = fc.array(fc.double({ min: 0.2, max: 150, noNaN: true }), {
      minLength: 1,
    });

    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        const ticks = getAxisTicks(values);

        expect(Math.min(...ticks)).toBeLessThan(Math.min(...values));
        expect(Math.max(...ticks)).toBeGreaterThan(Math.max(...values));
        expect(ticks.length).toBeLessThanOrEqual(7);
      }),
    );
  });
});
