import fc from 'fast-check';
import Papa from 'papaparse';

import { parseCsvChunks } from './csv-rows';

describe('parseCsvChunks', () => {
  it('returns the same rows and row numbers wherever the chunk boundaries fall', () => {
    const cellArbitrary = fc.tuple(fc.constantFrom('a', 'a,"b"\n', '"', 'é😀'), fc.nat(5000));

    fc.assert(
      fc.property(
        fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 1 }),
        (rowSpecifications) => {
          const rows = rowSpecifications.map((cells) =>
            cells.map(([text, count]) => text.repeat(count + 1)),
          );

          const parsedRows = [...parseCsvChunks(Papa.unparse(rows, { newline: '\n' }), ',')].flat();

          expect(parsedRows).toEqual(
            rows.map((cells, index) => ({ cells, rowNumber: index + 1, hasUnclosedQuote: false })),
          );
        },
      ),
      { numRuns: 40 },
    );
  });

  it('keeps the rows that follow a cell ending in an unescaped quote', () => {
    const rows = [...parseCsvChunks('"a","said "hi""\n"b","5""\n"c",""\n', ',')].flat();

    expect(rows).toEqual([
      { rowNumber: 1, cells: ['a', 'said "hi"'], hasUnclosedQuote: false },
      { rowNumber: 2, cells: ['b', '5"'], hasUnclosedQuote: false },
      { rowNumber: 3, cells: ['c', ''], hasUnclosedQuote: false },
    ]);
  });

  it('counts blank rows in row numbers', () => {
    const rows = [...parseCsvChunks('a\n\n,,\nb\n', ',')].flat();

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 4]);
  });
});
