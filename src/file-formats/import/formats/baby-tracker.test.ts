import { parseDrafts, parseFiles, parseSkipReasons } from '@test/import-files';
import { createCsv } from '@test/import-fixtures';
import { parseInstant } from '@test/instants';

const START = 'Noa,"11/14/26, 10:00"';
const NURSING_HEADER =
  'Baby,Time,Start Side,Left duration (min),Right duration (min),Total (min),Note';
const PUMP_HEADER =
  'Time,Start Side,Left duration (min),Right duration (min),Total Duration (min),Left amount (ml),Right amount (ml),Total amount (ml),Note';

describe('Baby Tracker', () => {
  it.each([
    ['Duration (min)', '189', '2026-11-14T13:09'],
    ['Duration(minutes)', '189', '2026-11-14T13:09'],
    ['Duration (min)', '"1,020"', '2026-11-15T03:00'],
    ['Duration', '3 hrs 9 min', '2026-11-14T13:09'],
    ['Duration', '1 hr', '2026-11-14T11:00'],
  ])('reads the sleep %s of %s as ending at %s', async (header, duration, expectedTime) => {
    const csv = createCsv(`Baby,Time,${header},Note`, `${START},${duration}`);

    expect(await parseDrafts({ 'Noa_sleep.csv': csv })).toMatchObject([
      { endAt: parseInstant(expectedTime) },
    ]);
  });

  it.each([
    [
      'Noa_nursing.csv',
      NURSING_HEADER,
      `${START},Right,8,6,14,Sleepy`,
      { leftSeconds: 480, rightSeconds: 360, firstSide: 'right', lastSide: 'left', note: 'Sleepy' },
    ],
    [
      'Noa_nursing.csv',
      NURSING_HEADER,
      `${START},Right,,11,11`,
      { leftSeconds: 0, lastSide: 'right', note: null },
    ],
    ['Noa_nursing.csv', NURSING_HEADER, `${START},,,,10`, { leftSeconds: 300, rightSeconds: 300 }],
    [
      'Noa_expressed.csv',
      'Baby,Time,Amount (oz.),Note',
      `${START},3`,
      { amountMl: expect.closeTo(88.71), contents: 'breastmilk' },
    ],
    [
      'formula.csv',
      'Baby,Time,Amount (ml),Note',
      `${START},90`,
      { amountMl: 90, contents: 'formula' },
    ],
    [
      'Joy_formula.csv',
      'Baby,Time,Amount,Note',
      `${START},5.5 oz`,
      { amountMl: expect.closeTo(162.635), contents: 'formula' },
    ],
    ['renamed.csv', 'Baby,Time,Amount (ml),Note', `${START},`, { amountMl: null, contents: null }],
    [
      'pump.csv',
      PUMP_HEADER,
      '"11/14/26, 10:00",Left,10,10,20,60,50,110',
      { leftMl: 60, rightMl: 50, totalMl: 110, durationMinutes: 20 },
    ],
    [
      'pump.csv',
      PUMP_HEADER,
      '"11/14/26, 10:00",,,,900,,,110',
      { totalMl: 110, durationMinutes: null },
    ],
    ['Noa_diaper.csv', 'Baby,Time,Status,Note', `${START},Mixed`, { kind: 'both' }],
    [
      'Noa_diaper.csv',
      'Baby,Time,Status,Note',
      `${START},Wet,red, but fine`,
      { note: 'red, but fine' },
    ],
    [
      'Noa_growth.csv',
      'Baby,Time,Length (inches),Weight (lbs.),Head Size (inches),Note',
      `${START},20,7.5,0`,
      {
        lengthCm: expect.closeTo(50.8),
        weightGrams: expect.closeTo(3401.943),
        headCircumferenceCm: null,
      },
    ],
    [
      'Noa_medication.csv',
      'Baby,Time,Medication name,Amount,,Note',
      `${START},Vitamin D,1,drops`,
      { type: 'medicine', name: 'Vitamin D', dose: '1 drops' },
    ],
    [
      'Noa_temperature.csv',
      'Baby,Time,Temperature (°C),Note',
      `${START},37.2`,
      { temperatureCelsius: 37.2 },
    ],
  ])('reads %s with %s and %s', async (fileName, header, row, expectedDraft) => {
    expect(await parseDrafts({ [fileName]: createCsv(header, row) })).toMatchObject([
      expectedDraft,
    ]);
  });

  it.each([
    ['Noa_sleep.csv', 'Baby,Time,Duration (min),Note', `${START},,`, 'no-end-time'],
    ['Noa_sleep.csv', 'Baby,Time,Duration (min),Note', `${START},-5,`, 'ends-before-start'],
    ['Noa_diaper.csv', 'Baby,Time,Status,Note', `${START},Dry`, 'dry-diaper'],
    ['Noa_expressed.csv', 'Baby,Time,Amount (ml),Note', `${START},"2,218"`, 'volume-too-large'],
    ['Noa_other_activity.csv', 'Baby,Time,Duration (min),Note', `${START},10`, 'untracked-type'],
    [
      'renamed.csv',
      'Baby,Time,Other activity,Duration (min),Note',
      `${START},Bath,10`,
      'untracked-type',
    ],
  ])('skips %s with %s and %s as %s', async (fileName, header, row, expectedReason) => {
    expect(await parseSkipReasons({ [fileName]: createCsv(header, row) })).toEqual([
      expectedReason,
    ]);
  });

  it('finds each child by the Baby column', async () => {
    const csv = createCsv(
      'Baby,Time,Status,Note',
      'Mia,11/14/26 10:00,Wet',
      'Leo,11/14/26 10:05,Wet',
      'mia,11/14/26 12:00,Wet',
    );

    const { children } = await parseFiles({ 'diaper.csv': csv });

    expect(children.map(({ name }) => name)).toEqual(['Mia', 'Leo']);
  });
});
