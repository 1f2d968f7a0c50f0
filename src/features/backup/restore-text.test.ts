import { getPreviewTitle } from './restore-text';

describe('getPreviewTitle', () => {
  it.each([
    [0, 0, 'No new entries'],
    [3, 0, 'Adds 3 entries'],
    [0, 1, 'Deletes 1 entry'],
    [1, 2, 'Adds 1 entry, deletes\u00a02'],
  ])('describes %i added and %i deleted entries as "%s"', (addedCount, deletedCount, expected) => {
    expect(getPreviewTitle(addedCount, deletedCount)).toBe(expected);
  });
});
