import { parseDrafts, parseSkipReasons } from '@test/import-files';
import { createCsv } from '@test/import-fixtures';
import { parseInstant } from '@test/instants';

const TIME = '02/22/2023 6:43:00 PM';
const DIAPER_HEADER = 'Diaper time,In the diaper,Color,Texture';
const GROWTH_HEADER =
  'Date,Weight(kg),Weight(lb),Height(cm),Height(in),Head Circ.(cm),Head Circ.(in)';

describe('Glow Baby', () => {
  it.each([
    [
      'Begin time,End time',
      `${TIME},02/23/2023 12:25:00 AM`,
      {
        type: 'sleep',
        startAt: parseInstant('2023-02-22T18:43'),
        endAt: parseInstant('2023-02-23T00:25'),
      },
    ],
    [
      'Begin time,End time',
      '02/03/2023 1:00:00 PM,02/03/2023 2:00:00 PM',
      { startAt: parseInstant('2023-02-03T13:00') },
    ],
    [
      'Begin time,End time,Left(min),Right(min)',
      `${TIME},,10,5`,
      { type: 'nursing', leftSeconds: 600, rightSeconds: 300 },
    ],
    [DIAPER_HEADER, `${TIME},pee and poo,yellow,Mushy`, { kind: 'both', stoolColor: 'yellow' }],
    [
      'Time of feeding,Milk type,Amount(oz),Amount(ml)',
      `${TIME},Breast milk,4.0577,120.0`,
      { amountMl: 120, contents: 'breastmilk' },
    ],
    [
      'Time of feeding,Milk type,Amount(ml),Amount(oz)',
      `${TIME},Formula,,2.5`,
      { amountMl: 73.925 },
    ],
    [
      GROWTH_HEADER,
      '2022/08/02,4.2,9.26,,,37,14.57',
      {
        startAt: parseInstant('2022-08-02T00:00'),
        weightGrams: 4200,
        lengthCm: null,
        headCircumferenceCm: 37,
      },
    ],
  ])('reads %s with %s', async (header, row, expectedDraft) => {
    expect(await parseDrafts({ 'glow.csv': createCsv(header, row) })).toMatchObject([
      expectedDraft,
    ]);
  });

  it('does not read another timed activity as sleep', async () => {
    const csv = createCsv('Begin time,End time', `${TIME},${TIME}`);

    expect(await parseSkipReasons({ 'sleep.csv': csv, 'tummy_time.csv': csv })).toEqual([
      'unrecognized-file',
    ]);
  });

  it.each([
    [DIAPER_HEADER, `${TIME},clean,,`, 'dry-diaper'],
    ['Time of feeding,Ingredients,Amount,Unit type', `${TIME},Oatmeal,115,g`, 'untracked-type'],
  ])('skips %s with %s as %s', async (header, row, expectedReason) => {
    expect(await parseSkipReasons({ 'glow.csv': createCsv(header, row) })).toEqual([
      expectedReason,
    ]);
  });
});
