import { formatCount } from './count-text';

describe('formatCount', () => {
  it.each([
    [0, '0 feeds'],
    [1, '1 feed'],
    [2, '2 feeds'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatCount(count, 'feed')).toBe(expected);
  });
});
