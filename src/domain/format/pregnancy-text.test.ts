import { formatCountdown, formatGestationalAge, formatRelativeWeek } from './pregnancy-text';

describe('formatCountdown', () => {
  it.each([
    [70, '70 days to go'],
    [1, '1 day to go'],
    [0, 'Due today'],
    [-1, '1 day past due date'],
    [-9, '9 days past due date'],
  ])('formats %i days as "%s"', (remainingDayCount, expectedText) => {
    expect(formatCountdown({ week: 40, extraDayCount: 0, remainingDayCount })).toBe(expectedText);
  });
});

describe('formatGestationalAge', () => {
  it.each([
    [28, 3, '28 weeks, 3 days'],
    [28, 1, '28 weeks, 1 day'],
    [37, 0, '37 weeks, 0 days'],
    [4, null, '4 weeks'],
  ])('formats week %i and %s days as "%s"', (week, extraDayCount, expectedText) => {
    expect(formatGestationalAge({ week, extraDayCount, remainingDayCount: 0 })).toBe(expectedText);
  });
});

describe('formatRelativeWeek', () => {
  it.each([
    [25, '3 weeks ago'],
    [27, 'Last week'],
    [29, 'Next week'],
    [30, 'In 2 weeks'],
  ])('formats week %i in week 28 as "%s"', (week, expectedText) => {
    expect(formatRelativeWeek(week, 28)).toBe(expectedText);
  });
});
