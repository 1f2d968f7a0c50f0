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

  it('counts blank rows in row numbers', () => {
    const rows = [...parseCsvChunks('a\n\n,,\nb\n', ',')].flat();

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 4]);
  });
});
