import Papa from 'papaparse';

import { parseDrafts, parseFiles, parseSkipReasons } from '@test/import-files';
import { createCsv } from '@test/import-fixtures';
import { parseInstant } from '@test/instants';

const START_AT = parseInstant('2026-10-13T11:33:52-07:00');

function createFiles(cells: Record<string, string | number>) {
  const row = {
    'Profile Name': 'Noa',
    'Start Date/time': '2026-10-13 11:33:52',
    'Start Date/time (Epoch)': START_AT,
    'Time Zone': 'America/Los_Angeles',
    ...cells,
    _activityKey: 'a1',
  };
  return { 'nara.csv': Papa.unparse([row]) };
}

describe('Nara Baby', () => {
  it('reads the sides of a breastfeed, including a side entered without the timer', async () => {
    const files = createFiles({
      Type: 'Breastfeed',
      '[Breastfeed] Begin Side': 'RIGHT',
      '[Breastfeed] End Side': 'RIGHT.nonTimer',
      '[Breastfeed] Left Duration (Seconds)': 264,
      '[Breastfeed] Right Duration (Seconds)': 33,
    });

    expect(await parseDrafts(files)).toMatchObject([
      {
        startAt: START_AT,
        endAt: START_AT + 297_000,
        leftSeconds: 264,
        firstSide: 'right',
        lastSide: 'right',
      },
    ]);
  });

  it('reads a combo feed as nursing and a bottle whose parts have different units', async () => {
    const files = createFiles({
      Type: 'Combo Feed',
      '[Combo Feed] Left Duration (Seconds)': 360,
      '[Combo Feed] Type': 'Breast Milk Formula',
      '[Combo Feed] Breast Milk Volume': 1,
      '[Combo Feed] Breast Milk Volume Unit': 'FLOZ',
      '[Combo Feed] Formula Volume': 60,
      '[Combo Feed] Formula Volume Unit': 'ML',
    });

    expect(await parseDrafts(files)).toMatchObject([
      { type: 'nursing', leftSeconds: 360 },
      { type: 'bottle', amountMl: expect.closeTo(89.57), contents: 'mixed' },
    ]);
  });

  it('reads each medicine and the temperature of a medical row', async () => {
    const files = createFiles({
      Type: 'Medical',
      '[Medical] Medication': 'Iron, 0.5 (ML)\nProbiotic',
      '[Medical] Temperature': 98.6,
      '[Medical] Temperature Unit': 'F',
    });

    expect(await parseDrafts(files)).toMatchObject([
      { name: 'Iron', dose: '0.5 ml' },
      { name: 'Probiotic', dose: null },
      { temperatureCelsius: expect.closeTo(37) },
    ]);
  });

  it.each<[Record<string, string | number>, object]>([
    [
      { Type: 'Bottle Feed', '[Bottle Feed] Volume': 80, '[Bottle Feed] Volume Unit': 'ML' },
      { amountMl: 80, contents: null },
    ],
    [
      { Type: 'Sleep', '[Sleep] End Date/time (Epoch)': START_AT + 586_000 },
      { endAt: START_AT + 586_000 },
    ],
    [{ Type: 'Sleep', '[Sleep] Duration (Seconds)': 60 }, { endAt: START_AT + 60_000 }],
    [
      { Type: 'Diaper', '[Diaper] Type': 'Dirty Wet', '[Diaper] Dirty Color': 'GRAY' },
      { kind: 'both', stoolColor: 'pale' },
    ],
    [
      { Type: 'Diaper', '[Diaper] Type': 'Dirty', '[Diaper] Dirty Color': 'GREEN YELLOW' },
      { stoolColor: null },
    ],
    [
      { Type: 'Growth', '[Growth] Weight': 12.5, '[Growth] Weight Unit': 'LB' },
      { weightGrams: expect.closeTo(5669.905) },
    ],
  ])('reads %j', async (cells, expectedDraft) => {
    expect(await parseDrafts(createFiles(cells))).toMatchObject([expectedDraft]);
  });

  it('keeps a pump with a negative duration and reports the dropped duration', async () => {
    const { records, notices } = await parseFiles(
      createFiles({
        Type: 'Pump',
        '[Pump] Duration (Seconds)': -40,
        '[Pump] Total Volume': 110,
        '[Pump] Total Volume Unit': 'ML',
      }),
    );

    expect(records).toMatchObject([{ draft: { totalMl: 110, durationMinutes: null } }]);
    expect(notices).toMatchObject([{ code: 'pump-duration-dropped' }]);
  });

  it.each([
    ['Sleep', 'no-end-time'],
    ['Milestone', 'untracked-type'],
  ])('skips a bare %s row as %s', async (type, expectedReason) => {
    expect(await parseSkipReasons(createFiles({ Type: type }))).toEqual([expectedReason]);
  });

  it('uses the local time and its zone when a spreadsheet has rounded the epoch', async () => {
    const files = createFiles({ Type: 'Bottle Feed', 'Start Date/time (Epoch)': '1.79192E+12' });

    expect(await parseDrafts(files)).toMatchObject([{ startAt: START_AT }]);
  });

  it('takes the birth date from a last Profile row that is one cell short', async () => {
    const csv = createCsv(
      'Type,Profile Name,Start Date/time (Epoch),[Profile] Birth Date,_activityKey',
      `Bottle Feed,Noa,${START_AT},,a1`,
      'Profile,Noa,,2026-09-13',
    );

    const parsedImport = await parseFiles({ 'nara.csv': csv.trimEnd() });

    expect(parsedImport).toMatchObject({
      children: [{ name: 'Noa', birthDate: '2026-09-13' }],
      skippedRows: [],
    });
  });
});
