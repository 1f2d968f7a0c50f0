import { DEFAULT_LOCALE_SETTINGS } from '@test/fake-localization';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import type { LocaleSettings } from '../locale-settings';
import { createDateFormatter, type DateStyle } from './date-formatter';

function createFormatter(overrides: Partial<LocaleSettings> = {}) {
  return createDateFormatter({ ...DEFAULT_LOCALE_SETTINGS, ...overrides });
}

describe('formatTime', () => {
  it.each([
    ['14:05', false, '2:05 PM'],
    ['00:30', false, '12:30 AM'],
    ['14:05', true, '14:05'],
    ['00:30', true, '00:30'],
  ])('formats %s with uses24HourClock %s as "%s"', (time, uses24HourClock, expected) => {
    const instant = parseInstant(`2027-01-11T${time}`);

    expect(createFormatter({ uses24HourClock }).formatTime(instant)).toBe(expected);
  });

  it('shows 09:00 in New York as 8:00 in Chicago', () => {
    const formatter = createFormatter({ timeZone: 'America/Chicago' });

    expect(formatter.formatTime(parseInstant('2027-01-11T09:00'))).toBe('8:00 AM');
  });
});

describe('formatHour', () => {
  it.each([
    [false, '2 PM'],
    [true, '14:00'],
  ])('formats 14:00 with uses24HourClock %s as "%s"', (uses24HourClock, expected) => {
    const instant = parseInstant('2027-01-11T14:00');

    expect(createFormatter({ uses24HourClock }).formatHour(instant)).toBe(expected);
  });
});

describe('formatDate', () => {
  it.each<[DateStyle, string]>([
    ['weekday', 'Fri'],
    ['short', 'Apr 2'],
    ['shortWithWeekday', 'Fri, Apr 2'],
    ['shortWithYear', 'Apr 2, 2027'],
    ['long', 'April 2'],
    ['longWithYear', 'April 2, 2027'],
  ])('formats the %s style as "%s"', (style, expected) => {
    expect(createFormatter().formatDate('2027-04-02', style)).toBe(expected);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps the date in %s', (timeZone) => {
    expect(createFormatter({ timeZone }).formatDate('2027-04-02', 'short')).toBe('Apr 2');
  });

  it("follows the locale's order", () => {
    const formatter = createFormatter({ languageTag: 'en-GB' });

    expect(formatter.formatDate('2027-04-02', 'longWithYear')).toBe('2 April 2027');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-09', 'Sat, Jan 9'],
    ['2026-12-31', 'Dec 31, 2026'],
  ])('formats %s as "%s" on 2027-01-11', (date, expected) => {
    expect(createFormatter().formatRelativeDate(date, DEFAULT_NOW)).toBe(expected);
  });
});

describe('formatDateTime', () => {
  it('takes the date from the local time zone, not from UTC', () => {
    const instant = parseInstant('2027-01-10T21:50');

    expect(createFormatter().formatDateTime(instant, DEFAULT_NOW)).toBe('Yesterday, 9:50 PM');
  });
});
