import type { Contraction, EntryDraft } from '@/domain/entry';
import { validateEntry } from '@/domain/entry-validation';
import { validateContractionDuration } from '@/domain/labor/contractions';
import { PATTERN_WINDOW_MS } from '@/domain/labor/labor-pattern';
import { findNearestSession, isInsideSession } from '@/domain/labor/session-rules';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from '../command-runner';
import { addEntry } from '../entries';
import { readProfile } from '../read-profile';
import { writeInCurrentSession } from './open-session';

export interface MissedContraction {
  startAt: number;
  endAt: number;
  note: string | null;
}

function createDraft(values: MissedContraction, sessionId: string): EntryDraft<Contraction> {
  const { startAt, endAt, note } = values;
  return { type: 'contraction', childId: null, sessionId, startAt, endAt, note };
}

/**
 * Adds a completed contraction to the session that was running at its start. Outside every session,
 * one from the last hour of a pregnancy joins or opens the current session, and an older one joins
 * the nearest session or gets an ended session of its own.
 */
export async function addMissedContraction(
  context: CommandContext,
  values: MissedContraction,
): Promise<Contraction> {
  const now = context.clock.getNow();
  const newSessionId = context.createId();
  assertNoIssues(validateEntry(createDraft(values, newSessionId), now));
  assertNoIssues(validateContractionDuration(values));

  const profile = await readProfile(context);
  const sessions = await context.database.sessions.findAll();
  const isRecent = now - values.startAt <= PATTERN_WINDOW_MS;
  const isInsideAnySession = sessions.some((session) => isInsideSession(session, values.startAt));
  if (isRecent && !isInsideAnySession && profile?.stage !== 'newborn') {
    return writeInCurrentSession(context, ({ id }) => addEntry(context, createDraft(values, id)));
  }
  const sessionId = findNearestSession(sessions, values.startAt)?.id ?? newSessionId;
  return addEntry(context, createDraft(values, sessionId));
}
