import fc from 'fast-check';

import { parseNumberInput } from './number-input';

describe('parseNumberInput', () => {
  it.each([
    ['90', 90],
    ['2.5', 2.5],
    ['2,5', 2.5],
    [',5', 0.5],
    ['3.', 3],
    [' 007 ', 7],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseNumberInput(text)).toBe(expected);
  });

  it.each(['', '  '])('returns null for the blank text "%s"', (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });

  it.each(['.', '-5', '1e2', '0x10', '1,000.5', '90 ml', '1 2', 'Infinity'])(
    'returns NaN for "%s"',
    (text) => {
      expect(parseNumberInput(text)).toBeNaN();
    },
  );

  it('reads a comma and a period as the same separator', () => {
    fc.assert(
      fc.property(fc.nat(999), fc.nat(999), (whole, fraction) => {
        expect(parseNumberInput(`${whole},${fraction}`)).toBe(Number(`${whole}.${fraction}`));
      }),
    );
  });

  it('never returns a negative number', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom('-', '+', '1', '.', ',', 'e', ' ') });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(Number(parseNumberInput(text))).not.toBeLessThan(0);
      }),
    );
  });
});
