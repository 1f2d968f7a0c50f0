import { parseDrafts, parseFiles, parseSkipReasons, readFiles } from '@test/import-files';
import { createCsv } from '@test/import-fixtures';

const FEEDING_HEADER = 'child_id,start,end,type,method,amount,notes';
const TIMES = '2026-11-14 08:00:00,2026-11-14 08:15:00';
const SLEEP_CSV = createCsv('child_id,start,end,nap', `1,${TIMES},1`);

function createFiles(header: string, row: string) {
  return { 'data.csv': createCsv(header, row) };
}

describe('Baby Buddy', () => {
  it.each([
    [
      FEEDING_HEADER,
      `1,${TIMES},breast milk,left breast,,`,
      { leftSeconds: 900, rightSeconds: 0, lastSide: 'left' },
    ],
    [
      FEEDING_HEADER,
      `1,${TIMES},breast milk,both breasts,,`,
      { leftSeconds: 450, rightSeconds: 450, lastSide: null },
    ],
    [
      FEEDING_HEADER,
      `1,${TIMES},fortified breast milk,bottle,"2,5",`,
      { amountMl: 73.925, contents: 'breastmilk' },
    ],
    [
      'child_id,time,wet,solid,color,amount',
      '1,2026-11-14 08:00:00,1,1,brown,2.2',
      { kind: 'both', stoolColor: 'brown' },
    ],
    ['child_id,start,end,nap', `1,${TIMES},1`, { type: 'sleep' }],
    [
      'child_id,start,end,amount',
      `1,${TIMES},2.5`,
      { type: 'pump', childId: null, totalMl: 73.925, durationMinutes: 15 },
    ],
    ['child_id,amount,time', '1,2.5,2026-11-14 08:00:00', { type: 'pump', durationMinutes: null }],
    ['child_id,weight,date', '1,3400,2026-11-14', { weightGrams: 3400 }],
    [
      'child_id,head_circumference,date',
      '1,14,2026-11-14',
      { headCircumferenceCm: expect.closeTo(35.56) },
    ],
    [
      'child_id,temperature,time',
      '1,100.4,2026-11-14 08:00:00',
      { temperatureCelsius: expect.closeTo(38) },
    ],
    [
      'child_id,name,dosage,dosage_unit,time',
      '1,Iron,2.5,ml,2026-11-14 08:00:00',
      { name: 'Iron', dose: '2.5 ml' },
    ],
  ])('reads %s with %s', async (header, row, expectedDraft) => {
    const answers = { unitIdsByQuestionId: { 'data.csv/volume': 'oz' } } as const;

    expect(await parseDrafts(createFiles(header, row), { answers })).toMatchObject([expectedDraft]);
  });

  it.each([
    [FEEDING_HEADER, `1,${TIMES},solid food,self fed,,`, 'untracked-type'],
    ['child_id,start,end,milestone', `1,${TIMES},`, 'untracked-type'],
    ['child_id,time,wet,solid,color', '1,2026-11-14 08:00:00,0,0,', 'dry-diaper'],
  ])('skips %s with %s as %s', async (header, row, expectedReason) => {
    expect(await parseSkipReasons(createFiles(header, row))).toEqual([expectedReason]);
  });

  it('reports a feed on both breasts as divided evenly', async () => {
    const { notices } = await parseFiles(
      createFiles(FEEDING_HEADER, `1,${TIMES},breast milk,both breasts,,`),
    );

    expect(notices).toMatchObject([{ code: 'sides-divided-evenly' }]);
  });

  it('asks for the unit of each file, among the units that its values allow', async () => {
    const outcome = await readFiles({
      'feeding.csv': createCsv(FEEDING_HEADER, `1,${TIMES},formula,bottle,3.5,`),
      'pumping.csv': createCsv('child_id,amount,time', '1,100,2026-11-14 08:00:00'),
      'weight.csv': createCsv('child_id,weight,date', '1,4.2,2026-11-14'),
    });

    expect(outcome).toMatchObject({
      questions: [
        { fileName: 'feeding.csv', exampleTexts: ['3.5'], unitIds: ['ml', 'oz'] },
        { fileName: 'pumping.csv', unitIds: ['ml', 'oz'] },
        { fileName: 'weight.csv', unitIds: ['kg', 'lb'] },
      ],
    });
  });

  it('asks for no unit when no bottle has an amount', async () => {
    const outcome = await readFiles(createFiles(FEEDING_HEADER, `1,${TIMES},formula,bottle,,`));

    expect(outcome.status).toBe('parsed');
  });

  it.each([
    createCsv('id,first_name,birth_date', '2,Leo,2025-01-02', '1,Mia,2026-10-17'),
    createCsv('first_name,last_name,birth_date', 'Mia,Park,2026-10-17'),
  ])('takes the name and birth date from the child file %j', async (childCsv) => {
    const { children } = await parseFiles({ 'sleep.csv': SLEEP_CSV, 'child.csv': childCsv });

    expect(children).toMatchObject([{ name: 'Mia', birthDate: '2026-10-17' }]);
  });
});
