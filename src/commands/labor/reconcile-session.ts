import type { ContractionSession } from '@/domain/contraction-session';
import type { Contraction } from '@/domain/entry';
import { findOpenContraction, isTooShort } from '@/domain/labor/contractions';
import { createActiveSession, deriveSession, isSessionEmpty } from '@/domain/labor/session-rules';
import { createDefaultProfile } from '@/domain/profile';
import { areRecordsEqual, createTombstone, getNextUpdatedAt } from '@/domain/stored-record';

import type { CommandContext } from '../command-runner';
import { readProfile } from '../read-profile';
import { leaveLaborStage } from './labor-stage';
import { readContractions } from './session-records';

type SessionChanges = Partial<
  Pick<ContractionSession, 'status' | 'endedAt' | 'pattern' | 'watersBrokeAt'>
>;

/** Ends `contraction` at `endAt`, or deletes it when that would make it too short to count. */
async function closeContraction(
  { database, clock }: CommandContext,
  contraction: Contraction,
  endAt: number,
): Promise<void> {
  const now = clock.getNow();
  if (isTooShort({ startAt: contraction.startAt, endAt })) {
    await database.entries.write([], [createTombstone(contraction, now)]);
  } else {
    await database.entries.write([
      { ...contraction, endAt, updatedAt: getNextUpdatedAt(contraction, now) },
    ]);
  }
}

/** Returns the contractions of `session`, after closing one that is open outside an active session. */
async function settleContractions(
  context: CommandContext,
  session: ContractionSession,
): Promise<Contraction[]> {
  const contractions = await readContractions(context, session.id);
  const openContraction = findOpenContraction(contractions);
  if (session.status === 'active' || !openContraction) {
    return contractions;
  }
  await closeContraction(context, openContraction, session.endedAt ?? context.clock.getNow());
  return readContractions(context, session.id);
}

/**
 * Applies `changes` to `storedSession` and recomputes its derived fields. A session that is then
 * empty is deleted and returned; otherwise the result is null. Nothing unchanged is written.
 */
export async function updateSession(
  context: CommandContext,
  storedSession: ContractionSession,
  changes: SessionChanges,
): Promise<ContractionSession | null> {
  const { database, clock } = context;
  const changedSession = { ...storedSession, ...changes };
  const contractions = await settleContractions(context, changedSession);
  const session = deriveSession(changedSession, contractions);
  const updatedAt = getNextUpdatedAt(storedSession, clock.getNow());
  if (isSessionEmpty(session, contractions)) {
    await database.sessions.write([], [{ id: session.id, deletedAt: updatedAt }]);
    if (session.status === 'active') {
      await leaveLaborStage(context);
    }
    return { ...session, updatedAt };
  }
  if (!areRecordsEqual(session, storedSession)) {
    // A backup merge recomputes derived fields, so they must not override the other phone's change.
    const isOnlyDerived = areRecordsEqual(changedSession, storedSession);
    await database.sessions.write([
      { ...session, updatedAt: isOnlyDerived ? storedSession.updatedAt + 1 : updatedAt },
    ]);
  }
  return null;
}

async function createEndedSession(context: CommandContext, sessionId: string): Promise<void> {
  const { database, clock, localization } = context;
  const now = clock.getNow();
  const profile = await readProfile(context);
  const { pattern } = profile ?? createDefaultProfile(localization.getSettings(), now);
  const session = { ...createActiveSession(sessionId, pattern, now), status: 'ended' as const };
  const contractions = await settleContractions(context, session);
  const [firstContraction] = contractions;
  if (firstContraction) {
    // Dated like its contractions, the session of an import loses a backup merge to its original.
    const { updatedAt } = firstContraction;
    await database.sessions.write([{ ...deriveSession(session, contractions), updatedAt }]);
  }
}

/**
 * Makes the session that has `sessionId` agree with its contractions, after any write to them.
 * Contractions without a stored session, such as imported ones, get an ended session. Returns the
 * session if it was deleted for being empty, and otherwise null.
 */
export async function reconcileSession(
  context: CommandContext,
  sessionId: string,
): Promise<ContractionSession | null> {
  const storedSession = await context.database.sessions.findById(sessionId);
  if (storedSession) {
    return updateSession(context, storedSession, {});
  }
  await createEndedSession(context, sessionId);
  return null;
}
