import { createContractions } from '@test/contraction-series';
import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { parseInstant } from '@test/instants';

import { createDateFormatter } from '../format/date-formatter';
import { getPregnancyProgress } from '../pregnancy';
import {
  formatSummaryText,
  getSummaryLines,
  roundMeanInterval,
  type SummarySnapshot,
} from './labor-text';

const formatter = createDateFormatter(DEFAULT_LOCALE_SETTINGS);
const EMPTY_SNAPSHOT: SummarySnapshot = {
  contractions: [],
  pattern: '511',
  watersBrokeAt: null,
  pregnancyProgress: null,
  hospitalArrivalAt: null,
  now: parseInstant('2027-01-11T03:25'),
};

describe('formatSummaryText', () => {
  it('lists the pregnancy, the contractions, the pattern and the waters', () => {
    const snapshot = {
      ...EMPTY_SNAPSHOT,
      contractions: createContractions({ count: 6, durationSeconds: 65, intervalMinutes: 4 }),
      watersBrokeAt: parseInstant('2027-01-10T23:40'),
      pregnancyProgress: getPregnancyProgress('2027-01-15', '2027-01-11'),
    };

    expect(formatSummaryText(snapshot, formatter).split('\n')).toEqual([
      'Contractions as of Jan 11, 3:25 AM',
      'Pregnancy: 39 weeks, 3 days',
      'Contractions timed: 6',
      'First began: 3:00 AM',
      'Latest began: 3:20 AM',
      'Last hour: 6 in 21 minutes',
      'Apart, on average: 4 min',
      'Length, on average: 1 min 5 s',
      '5-1-1 pattern reached: 3:21 AM',
      'Waters broke: Yesterday, 11:40 PM',
    ]);
  });
});

describe('getSummaryLines', () => {
  it('says that nothing is recorded before the first contraction', () => {
    expect(getSummaryLines(EMPTY_SNAPSHOT, formatter)).toEqual([
      { label: 'Contractions timed', value: 'None yet' },
      { label: 'Waters broke', value: 'Not recorded' },
    ]);
  });

  it.each([
    ['2027-01-11T03:25', '1 contraction, 50 s long'],
    ['2027-01-11T05:00', 'None timed'],
  ])('at %s describes the last hour of one contraction as "%s"', (time, expectedValue) => {
    const contractions = createContractions({ count: 1, durationSeconds: 50, intervalMinutes: 0 });
    const snapshot = { ...EMPTY_SNAPSHOT, contractions, now: parseInstant(time) };

    expect(getSummaryLines(snapshot, formatter)).toContainEqual({
      label: 'Last hour',
      value: expectedValue,
    });
  });

  it('keeps the last hour of timing for as long as the parent is at the hospital', () => {
    const snapshot = {
      ...EMPTY_SNAPSHOT,
      contractions: createContractions({ count: 6, durationSeconds: 65, intervalMinutes: 4 }),
      hospitalArrivalAt: parseInstant('2027-01-11T03:40'),
      now: parseInstant('2027-01-11T09:00'),
    };

    expect(getSummaryLines(snapshot, formatter)).toContainEqual({
      label: 'Last hour timed',
      value: '6 in 21 minutes',
    });
  });
});

describe('roundMeanInterval', () => {
  it('does not round an interval just above 5 min down to 5 min', () => {
    expect(roundMeanInterval(300_200)).toBe(301_000);
  });
});
