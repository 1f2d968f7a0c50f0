import fc from 'fast-check';

import { MS_PER_MINUTE } from '@/domain/duration';
import { type Entry, ENTRY_TYPES } from '@/domain/entry';
import { unescapeCellText } from '@/file-formats/csv-export/cell-text';
import { CARE_ENTRY_TYPES } from '@/file-formats/csv-export/csv-columns';
import { closeCommandContexts, createCommandContext } from '@test/command-context';
import {
  createBottleFeed,
  createChild,
  createContraction,
  createDiaper,
  createMedicineDose,
  createNursingFeed,
  createSleep,
} from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';
import { parseCsvFile } from '@test/parse-csv';

import { createCsvFiles } from './export-csv';

async function exportRows(fileName: string, entries: Entry[], children = [createChild()]) {
  const context = await createCommandContext({ children, entries });
  return parseCsvFile(await createCsvFiles(context, ENTRY_TYPES), fileName);
}

function createDiapers(count: number): Entry[] {
  return Array.from({ length: count }, () => createDiaper());
}

describe('createCsvFiles', () => {
  it('gives an empty type only its header', async () => {
    const context = await createCommandContext();

    const [file] = await createCsvFiles(context, ['sleep']);

    expect(file?.text).toBe(
      '\ufeffchild,start,end,duration_minutes,note,child_birth_date,entry_id\r\n',
    );
  });

  it('writes each time with the offset that it had', async () => {
    const sleep = createSleep({
      startAt: parseInstant('2026-11-01T01:50-04:00'),
      endAt: parseInstant('2026-11-01T01:10-05:00'),
    });

    expect(await exportRows('sleep.csv', [sleep])).toMatchObject([
      {
        start: '2026-11-01T01:50:00-04:00',
        end: '2026-11-01T01:10:00-05:00',
        duration_minutes: '20',
      },
    ]);
  });

  it('names the child of each row', async () => {
    const children = [createChild(), createChild({ id: 'child-2', name: 'Eli' })];
    const entries = [createDiaper({ childId: 'child-2' }), createDiaper({ startAt: DEFAULT_NOW })];

    const rows = await exportRows('diapers.csv', entries, children);

    expect(rows).toMatchObject([{ child: 'Eli' }, { child: 'Noa' }]);
  });

  it('writes a volume in both units without floating-point noise', async () => {
    const rows = await exportRows('bottle.csv', [createBottleFeed({ amountMl: 5.5 * 29.57 })]);

    expect(rows).toMatchObject([{ amount_ml: '162.635', amount_oz: '5.5' }]);
  });

  it('writes a running feed with its time so far and no end', async () => {
    const startAt = DEFAULT_NOW - 12 * MS_PER_MINUTE;
    const running = {
      endAt: null,
      leftSeconds: 0,
      activeSide: 'left',
      activeSince: startAt,
    } as const;

    const rows = await exportRows('nursing.csv', [createNursingFeed({ startAt, ...running })]);

    expect(rows).toMatchObject([{ end: '', left_seconds: '720' }]);
  });

  it('measures contraction intervals within one session', async () => {
    const contractions = [
      createContraction({ startAt: parseInstant('2027-01-11T03:00') }),
      createContraction({ startAt: parseInstant('2027-01-11T03:04') }),
      createContraction({ startAt: parseInstant('2027-01-11T09:00'), sessionId: 'session-2' }),
    ];

    const rows = await exportRows('contractions.csv', contractions);

    expect(rows.map((row) => row.interval_seconds)).toEqual(['', '240', '']);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n2', '1/2', '007'])(
    'keeps the note %j as text in a spreadsheet',
    async (note) => {
      const rows = await exportRows('diapers.csv', [createDiaper({ note })]);

      expect(rows).toMatchObject([{ note: `'${note}` }]);
    },
  );

  it('keeps a child name, a medicine and a dose as text in a spreadsheet', async () => {
    const dose = createMedicineDose({ name: '=A1', dose: '1/2' });

    const rows = await exportRows('medicine.csv', [dose], [createChild({ name: '@Noa' })]);

    expect(rows).toMatchObject([{ child: "'@Noa", medicine: "'=A1", dose: "'1/2" }]);
  });

  it('keeps a comma, a quote, a line break and an emoji intact', async () => {
    const note = 'Sleepy, said "no"\nthen ate 🍼';

    expect(await exportRows('diapers.csv', [createDiaper({ note })])).toMatchObject([{ note }]);
  });

  it('writes any note so that it can be read back', async () => {
    const unit = fc.constantFrom(...'=+-@\'",; \t\r\n1/aé🍼');
    const notes = fc.array(fc.string({ unit, minLength: 1 }), { minLength: 20, maxLength: 20 });

    await fc.assert(
      fc.asyncProperty(notes, async (expectedNotes) => {
        const entries = expectedNotes.map((note, index) => createDiaper({ note, startAt: index }));
        const rows = await exportRows('diapers.csv', entries);
        await closeCommandContexts();

        expect(rows.map((row) => unescapeCellText(row.note ?? ''))).toEqual(expectedNotes);
      }),
      { numRuns: 15 },
    );
  });

  it('writes each of many entries with the same time exactly once', async () => {
    const rows = await exportRows('diapers.csv', createDiapers(1200));

    expect(new Set(rows.map((row) => row.entry_id)).size).toBe(1200);
    expect(rows).toHaveLength(1200);
  });

  it('reports progress after each page', async () => {
    const context = await createCommandContext({ entries: createDiapers(1000) });
    const onProgress = jest.fn();

    await createCsvFiles(context, CARE_ENTRY_TYPES, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});
