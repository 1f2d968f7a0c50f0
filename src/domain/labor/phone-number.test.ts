import fc from 'fast-check';

import { getDialUrl, normalizePhoneNumber, validatePhoneNumber } from './phone-number';

describe('normalizePhoneNumber', () => {
  it.each([
    ['  020  7946 0018 ', '020 7946 0018'],
    ['\u202a+1\u00a0(212)\u00a0555\u20110142\u202c', '+1 (212) 555-0142'],
    ['   ', null],
  ])('turns %j into %j', (text, expected) => {
    expect(normalizePhoneNumber(text)).toBe(expected);
  });
});

describe('validatePhoneNumber', () => {
  it.each(['111', '(212) 555-0142', '+44 (0)20 7946 0018', '030/555.0142', '2125550142,12', null])(
    'accepts %j',
    (phoneNumber) => {
      expect(validatePhoneNumber(phoneNumber)).toEqual([]);
    },
  );

  it.each(['12', 'midwife', '555 0142 ext 3', '555+0142', '---', '1'.repeat(41)])(
    'rejects %j',
    (phoneNumber) => {
      expect(validatePhoneNumber(phoneNumber)).toHaveLength(1);
    },
  );
});

describe('getDialUrl', () => {
  it.each([
    ['(212) 555-0142', 'tel:2125550142'],
    ['+44 (0)20 7946 0018', 'tel:+442079460018'],
    ['(0)20 7946 0018', 'tel:02079460018'],
    ['212 555 0142, 12', 'tel:2125550142,12'],
  ])('dials %j as %s', (phoneNumber, expectedUrl) => {
    expect(getDialUrl(phoneNumber)).toBe(expectedUrl);
  });

  it('contains only dialable characters for any text', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(getDialUrl(text)).toMatch(/^tel:[\d+,;]*$/);
      }),
    );
  });
});
