import { createMedicineDose } from '@test/factories';

import { findLastDose, getDistinctDoses } from './medicine-history';

const vitaminD = createMedicineDose({ name: 'Vitamin D', dose: '1 drop' });
const lowerCaseVitaminD = createMedicineDose({ name: 'vitamin d', dose: '1 Drop' });
const doubleVitaminD = createMedicineDose({ name: 'Vitamin D', dose: '2 drops' });
const iron = createMedicineDose({ name: 'Iron', dose: null });

describe('getDistinctDoses', () => {
  it('keeps the first of each name and dose pair, in any letter case', () => {
    const doses = getDistinctDoses([vitaminD, iron, lowerCaseVitaminD, doubleVitaminD], 8);

    expect(doses).toEqual([vitaminD, iron, doubleVitaminD]);
  });

  it('stops at maximumCount', () => {
    expect(getDistinctDoses([vitaminD, iron], 1)).toEqual([vitaminD]);
  });
});

describe('findLastDose', () => {
  it('matches a name in any letter case and with any dose', () => {
    expect(findLastDose([iron, doubleVitaminD, vitaminD], 'VITAMIN D ')).toBe(doubleVitaminD);
  });

  it('does not match part of a name', () => {
    expect(findLastDose([vitaminD], 'Vitamin')).toBeNull();
  });
});
