import fc from 'fast-check';

import { createNursingFeed } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import { MS_PER_MINUTE } from '../duration';
import type { NursingFeed } from '../entry';
import type { EntryChanges } from './entry-changes';
import { applyNursingChanges } from './nursing-changes';

function parseTime(time: string): number {
  return parseInstant(`2027-01-11T${time}`);
}

function applyChanges(feed: NursingFeed, changes: EntryChanges): NursingFeed {
  return applyNursingChanges(feed, changes, DEFAULT_NOW);
}

describe('applyNursingChanges on left 10 min, a 2 min pause and right 8 min', () => {
  const feed = createNursingFeed({ startAt: parseTime('12:00'), endAt: parseTime('12:20') });

  it("adds an earlier start to the first side's time", () => {
    const editedFeed = applyChanges(feed, { startAt: parseTime('11:55') });

    expect(editedFeed).toMatchObject({ leftSeconds: 900, rightSeconds: 480 });
  });

  it("adds a later end to the last side's time", () => {
    const editedFeed = applyChanges(feed, { endAt: parseTime('12:25') });

    expect(editedFeed).toMatchObject({ leftSeconds: 600, rightSeconds: 780 });
  });

  it('keeps both sides when the start and the end move by the same amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: -5000, max: 100 }), (shiftMinutes) => {
        const startAt = parseTime('12:00') + shiftMinutes * MS_PER_MINUTE;
        const endAt = parseTime('12:20') + shiftMinutes * MS_PER_MINUTE;
        expect(applyChanges(feed, { startAt, endAt })).toEqual({ ...feed, startAt, endAt });
      }),
    );
  });

  it('moves the end by the change in typed minutes', () => {
    const editedFeed = applyChanges(feed, { leftSeconds: 300 });

    expect(editedFeed).toMatchObject({ startAt: parseTime('12:00'), endAt: parseTime('12:15') });
  });

  it('moves the start instead when the end would be in the future', () => {
    const editedFeed = applyNursingChanges(feed, { leftSeconds: 1200 }, parseTime('12:21'));

    expect(editedFeed).toMatchObject({ startAt: parseTime('11:52'), endAt: parseTime('12:20') });
  });

  it('keeps a chosen start and end whatever minutes are typed', () => {
    const times = { startAt: parseTime('11:00'), endAt: parseTime('11:30') };

    expect(applyChanges(feed, { ...times, leftSeconds: 60 })).toMatchObject(times);
  });

  it('makes the remaining side the last when the last side is cleared', () => {
    expect(applyChanges(feed, { rightSeconds: null }).lastSide).toBe('left');
  });

  it('reverses the order when the other side is chosen as the last', () => {
    const editedFeed = applyChanges(feed, { lastSide: 'left' });

    expect(editedFeed).toEqual({ ...feed, firstSide: 'right', lastSide: 'left' });
  });
});

describe('applyNursingChanges on a blank feed at 14:05', () => {
  const times = { startAt: DEFAULT_NOW, endAt: DEFAULT_NOW };
  const feed = createNursingFeed({ ...times, leftSeconds: 0, rightSeconds: 0 });
  const sides = { leftSeconds: 600, rightSeconds: 300 };

  it.each<[string, EntryChanges, string, string]>([
    ['no chosen time', {}, '13:50', '14:05'],
    ['a chosen start', { startAt: parseTime('09:00') }, '09:00', '09:15'],
    ['a chosen end', { endAt: parseTime('09:00') }, '08:45', '09:00'],
  ])('fits 15 typed minutes to %s', (_description, changes, start, end) => {
    expect(applyChanges(feed, { ...sides, ...changes })).toMatchObject({
      ...sides,
      startAt: parseTime(start),
      endAt: parseTime(end),
    });
  });
});

describe('applyNursingChanges on a feed running on the left since 14:00', () => {
  const startAt = parseTime('14:00');
  const sides = { leftSeconds: 0, rightSeconds: 0, activeSide: 'left', lastSide: 'left' } as const;
  const feed = createNursingFeed({ startAt, endAt: null, activeSince: startAt, ...sides });

  it('keeps it running when the start moves', () => {
    const editedFeed = applyChanges(feed, { startAt: parseTime('13:55') });

    expect(editedFeed).toMatchObject({ endAt: null, activeSide: 'left', leftSeconds: 300 });
  });

  it('finishes it at a chosen end', () => {
    const editedFeed = applyChanges(feed, { endAt: parseTime('14:03') });

    expect(editedFeed).toMatchObject({ activeSide: 'none', activeSince: null, leftSeconds: 180 });
  });
});
