import { createChild } from '@test/factories';

import { findSettledChoice } from './child-choices';

const TODAY = '2027-01-11';
const NOA = createChild();

describe('findSettledChoice', () => {
  it.each([
    ['NOA', null, [NOA], { kind: 'existing', childId: NOA.id }],
    ['Mia', '2026-10-01', [], { kind: 'new', name: 'Mia', birthDate: '2026-10-01' }],
    ['Mia', '2026-10-01', [NOA], null],
    ['Mia', '2027-10-01', [], null],
    ['Mia', null, [], null],
    ['Noa', '2024-01-01', [NOA], null],
    [null, null, [NOA], null],
  ])(
    'settles the name %s and birth date %s (case %#)',
    (name, birthDate, children, expectedChoice) => {
      expect(findSettledChoice({ key: 'key', name, birthDate }, children, TODAY)).toEqual(
        expectedChoice,
      );
    },
  );
});
