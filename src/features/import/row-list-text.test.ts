import { createRowListLines } from './row-list-text';

describe('createRowListLines', () => {
  it('joins consecutive row numbers into ranges', () => {
    const rows = [3, 7, 8, 9, 12].map((rowNumber) => ({ fileName: 'a.csv', rowNumber }));

    expect(createRowListLines(rows)).toEqual([
      { fileName: 'a.csv', detail: null, rowsText: 'Rows 3, 7–9, 12' },
    ]);
  });

  it('gives each file and detail its own line', () => {
    const rows = [
      { fileName: 'a.csv', rowNumber: 2, detail: 'Bath' },
      { fileName: 'a.csv', rowNumber: 3, detail: 'Potty' },
      { fileName: 'b.csv', rowNumber: 2, detail: 'Bath' },
    ];

    expect(createRowListLines(rows).map(({ rowsText }) => rowsText)).toEqual([
      'Row 2',
      'Row 3',
      'Row 2',
    ]);
  });
});
