import fc from 'fast-check';
import { DateTime } from 'luxon';

import { parseInstant } from '@test/instants';

import { type DateOrder, inferDateOrder, parseDateTime, resolveInstant } from './date-time';

function parseInNewYork(text: string, dateOrder: DateOrder = 'day-first'): number | null {
  const dateTime = parseDateTime(text, dateOrder);
  return dateTime && resolveInstant(dateTime, 'America/New_York');
}

describe('parseDateTime', () => {
  it.each([
    '2026-03-09 18:03',
    '2026-03-09T18:03:00',
    '2026/3/9 18:03',
    '9/3/26 6:03\u202fpm',
    '9/3/26, 6:03 p.m.',
    '09.03.2026 18.03',
    '9 Mar 2026 18:03',
    '09-Mar-26 6:03 PM',
    'March 9, 2026 at 6:03 PM',
    '2026-03-09T22:03:00.000Z',
    '2026-03-10T03:33+05:30',
    '46090.752083333',
    '46090,752083333',
  ])('reads %s as 18:03 on March 9', (text) => {
    expect(parseInNewYork(text)).toBe(parseInstant('2026-03-09T18:03'));
  });

  it.each([
    ['3/9/26 12:15 am', '2026-03-09T00:15'],
    ['3/9/26 12:15 pm', '2026-03-09T12:15'],
  ])('reads the month-first %s as %s', (text, expectedTime) => {
    expect(parseInNewYork(text, 'month-first')).toBe(parseInstant(expectedTime));
  });

  it.each([
    '',
    'yesterday',
    '30/2/2026 10:00',
    '2026-13-01 10:00',
    '2026-03-09 25:00',
    '2026-03-09 13:00 pm',
    '2026-03-09 10:6',
    '########',
    '120',
  ])('rejects %j', (text) => {
    expect(parseInNewYork(text)).toBeNull();
  });
});

describe('resolveInstant', () => {
  it('takes the first occurrence of a repeated time', () => {
    expect(parseInNewYork('2026-11-01 01:30')).toBe(parseInstant('2026-11-01T01:30-04:00'));
  });

  it('moves a skipped time forward', () => {
    expect(parseInNewYork('2027-03-14 02:30')).toBe(parseInstant('2027-03-14T03:30-04:00'));
  });

  it('returns the instant of any local time when that instant is the earliest allowed', () => {
    const minuteArbitrary = fc.integer({ min: -1500, max: 1500 });
    const transitionArbitrary = fc.constantFrom<[string, string]>(
      ['America/New_York', '2026-11-01'],
      ['Europe/Berlin', '2027-03-28'],
      ['Australia/Lord_Howe', '2027-04-04'],
    );

    fc.assert(
      fc.property(transitionArbitrary, minuteArbitrary, ([zone, date], minutes) => {
        const local = DateTime.fromISO(date, { zone }).plus({ minutes });
        const dateTime = parseDateTime(local.toFormat('yyyy-MM-dd HH:mm'), 'day-first');

        expect(dateTime && resolveInstant(dateTime, zone, local.toMillis())).toBe(local.toMillis());
      }),
    );
  });
});

describe('inferDateOrder', () => {
  it.each([
    ['15/01/2019 11:10', 'day-first'],
    ['1/13/26, 15:58', 'month-first'],
    ['3/9/23 6:03 pm', 'ambiguous'],
    ['3/3/23 6:03 pm', null],
    ['2023-03-09 18:03', null],
  ])('infers from %s: %s', (text, expectedOrder) => {
    expect(inferDateOrder(text)).toBe(expectedOrder);
  });
});
