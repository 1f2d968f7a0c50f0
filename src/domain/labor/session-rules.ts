import type { ContractionSession, LaborPattern } from '../contraction-session';
import { MS_PER_HOUR } from '../duration';
import type { Contraction } from '../entry';
import { findLatestEndAt, findOpenContraction } from './contractions';
import { findPatternMetAt } from './labor-pattern';

export const SESSION_IDLE_TIMEOUT_MS = 6 * MS_PER_HOUR;

export function createActiveSession(
  id: string,
  pattern: LaborPattern,
  now: number,
): ContractionSession {
  return {
    id,
    startedAt: now,
    endedAt: null,
    status: 'active',
    pattern,
    patternMetAt: null,
    watersBrokeAt: null,
    updatedAt: now,
  };
}

/** Returns `session` with the fields that follow from `contractions`, which are oldest first. */
export function deriveSession(
  session: ContractionSession,
  contractions: readonly Contraction[],
): ContractionSession {
  const startedAt = contractions[0]?.startAt ?? session.startedAt;
  const latestEndAt = findLatestEndAt(contractions) ?? startedAt;
  return {
    ...session,
    startedAt,
    endedAt: session.status === 'active' ? null : Math.max(session.endedAt ?? 0, latestEndAt),
    patternMetAt: findPatternMetAt(contractions, session.pattern),
  };
}

/**
 * Returns whether `session` holds nothing worth keeping. Waters can break, and a parent can arrive
 * at the hospital, before any contraction is timed, so either keeps a current session.
 */
export function isSessionEmpty(
  { status, watersBrokeAt }: ContractionSession,
  contractions: readonly Contraction[],
): boolean {
  if (contractions.length > 0) {
    return false;
  }
  return status === 'ended' || (status === 'active' && watersBrokeAt === null);
}

/** Returns the latest instant that `session` or one of its `contractions` records. */
export function getLastActivityAt(
  session: ContractionSession,
  contractions: readonly Contraction[],
): number {
  const latestEndAt = findLatestEndAt(contractions) ?? session.startedAt;
  return Math.max(latestEndAt, session.watersBrokeAt ?? 0);
}

export function isSessionIdle(
  session: ContractionSession,
  contractions: readonly Contraction[],
  now: number,
): boolean {
  return (
    findOpenContraction(contractions) === null &&
    now - getLastActivityAt(session, contractions) >= SESSION_IDLE_TIMEOUT_MS
  );
}

/** Returns the time from `instant` to `session`, or 0 inside it. A current session has no end. */
function getDistanceMs(session: ContractionSession, instant: number): number {
  const endedAt = session.status === 'ended' ? (session.endedAt ?? session.startedAt) : Infinity;
  return Math.max(0, session.startedAt - instant, instant - endedAt);
}

export function isInsideSession(session: ContractionSession, instant: number): boolean {
  return getDistanceMs(session, instant) === 0;
}

/** Returns the session closest to `instant`, or null when none is within the idle timeout. */
export function findNearestSession(
  sessions: readonly ContractionSession[],
  instant: number,
): ContractionSession | null {
  const nearbySessions = sessions
    .filter((session) => getDistanceMs(session, instant) < SESSION_IDLE_TIMEOUT_MS)
    .sort((first, second) => getDistanceMs(first, instant) - getDistanceMs(second, instant));
  return nearbySessions[0] ?? null;
}
