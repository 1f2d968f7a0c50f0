import { parseDrafts, parseFiles, parseSkipReasons } from '@test/import-files';
import { createCsv, createHuckleberryCsv, HUCKLEBERRY_HEADER } from '@test/import-fixtures';
import { parseInstant } from '@test/instants';

function createFiles(...rows: string[]) {
  return { 'export.csv': createHuckleberryCsv(...rows) };
}

describe('Huckleberry', () => {
  it.each([
    [
      'Sleep,2026-11-14 22:30,2026-11-15 01:45,03:14,,,,',
      {
        type: 'sleep',
        startAt: parseInstant('2026-11-14T22:30'),
        endAt: parseInstant('2026-11-15T01:45'),
      },
    ],
    [
      'Sleep,2026-11-14 22:30,2026-11-14 22:30,00:00,,,,',
      { endAt: parseInstant('2026-11-14T22:30') },
    ],
    [
      'Feed,2026-11-15 02:00,2026-11-15 02:25,00:25,00:14R,Breast,00:07L,',
      {
        leftSeconds: 420,
        rightSeconds: 840,
        lastSide: null,
        endAt: parseInstant('2026-11-15T02:25'),
      },
    ],
    [
      'Feed,2026-11-15 02:00,2026-11-15 02:12,00:12,Null r,Breast,00:12L,',
      { leftSeconds: 720, rightSeconds: 0, lastSide: 'left' },
    ],
    ['Feed,2026-11-15 02:00,,,00:12L,Breast,00:08R,', { leftSeconds: 720, rightSeconds: 480 }],
    [
      'Feed,2026-11-15 02:00,,,01:05R,Breast,Null l,',
      { rightSeconds: 3900, endAt: parseInstant('2026-11-15T03:05') },
    ],
    ['Feed,2026-11-15 08:00,,,Formula,Bottle,2.5oz,', { amountMl: 73.925, contents: 'formula' }],
    [
      'Feed,2026-11-15 08:00,,,Breast Milk,Bottle,140ml,',
      { amountMl: 140, contents: 'breastmilk' },
    ],
    ['Feed,2026-11-15 08:00,,,Mixed,Bottle,,', { amountMl: null, contents: 'mixed' }],
    ['Diaper,2026-11-15 08:00,,,,,Pee:large,', { kind: 'wet', stoolColor: null }],
    ['Diaper,2026-11-15 08:00,,green,Loose,,Poo,', { kind: 'dirty', stoolColor: 'green' }],
    ['Diaper,2026-11-15 08:00,,,,,"Both, pee:medium",', { kind: 'both' }],
    [
      'Pump,2026-11-15 09:30,,,60ml,,45ml,',
      { childId: null, leftMl: 60, rightMl: 45, totalMl: 105 },
    ],
    [
      'Pump,2026-11-15 09:30,2026-11-15 09:50,00:19,85ml,,,',
      { leftMl: null, totalMl: 85, durationMinutes: 20 },
    ],
    ['Pump,2026-11-15 09:30,2026-11-15 09:10,,85ml,,,', { totalMl: 85, durationMinutes: null }],
    [
      'Growth,2026-11-16 10:00,,,3.3kg,54cm,34cm,',
      { weightGrams: 3300, lengthCm: 54, headCircumferenceCm: 34 },
    ],
    [
      'Growth,2026-11-16 10:00,,,8.5lbs.oz,1.75ft.in,15in,',
      {
        weightGrams: expect.closeTo(3855.535),
        lengthCm: expect.closeTo(53.34),
        headCircumferenceCm: expect.closeTo(38.1),
      },
    ],
    ['Meds,2026-11-16 10:00,,,1.5ml,Tylenol,,', { name: 'Tylenol', dose: '1.5ml' }],
    ['Temp,2026-11-16 10:00,,,100.4°F,,,', { temperatureCelsius: expect.closeTo(38) }],
    ['Diaper,2026-11-15 08:00,,,,,Pee,Slow\\nstart', { note: 'Slow\nstart' }],
  ])('reads %s', async (row, expectedDraft) => {
    expect(await parseDrafts(createFiles(row))).toMatchObject([expectedDraft]);
  });

  it.each([
    ['Tummy time,2026-11-15 16:00,2026-11-15 16:05,00:05,,,,', 'untracked-type'],
    ['Potty,2026-11-15 16:00,,,,,Pee,', 'untracked-type'],
    ['Sleep,2026-11-14 22:30,,,,,,', 'no-end-time'],
    ['Sleep,2026-11-14 22:30,2026-11-14 22:10,,,,,', 'ends-before-start'],
    ['Diaper,2026-11-15 08:00,,,,,Dry,', 'dry-diaper'],
    ['Feed,2026-11-15 08:00,,,Formula,Bottle,501ml,', 'volume-too-large'],
    ['Pump,2026-11-15 09:30,,,300ml,,300ml,', 'volume-too-large'],
    ['Feed,2026-11-15 08:00,,,Formula,Bottle,-5ml,', 'out-of-range'],
    ['Feed,2026-11-15 08:00,,,Formula,Bottle,#VALUE!,', 'unreadable-value'],
    ['Growth,2026-11-16 10:00,,,,,,', 'missing-value'],
    ['Growth,2026-11-16 10:00,,,330kg,,,', 'out-of-range'],
    ['Diaper,,,,,,Pee,', 'unreadable-time'],
  ])('skips %s as %s', async (row, expectedReason) => {
    expect(await parseSkipReasons(createFiles(row))).toEqual([expectedReason]);
  });

  it('keeps the valid measurements of a growth row and reports the other', async () => {
    const { records, notices } = await parseFiles(
      createFiles('Growth,2026-11-16 10:00,,,3.3kg,540cm,,'),
    );

    expect(records).toMatchObject([{ draft: { weightGrams: 3300, lengthCm: null } }]);
    expect(notices).toEqual([{ fileName: 'export.csv', rowNumber: 2, code: 'value-dropped' }]);
  });

  it('reads a sleep across the end of daylight saving time as 20 minutes', async () => {
    const drafts = await parseDrafts(
      createFiles('Sleep,2026-11-01 01:50,2026-11-01 01:10,00:20,,,,'),
    );

    expect(drafts).toMatchObject([
      {
        startAt: parseInstant('2026-11-01T01:50-04:00'),
        endAt: parseInstant('2026-11-01T01:10-05:00'),
      },
    ]);
  });

  it('accepts the Logged By column', async () => {
    const csv = createCsv(
      `${HUCKLEBERRY_HEADER},Logged By`,
      'Diaper,2026-11-15 08:00,,,,,Pee,Rash,Sam',
    );

    expect(await parseDrafts({ 'export.csv': csv })).toMatchObject([{ note: 'Rash' }]);
  });

  it('treats each file as one child', async () => {
    const csv = createHuckleberryCsv('Diaper,2026-11-15 08:00,,,,,Pee,');

    const { children } = await parseFiles({ 'a.csv': csv, 'b.csv': csv });

    expect(children).toHaveLength(2);
  });
});
