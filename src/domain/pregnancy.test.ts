import fc from 'fast-check';

import { createProfile } from '@test/factories';
import { parseInstant } from '@test/instants';

import { addDays, getLocalDate } from './calendar';
import {
  getCurrentDueDate,
  getPregnancyProgress,
  getTrimester,
  validateDueDate,
} from './pregnancy';

const TODAY = '2027-01-11';

describe('getPregnancyProgress', () => {
  it.each([
    ['00:01', 'America/Los_Angeles'],
    ['23:59', 'America/Los_Angeles'],
    ['00:01', 'Pacific/Auckland'],
    ['23:59', 'Pacific/Auckland'],
  ])('is week 30 with 70 days left at %s in %s', (time, timeZone) => {
    const today = getLocalDate(parseInstant(`2027-01-11T${time}`, timeZone), timeZone);

    const progress = getPregnancyProgress('2027-03-22', today);

    expect(progress).toEqual({ week: 30, extraDayCount: 0, remainingDayCount: 70 });
  });

  it.each([
    [252, 4, 0],
    [22, 36, 6],
    [21, 37, 0],
    [0, 40, 0],
    [-20, 42, 6],
  ])('with %i days left is week %i and %i days', (remainingDayCount, week, extraDayCount) => {
    const progress = getPregnancyProgress(addDays(TODAY, remainingDayCount), TODAY);

    expect(progress).toEqual({ week, extraDayCount, remainingDayCount });
  });

  it.each([
    [300, 4],
    [253, 4],
    [-21, 42],
  ])('with %i days left clamps to week %i and omits the days', (remainingDayCount, week) => {
    const progress = getPregnancyProgress(addDays(TODAY, remainingDayCount), TODAY);

    expect(progress).toEqual({ week, extraDayCount: null, remainingDayCount });
  });

  it('equals 40 - ceil(days left / 7) wherever the week is not clamped', () => {
    const property = fc.property(fc.integer({ min: -20, max: 252 }), (remainingDayCount) => {
      const { week } = getPregnancyProgress(addDays(TODAY, remainingDayCount), TODAY);

      expect(week).toBe(40 - Math.ceil(remainingDayCount / 7));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getTrimester', () => {
  it.each([
    [13, 'first'],
    [14, 'second'],
    [27, 'second'],
    [28, 'third'],
  ])('puts week %i in the %s trimester', (week, expectedTrimester) => {
    expect(getTrimester(week)).toBe(expectedTrimester);
  });
});

describe('getCurrentDueDate', () => {
  it.each([
    ['pregnancy', '2027-03-22'],
    ['labor', '2027-03-22'],
    ['newborn', null],
  ] as const)('in the %s stage is %s', (stage, expectedDueDate) => {
    expect(getCurrentDueDate(createProfile({ stage, dueDate: '2027-03-22' }))).toBe(
      expectedDueDate,
    );
  });
});

describe('validateDueDate', () => {
  it.each(['2026-12-28', '2027-11-07'])('accepts the boundary %s', (dueDate) => {
    expect(validateDueDate(dueDate, TODAY, null)).toEqual([]);
  });

  it.each(['2026-12-27', '2027-11-08'])('rejects %s, one day out of range', (dueDate) => {
    expect(validateDueDate(dueDate, TODAY, null)).toMatchObject([{ code: 'out-of-range' }]);
  });

  it('accepts an unchanged due date that has left the range', () => {
    expect(validateDueDate('2026-12-20', TODAY, '2026-12-20')).toEqual([]);
  });
});
