import { createBottleFeed, createSleep } from '@test/factories';
import { parseInstant } from '@test/instants';

import { getDay } from '../calendar';
import type { Entry } from '../entry';
import { getRhythmDay } from './daily-rhythm';

const TIME_ZONE = 'America/New_York';

function getRhythm(entry: Entry, date: string) {
  return getRhythmDay([entry], getDay(date, TIME_ZONE), parseInstant('2028-01-01'), TIME_ZONE);
}

describe('getRhythmDay', () => {
  it.each([
    ['24', '2027-01-11'],
    ['23', '2027-03-14'],
    ['25', '2026-11-01'],
  ])('puts a feed at noon in the middle of a %s-hour day', (_, date) => {
    const feed = createBottleFeed({ startAt: parseInstant(`${date}T12:00`) });

    expect(getRhythm(feed, date).feeds).toMatchObject([{ type: 'bottle', position: 0.5 }]);
  });

  it.each([
    ['2027-03-13', { startPosition: 0.875, endPosition: 1 }],
    ['2027-03-14', { startPosition: 0, endPosition: 0.25 }],
  ])('draws the part on %s of a sleep from 21:00 to 06:00 by clock time', (date, expectedSpan) => {
    const startAt = parseInstant('2027-03-13T21:00');
    const sleep = createSleep({ startAt, endAt: parseInstant('2027-03-14T06:00') });

    expect(getRhythm(sleep, date).sleeps).toMatchObject([expectedSpan]);
  });

  it('draws a sleep from 01:50 EDT to 01:10 EST as 20 min', () => {
    const startAt = parseInstant('2026-11-01T01:50-04:00');
    const sleep = createSleep({ startAt, endAt: parseInstant('2026-11-01T01:10-05:00') });

    expect(getRhythm(sleep, '2026-11-01').sleeps).toMatchObject([
      { startPosition: expect.closeTo(110 / 1440, 6), endPosition: expect.closeTo(130 / 1440, 6) },
    ]);
  });
});
