import fc from 'fast-check';

import { createNursingFeed } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import { MS_PER_DAY } from './duration';
import { getNextNursingSide, getNursingSeconds, getSideSeconds } from './nursing-sides';

const FEED_RUNNING_RIGHT = createNursingFeed({
  endAt: null,
  leftSeconds: 300,
  rightSeconds: 60,
  activeSide: 'right',
  activeSince: DEFAULT_NOW,
});

describe('getNextNursingSide', () => {
  it.each([
    ['left', 'right'],
    ['right', 'left'],
    [null, null],
  ] as const)('follows the last side %s with %s', (lastSide, expected) => {
    expect(getNextNursingSide(createNursingFeed({ lastSide }))).toBe(expected);
  });

  it('returns null before the first feed', () => {
    expect(getNextNursingSide(null)).toBeNull();
  });
});

describe('getSideSeconds', () => {
  it('adds the whole seconds of the running interval to the running side', () => {
    expect(getSideSeconds(FEED_RUNNING_RIGHT, 'right', DEFAULT_NOW + 14_900)).toBe(74);
  });

  it('leaves the other side unchanged', () => {
    expect(getSideSeconds(FEED_RUNNING_RIGHT, 'left', DEFAULT_NOW + 14_900)).toBe(300);
  });
});

describe('getNursingSeconds', () => {
  it('adds both sides and the running interval', () => {
    expect(getNursingSeconds(FEED_RUNNING_RIGHT, DEFAULT_NOW + 14_000)).toBe(374);
  });

  it('returns the accumulated time after any backward clock change', () => {
    fc.assert(
      fc.property(fc.nat({ max: MS_PER_DAY }), (backwardMs) => {
        expect(getNursingSeconds(FEED_RUNNING_RIGHT, DEFAULT_NOW - backwardMs)).toBe(360);
      }),
    );
  });
});
