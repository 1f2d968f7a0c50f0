import fc from 'fast-check';
import Papa from 'papaparse';

import { validateEntryValues } from '@/domain/entry-validation';
import { parseDrafts, parseFiles, readFiles } from '@test/import-files';
import { createCsv, createHuckleberryCsv, HUCKLEBERRY_HEADER } from '@test/import-fixtures';
import { parseInstant } from '@test/instants';

const HEADER = ['Baby', 'Time', 'Amount (oz.)', 'Note'];
const ROWS = [
  ['Noa', '11/14/26, 18:30', '2.5', 'Slow, "sleepy"\nfeed'],
  ['Noa', '11/3/26, 07:00', '3', ''],
];
const CSV = Papa.unparse([HEADER, ...ROWS], { newline: '\n' });

function createDiaperCsv(...times: string[]): string {
  return createCsv('Baby,Time,Status,Note', ...times.map((time) => `Noa,${time},Wet,`));
}

describe('a re-saved file', () => {
  it.each([
    [
      'semicolons and decimal commas',
      Papa.unparse([HEADER, ...ROWS], { delimiter: ';' }).replace('2.5', '2,5'),
    ],
    ['tabs', Papa.unparse([HEADER, ...ROWS], { delimiter: '\t' })],
    [
      'a space after each separator',
      Papa.unparse([HEADER, ...ROWS], { delimiter: ', ', quotes: true }),
    ],
    [
      'a space after the separators of the header',
      CSV.replace(HEADER.join(','), HEADER.join(', ')),
    ],
    ['a byte order mark and CRLF', `\ufeff${CSV.replace(/\n/g, '\r\n')}`],
    ['CR line ends', CSV.replace(/\n/g, '\r')],
    ['an upper-case header', CSV.replace(HEADER.join(','), 'BABY,TIME ,AMOUNT(OZ),NOTE')],
    ['reversed columns', Papa.unparse([HEADER, ...ROWS].map((cells) => [...cells].reverse()))],
    ['title rows', `sep=,\nBottles of Noa\n\n${CSV}`],
    ['empty rows', `${CSV.replace('\n', '\n\n,,,\n')}\n,,,\n  \n`],
    ['a row of units', CSV.replace('\n', '\n,,oz,\n')],
    ['a row of totals', `${CSV}\nTotal,,5.5,\n`],
    ['ISO dates', CSV.replace('11/14/26,', '2026-11-14').replace('11/3/26,', '2026-11-03')],
    ['day-first dates', CSV.replace('11/14/26,', '14.11.2026').replace('11/3/26,', '03.11.2026')],
  ])('gives the same entries with %s', async (_description, csv) => {
    const parsedImport = await parseFiles({ 'Noa_formula.csv': csv });

    expect(parsedImport).toMatchObject({
      rowCount: 2,
      records: [
        {
          draft: {
            startAt: parseInstant('2026-11-14T18:30'),
            amountMl: 73.925,
            note: 'Slow, "sleepy"\nfeed',
          },
        },
        { draft: { startAt: parseInstant('2026-11-03T07:00'), note: null } },
      ],
    });
  });

  it('is refused, with an example, when its dates have lost their times', async () => {
    await expect(
      readFiles({ 'diaper.csv': createDiaperCsv('11/14/26', '11/15/26') }),
    ).rejects.toMatchObject({
      refusal: { code: 'unreadable-times', rowNumber: 2, text: '11/14/26' },
    });
  });
});

describe('date order', () => {
  it('is asked once when no file reveals it', async () => {
    const outcome = await readFiles({
      'a.csv': createDiaperCsv('3/9/26 18:03'),
      'b.csv': createDiaperCsv('4/9/26 18:03'),
    });

    expect(outcome).toMatchObject({
      questions: [
        {
          kind: 'date-order',
          exampleDates: { 'day-first': '2026-09-03', 'month-first': '2026-03-09' },
        },
      ],
    });
  });

  it('follows the answer only in the files that do not reveal it', async () => {
    const files = {
      'a.csv': createDiaperCsv('3/9/26 18:03'),
      'b.csv': createDiaperCsv('3/9/26 18:03', '3/19/26 18:03'),
    };

    const drafts = await parseDrafts(files, { answers: { dateOrder: 'day-first' } });

    expect(drafts.slice(0, 2)).toMatchObject([
      { startAt: parseInstant('2026-09-03T18:03') },
      { startAt: parseInstant('2026-03-09T18:03') },
    ]);
  });

  it('is taken from another file with the same spelling', async () => {
    const drafts = await parseDrafts({
      'a.csv': createDiaperCsv('3/9/26 6:03 pm'),
      'b.csv': createDiaperCsv('19/10/26 11:00 am'),
    });

    expect(drafts[0]?.startAt).toBe(parseInstant('2026-09-03T18:03'));
  });

  it('is not taken from a file with another spelling', async () => {
    const outcome = await readFiles({
      'a.csv': createDiaperCsv('3/9/26 6:03 pm'),
      'b.csv': createDiaperCsv('19.10.2026 11:00'),
    });

    expect(outcome.status).toBe('needs-answers');
  });

  it('refuses a file that has both orders', async () => {
    await expect(
      readFiles({ 'a.csv': createDiaperCsv('19/10/26 11:00', '10/19/26 11:00') }),
    ).rejects.toMatchObject({
      refusal: { code: 'mixed-date-orders', dayFirstText: '19/10/26 11:00' },
    });
  });
});

describe('readImport', () => {
  it('skips a row with more cells than columns when the last column is not the note', async () => {
    const csv = createCsv(
      'Time of feeding,Milk type,Amount(ml)',
      '11/15/2026 6:43:00 PM,Formula,120,5',
    );

    expect((await parseFiles({ 'bottle.csv': csv })).skippedRows).toMatchObject([
      { reason: 'extra-cells' },
    ]);
  });

  it('yields to the event loop while it reads', async () => {
    const csv = createHuckleberryCsv() + 'Diaper,2026-11-15 08:00,,,,,Pee,\n'.repeat(2000);
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await parseFiles({ 'export.csv': csv });

    expect(setTimeoutSpy.mock.calls.length).toBeGreaterThanOrEqual(4);
    setTimeoutSpy.mockRestore();
  });

  it('turns every row into a valid entry or a skipped row, never an open timer', async () => {
    const timeArbitrary = fc.constantFrom(
      '2026-11-15 08:00',
      '2026-11-15 09:30',
      '1969-01-01 00:00',
      '',
      'x',
    );
    const cellArbitrary = fc.oneof(
      fc.constantFrom(
        '',
        'Breast',
        'Bottle',
        'Pee',
        '00:14R',
        '-00:14',
        '90ml',
        '900ml',
        '-1oz',
        '3kg',
        '50cm',
        '37C',
        '1e999ml',
      ),
      fc.stringMatching(/^[a-z ]{0,6}$/),
    );
    const typeArbitrary = fc.constantFrom(
      'Sleep',
      'Feed',
      'Diaper',
      'Pump',
      'Growth',
      'Meds',
      'Temp',
      'Bath',
    );
    const rowArbitrary = fc.tuple(
      typeArbitrary,
      timeArbitrary,
      timeArbitrary,
      ...Array.from({ length: 5 }, () => cellArbitrary),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { maxLength: 60, size: 'max' }), async (rows) => {
        const csv = createCsv(
          HUCKLEBERRY_HEADER,
          'Diaper,2026-11-15 08:00,,,,,Pee,',
          Papa.unparse(rows),
        );

        const { records, skippedRows } = await parseFiles({ 'export.csv': csv });

        expect(records.length + skippedRows.length).toBe(rows.length + 1);
        expect(records.flatMap(({ draft }) => validateEntryValues(draft))).toEqual([]);
        expect(records.filter(({ draft }) => 'endAt' in draft && draft.endAt === null)).toEqual([]);
      }),
    );
  });
});
