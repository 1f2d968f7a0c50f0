import fc from 'fast-check';

import { CHILD_ID, createNursingFeed } from '@test/factories';
import { DEFAULT_NOW } from '@test/instants';

import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../duration';
import type { NursingFeed, NursingSide } from '../entry';
import { validateEntryValues } from '../entry-validation';
import { getNursingSeconds, getSideSeconds } from '../nursing-sides';
import {
  activateSide,
  createNursingDraft,
  finishNursing,
  finishNursingNow,
  moveNursingEnd,
  moveNursingStart,
  pauseActiveSide,
} from './nursing-timer';

function getInstant(minutesAfterStart: number): number {
  return DEFAULT_NOW + minutesAfterStart * MS_PER_MINUTE;
}

function createOpenFeed(side: NursingSide): NursingFeed {
  return createNursingFeed(createNursingDraft(CHILD_ID, side, DEFAULT_NOW));
}

function getSideMinutes(feed: NursingFeed, now = DEFAULT_NOW): [left: number, right: number] {
  return [getSideSeconds(feed, 'left', now) / 60, getSideSeconds(feed, 'right', now) / 60];
}

/** Left 10 min, a pause of 2 min, then right, still running. */
const OPEN_FEED = activateSide(
  pauseActiveSide(createOpenFeed('left'), getInstant(10)),
  'right',
  getInstant(12),
);
/** Left 10 min, a pause of 2 min, right 10 min. */
const COMPLETED_FEED = finishNursing(OPEN_FEED, getInstant(22));

describe('activateSide', () => {
  it('pauses the running side and runs the other', () => {
    const feed = activateSide(createOpenFeed('left'), 'right', getInstant(5));

    expect(getSideMinutes(feed, getInstant(8))).toEqual([5, 3]);
  });

  it('replaces a first side that has no time', () => {
    expect(activateSide(createOpenFeed('left'), 'right', DEFAULT_NOW).firstSide).toBe('right');
  });
});

describe('finishNursing', () => {
  it('records 10/10 min over a 22 min span for left, a 2 min pause and right', () => {
    expect(COMPLETED_FEED).toMatchObject({
      startAt: getInstant(0),
      endAt: getInstant(22),
      leftSeconds: 600,
      rightSeconds: 600,
      activeSide: 'none',
      activeSince: null,
    });
  });

  it('removes the time after an end that precedes the last switch', () => {
    expect(getSideMinutes(finishNursing(OPEN_FEED, getInstant(7)))).toEqual([7, 0]);
  });

  it('does not keep a last side that has no time', () => {
    expect(finishNursing(OPEN_FEED, getInstant(7)).lastSide).toBe('left');
  });

  it('ends at the start when endAt is earlier', () => {
    expect(finishNursing(OPEN_FEED, getInstant(-5)).endAt).toBe(getInstant(0));
  });
});

describe('finishNursingNow', () => {
  it('keeps the accumulated time after the clock has moved backward', () => {
    const feed = finishNursingNow(OPEN_FEED, getInstant(-60));

    expect(feed).toMatchObject({ endAt: getInstant(10), leftSeconds: 600, rightSeconds: 0 });
  });
});

describe('moveNursingStart', () => {
  it.each([
    [-5, [15, 10]],
    [4, [6, 10]],
    [11, [0, 10]],
    [15, [0, 7]],
  ])('by %i min gives a completed feed the side minutes %j', (minutes, expected) => {
    expect(getSideMinutes(moveNursingStart(COMPLETED_FEED, getInstant(minutes)))).toEqual(expected);
  });

  it.each([
    [-5, [15, 10]],
    [15, [0, 7]],
  ])('by %i min gives a running feed the side minutes %j', (minutes, expected) => {
    const feed = moveNursingStart(OPEN_FEED, getInstant(minutes));

    expect(getSideMinutes(feed, getInstant(22))).toEqual(expected);
  });

  it('keeps the time of a side that was started after the clock moved back before the start', () => {
    const pausedFeed = pauseActiveSide(createOpenFeed('left'), getInstant(10));
    const feed = activateSide(pausedFeed, 'right', getInstant(-50));

    const movedFeed = moveNursingStart(feed, getInstant(-5));

    expect(getSideMinutes(movedFeed, getInstant(-42))).toEqual([15, 8]);
  });

  it('shortens a paused feed by the whole move', () => {
    const feed = moveNursingStart(pauseActiveSide(OPEN_FEED, getInstant(22)), getInstant(15));

    expect(getSideMinutes(feed)).toEqual([0, 5]);
  });

  it('changes the only side with time when the first side is unknown', () => {
    const feed = { ...COMPLETED_FEED, leftSeconds: 0, firstSide: null };

    expect(getSideMinutes(moveNursingStart(feed, getInstant(-5)))).toEqual([0, 15]);
  });

  it('invents no side for a feed that has none', () => {
    const feed = { ...COMPLETED_FEED, leftSeconds: 0, rightSeconds: 0, firstSide: null };

    expect(getSideMinutes(moveNursingStart(feed, getInstant(-5)))).toEqual([0, 0]);
  });
});

describe('moveNursingEnd', () => {
  it.each([
    [25, [10, 13]],
    [18, [10, 6]],
    [11, [10, 0]],
    [7, [7, 0]],
  ])('to minute %i gives the side minutes %j', (minutes, expected) => {
    expect(getSideMinutes(moveNursingEnd(COMPLETED_FEED, getInstant(minutes)))).toEqual(expected);
  });

  it('finishes an open feed', () => {
    expect(moveNursingEnd(OPEN_FEED, getInstant(22))).toEqual(COMPLETED_FEED);
  });
});

describe('any sequence of taps, start changes and clock changes', () => {
  const offsetMsArbitrary = fc.integer({ min: -MS_PER_HOUR, max: MS_PER_HOUR });
  const stepArbitrary = fc.record({
    action: fc.constantFrom('left', 'right', 'pause', 'move-start'),
    offsetMs: offsetMsArbitrary,
  });
  const openFeedArbitrary = fc.array(stepArbitrary).map((steps) =>
    steps.reduce((feed, { action, offsetMs }) => {
      const instant = DEFAULT_NOW + offsetMs;
      if (action === 'move-start') {
        return moveNursingStart(feed, instant);
      }
      return action === 'pause'
        ? pauseActiveSide(feed, instant)
        : activateSide(feed, action, instant);
    }, createOpenFeed('left')),
  );

  it('can be finished as a valid entry', () => {
    fc.assert(
      fc.property(openFeedArbitrary, offsetMsArbitrary, (feed, offsetMs) => {
        expect(validateEntryValues(finishNursing(feed, DEFAULT_NOW + offsetMs))).toEqual([]);
      }),
    );
  });

  it('saves the time that the screen showed at Done', () => {
    fc.assert(
      fc.property(openFeedArbitrary, offsetMsArbitrary, (feed, offsetMs) => {
        const now = DEFAULT_NOW + offsetMs;

        expect(getSideMinutes(finishNursingNow(feed, now))).toEqual(getSideMinutes(feed, now));
      }),
    );
  });

  it('keeps the side times within the span when both ends are then moved', () => {
    fc.assert(
      fc.property(openFeedArbitrary, offsetMsArbitrary, fc.nat(), (feed, offsetMs, spanMs) => {
        const completedFeed = finishNursing(feed, DEFAULT_NOW + MS_PER_HOUR);
        const startAt = DEFAULT_NOW + offsetMs;

        const movedFeed = moveNursingEnd(
          moveNursingStart(completedFeed, startAt),
          startAt + spanMs,
        );

        expect(getNursingSeconds(movedFeed, startAt) * MS_PER_SECOND).toBeLessThanOrEqual(spanMs);
      }),
    );
  });
});
