import { createBottleFeed, createNursingFeed, createSleep } from '@test/factories';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { getDay } from '../calendar';
import { createFormatter } from '../format/formatter';
import { getRegionalUnits, ML_PER_OUNCE } from '../units';
import { getRhythmDay } from './daily-rhythm';
import {
  formatAverage,
  formatChange,
  formatDayBreakdown,
  formatDayTotal,
  formatRhythmTimes,
} from './insights-text';
import { getDayMetrics } from './metrics';

const { timeZone } = DEFAULT_LOCALE_SETTINGS;
const TODAY = getDay('2027-01-11', timeZone);
const metricFormatter = createFormatter(DEFAULT_LOCALE_SETTINGS, getRegionalUnits('CA'));
const imperialFormatter = createFormatter(DEFAULT_LOCALE_SETTINGS, getRegionalUnits('US'));

describe('formatAverage', () => {
  it.each([
    ['sleepMs', 53_570_000, '14 h 53 min'],
    ['feedCount', 8.571, '8.6'],
    ['bottleMl', 210.4, '210 ml'],
  ] as const)('rounds %s %d to %s', (metric, average, expectedText) => {
    expect(formatAverage(average, metric, metricFormatter)).toBe(expectedText);
  });

  it('rounds ounces to one decimal', () => {
    expect(formatAverage(210, 'pumpMl', imperialFormatter)).toBe('7.1 oz');
  });
});

describe('formatChange', () => {
  it.each([
    ['sleepMs', 4_800_000, 3_600_000, '20 min more than the previous 7 days'],
    ['feedCount', 8.2, 8.6, '0.4 fewer than the previous 7 days'],
    ['bottleMl', 180, 210, '30 ml less than the previous 7 days'],
    ['diaperCount', 8.04, 7.96, 'The same as the previous 7 days'],
    ['diaperCount', 8, null, null],
  ] as const)('describes %s %d after %s', (metric, average, previousAverage, expectedText) => {
    expect(formatChange({ average, previousAverage }, metric, 7, metricFormatter)).toBe(
      expectedText,
    );
  });
});

describe('formatDayTotal', () => {
  it('adds 5.5, 3.3 and 4.4 oz to 13.2 oz', () => {
    const bottles = [5.5, 3.3, 4.4].map((ounces) =>
      createBottleFeed({ amountMl: ounces * ML_PER_OUNCE }),
    );
    const day = getDayMetrics(bottles, TODAY, DEFAULT_NOW);

    expect(formatDayTotal(day, 'bottleMl', imperialFormatter)).toBe('13.2 oz');
  });
});

describe('formatDayBreakdown', () => {
  it.each([
    [[createNursingFeed(), createNursingFeed(), createBottleFeed()], '2 nursing, 1 bottle'],
    [[createNursingFeed()], null],
  ])('names the kinds of feed only on a day with both (%#)', (feeds, expectedText) => {
    const day = getDayMetrics(feeds, TODAY, DEFAULT_NOW);

    expect(formatDayBreakdown(day, 'feedCount')).toBe(expectedText);
  });
});

describe('formatRhythmTimes', () => {
  it('lists the times of the sleeps and the feeds', () => {
    const entries = [
      createSleep({ startAt: parseInstant('2027-01-11T01:00') }),
      createBottleFeed({ startAt: parseInstant('2027-01-11T02:10') }),
    ];
    const day = getRhythmDay(entries, TODAY, DEFAULT_NOW, timeZone);

    expect(formatRhythmTimes(day, metricFormatter)).toBe(
      'Asleep 1:00 AM to 2:00 AM. Fed at 2:10 AM.',
    );
  });
});
