import fc from 'fast-check';

import { type AppLink, formatAppLink, parseAppLink } from './app-link';

describe('parseAppLink', () => {
  it.each([
    ['newborn://labor', { target: 'labor' }],
    ['newborn:///pregnancy/', { target: 'pregnancy' }],
    ['newborn://nursing?childId=child-2', { target: 'nursing', childId: 'child-2' }],
    ['newborn://diaper?childId=child-1&kind=wet', { target: 'diaper', childId: 'child-1' }],
  ])('reads %s', (url, expectedLink) => {
    expect(parseAppLink(url)).toEqual(expectedLink);
  });

  it.each([
    '',
    'newborn://',
    'newborn://delete-all-data',
    'newborn://nursing',
    'newborn://medicine?childId=child-1',
    'newborn://nursing?%',
    'https://example.com/labor',
  ])('returns Home for "%s"', (url) => {
    expect(parseAppLink(url)).toEqual({ target: 'home' });
  });

  it('restores any child id and medicine name that formatAppLink wrote', () => {
    const text = fc.string({ unit: 'grapheme', minLength: 1 });
    fc.assert(
      fc.property(text, text, (childId, medicineName) => {
        const link: AppLink = { target: 'medicine', childId, medicineName };
        expect(parseAppLink(formatAppLink(link))).toEqual(link);
      }),
    );
  });
});
