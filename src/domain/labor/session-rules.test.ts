import { createContractions, SERIES_START_AT } from '@test/contraction-series';
import { createContraction, createSession } from '@test/factories';
import { parseInstant } from '@test/instants';

import { isSessionIdle } from './session-rules';

const session = createSession({ startedAt: SERIES_START_AT });
const contractions = createContractions({ count: 1, durationSeconds: 60, intervalMinutes: 0 });
const NOON = parseInstant('2027-01-11T12:00');

describe('isSessionIdle', () => {
  it.each([
    ['2027-01-11T09:00:59', false],
    ['2027-01-11T09:01:00', true],
  ])('at %s, after a contraction that ended at 03:01, is %s', (time, expected) => {
    expect(isSessionIdle(session, contractions, parseInstant(time))).toBe(expected);
  });

  it('counts broken waters as activity', () => {
    const watersBrokeAt = parseInstant('2027-01-11T08:00');

    expect(isSessionIdle({ ...session, watersBrokeAt }, contractions, NOON)).toBe(false);
  });

  it('is false while a contraction is open', () => {
    const openContraction = createContraction({ startAt: SERIES_START_AT, endAt: null });

    expect(isSessionIdle(session, [openContraction], NOON)).toBe(false);
  });
});
