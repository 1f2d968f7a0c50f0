import {
  createBottleFeed,
  createChild,
  createDiaper,
  createGrowthMeasurement,
  createMedicineDose,
  createNursingFeed,
  createProfile,
  createSleep,
  createTemperatureReading,
} from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { type Entry, filterByType } from '../entry';
import { createFormatter } from '../format/formatter';
import { createReport } from './report';
import { createReportText } from './report-text';

const formatter = createFormatter(DEFAULT_LOCALE_SETTINGS, createProfile());

function getReportText(entries: Entry[], birthDate = '2026-12-19') {
  const child = createChild({ birthDate });
  const request = {
    child,
    dayCount: 7,
    today: '2027-01-11',
    now: DEFAULT_NOW,
    timeZone: formatter.timeZone,
  } as const;
  return createReportText(
    createReport(request, entries, filterByType(entries, 'growth')),
    'Noa',
    formatter,
  );
}

/** Returns the cells of the column `title` for yesterday and today. */
function getLastCells(entries: Entry[], title: string) {
  const { feedingColumns, diaperAndSleepColumns } = getReportText(entries);
  return [...feedingColumns, ...diaperAndSleepColumns]
    .find((column) => column.title === title)
    ?.cells.slice(-2);
}

function createBottles(...times: string[]) {
  return times.map((time) => createBottleFeed({ startAt: parseInstant(time) }));
}

function createWeight(time: string, weightGrams: number) {
  return createGrowthMeasurement({ startAt: parseInstant(time), weightGrams });
}

describe('the day table', () => {
  it('starts on the birth date of a baby younger than the period', () => {
    expect(getReportText([], '2027-01-09').dayLabels).toEqual([
      'Sat, Jan 9',
      'Sun, Jan 10',
      'Mon, Jan 11',
    ]);
  });

  it.each([
    ['Feeds', '2'],
    ['Nursing', '18 min'],
    ['Bottle', '90 ml'],
    ['Wet', '2'],
    ['Dirty', '1'],
  ])('shows %s as %s today and as not logged yesterday', (title, expected) => {
    const entries = [
      createNursingFeed(),
      createBottleFeed(),
      createDiaper(),
      createDiaper({ kind: 'both' }),
    ];

    expect(getLastCells(entries, title)).toEqual(['–', expected]);
  });

  it('shows 0 dirty diapers on a day with only wet ones', () => {
    expect(getLastCells([createDiaper()], 'Dirty')).toEqual(['–', '0']);
  });

  it('splits sleep at midnight', () => {
    const sleep = createSleep({
      startAt: parseInstant('2027-01-10T22:30'),
      endAt: parseInstant('2027-01-11T06:15'),
    });

    expect(getLastCells([sleep], 'Sleep')).toEqual(['1 h 30 min', '6 h 15 min']);
  });

  it('counts an overnight gap on the day it ends', () => {
    const bottles = createBottles(
      '2027-01-10T20:00',
      '2027-01-10T22:00',
      '2027-01-11T03:10',
      '2027-01-11T06:00',
    );

    expect(getLastCells(bottles, 'Longest gap')).toEqual(['2 h', '5 h 10 min']);
  });

  it('does not count a day without feeds as a gap', () => {
    const bottles = createBottles('2027-01-09T22:00', '2027-01-11T03:00', '2027-01-11T06:00');

    expect(getLastCells(bottles, 'Longest gap')).toEqual(['–', '3 h']);
  });
});

describe('the sections', () => {
  it('compares the weights of the period with a birth weight before it', () => {
    const weights = [
      createWeight('2026-12-19T12:00', 3400),
      createWeight('2027-01-10T12:00', 3190),
    ];

    expect(getReportText(weights).sections[0]?.items).toMatchObject([
      { value: '3.4 kg', detail: 'At birth' },
      { value: '3.19 kg', detail: '−210 g (−6.2%) from birth' },
    ]);
  });

  it('does not take a later first weight for the birth weight', () => {
    const weights = [
      createWeight('2026-12-22T12:00', 3200),
      createWeight('2027-01-10T12:00', 3900),
    ];

    expect(getReportText(weights).sections[0]?.items).toMatchObject([
      { value: '3.9 kg', detail: null },
    ]);
  });

  it('counts the doses of each medicine and names the last', () => {
    const doses = ['2027-01-10T09:00', '2027-01-11T09:30'].map((time) =>
      createMedicineDose({ startAt: parseInstant(time) }),
    );

    expect(getReportText(doses).sections[1]?.items).toMatchObject([
      { time: 'Jan 11, 9:30 AM', value: 'Vitamin D · 1 drop', detail: '2 doses in this period' },
    ]);
  });

  it('keeps the highest temperature in a shortened list', () => {
    const readings = [39.1, ...Array(9).fill(37)].map((temperatureCelsius) =>
      createTemperatureReading({ temperatureCelsius }),
    );

    const section = getReportText(readings).sections[2];

    expect(section?.items[0]).toMatchObject({ value: '39.1 °C', detail: 'Highest' });
    expect(section?.remark).toBe('The highest and the latest are shown; 4 more in the app.');
  });
});
