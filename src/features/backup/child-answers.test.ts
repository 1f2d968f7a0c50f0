import { DIFFERENT_CHILD, selectAnswer } from './child-answers';

describe('selectAnswer', () => {
  it('clears the other question that had the same child', () => {
    expect(selectAnswer(['child-1', null], 1, 'child-1')).toEqual([null, 'child-1']);
  });

  it('lets several children in the backup be different children', () => {
    expect(selectAnswer([DIFFERENT_CHILD, null], 1, DIFFERENT_CHILD)).toEqual([
      DIFFERENT_CHILD,
      DIFFERENT_CHILD,
    ]);
  });
});
