import { addDays, getLocalDate } from '../calendar';
import type { Child } from '../child';
import type { ContractionSession } from '../contraction-session';
import { type Entry, filterByType, isOpenTimer, isTimerEntry, type TimerEntry } from '../entry';
import { deriveSession, getLastActivityAt } from '../labor/session-rules';
import { finishNursing } from '../newborn/nursing-timer';
import { getRecordSetChanges, indexById } from './record-set';

// A correction is dated 1 ms after the record, not at the current time. Both phones then compute
// the same record, and any real change on either phone is later and replaces it.

function sortByStart<T extends { id: string }>(
  items: readonly T[],
  getStart: (item: T) => number,
): T[] {
  return [...items].sort(
    (first, second) => getStart(first) - getStart(second) || (first.id < second.id ? -1 : 1),
  );
}

function endTimer(timer: TimerEntry, endAt: number): TimerEntry {
  const endedTimer =
    timer.type === 'nursing'
      ? finishNursing(timer, endAt)
      : { ...timer, endAt: Math.max(timer.startAt, endAt) };
  return { ...endedTimer, updatedAt: timer.updatedAt + 1 };
}

/**
 * Returns, ended, each open timer that a later open timer of its type and child supersedes, and
 * each open contraction of a session that is no longer active.
 */
export function endConflictingTimers(
  entries: readonly Entry[],
  sessions: readonly ContractionSession[],
): TimerEntry[] {
  const sessionsById = indexById(sessions);
  const openTimers = sortByStart(
    entries.filter(isTimerEntry).filter(isOpenTimer),
    (timer) => timer.startAt,
  );
  return openTimers.flatMap((timer, index) => {
    const session = timer.type === 'contraction' ? sessionsById.get(timer.sessionId) : undefined;
    const nextTimer = openTimers
      .slice(index + 1)
      .find(({ type, childId }) => type === timer.type && childId === timer.childId);
    const endAt = session?.endedAt ?? nextTimer?.startAt;
    return endAt === undefined ? [] : [endTimer(timer, endAt)];
  });
}

function isBornDuring(child: Child, session: ContractionSession): boolean {
  // The extra day covers every time zone.
  const earliestDate = addDays(getLocalDate(session.startedAt, 'UTC'), -1);
  return child.createdAt >= session.startedAt && child.birthDate >= earliestDate;
}

function getContractions(entries: readonly Entry[], session: ContractionSession) {
  const contractions = filterByType(entries, 'contraction').filter(
    ({ sessionId }) => sessionId === session.id,
  );
  return sortByStart(contractions, ({ startAt }) => startAt);
}

/** Returns, ended, each current session that a later session or a birth supersedes. */
export function endConflictingSessions(
  sessions: readonly ContractionSession[],
  entries: readonly Entry[],
  children: readonly Child[],
): ContractionSession[] {
  const currentSessions = sortByStart(
    sessions.filter(({ status }) => status !== 'ended'),
    ({ startedAt }) => startedAt,
  );
  return currentSessions
    .filter(
      (session) =>
        session !== currentSessions.at(-1) ||
        children.some((child) => isBornDuring(child, session)),
    )
    .map((session) => ({
      ...session,
      status: 'ended',
      endedAt: session.endedAt ?? getLastActivityAt(session, getContractions(entries, session)),
      updatedAt: session.updatedAt + 1,
    }));
}

/** Returns the `sessions` whose derived fields no longer agree with `entries`, recomputed. */
export function recomputeSessions(
  sessions: readonly ContractionSession[],
  entries: readonly Entry[],
): ContractionSession[] {
  const contractions = filterByType(entries, 'contraction');
  const records = sessions.map((session) =>
    deriveSession(session, getContractions(contractions, session)),
  );
  const changes = getRecordSetChanges(
    { records: sessions, tombstones: [] },
    { records, tombstones: [] },
  );
  return changes.records.map((session) => ({ ...session, updatedAt: session.updatedAt + 1 }));
}
