import type { ContractionSession } from '@/domain/contraction-session';
import type { Contraction } from '@/domain/entry';
import { deriveSession } from '@/domain/labor/session-rules';
import { PROFILE_ID } from '@/domain/profile';
import type { Database } from '@/database/database';

import { createContraction, createProfile, createSession } from './factories';
import { parseInstant } from './instants';

/** 39 weeks, 3 days on the date of `LABOR_NOW`. */
const TERM_DUE_DATE = '2027-01-15';
/** One hour after the start of the default contraction series. */
export const LABOR_NOW = parseInstant('2027-01-11T04:00');

/** Returns a contraction that has been open for `elapsedMs` at `LABOR_NOW`. */
export function createOpenContraction(elapsedMs: number): Contraction {
  return createContraction({ startAt: LABOR_NOW - elapsedMs, endAt: null });
}

/** Returns test options for a full-term pregnancy without a session. */
export function createPregnancyData() {
  return { now: LABOR_NOW, profile: createProfile({ dueDate: TERM_DUE_DATE }) };
}

/** Returns test options for a full-term labor whose session holds `contractions`. */
export function createLaborData(
  contractions: Contraction[],
  sessionOverrides: Partial<ContractionSession> = {},
) {
  const timestamps = { startedAt: LABOR_NOW, updatedAt: 0 };
  const session = createSession({ ...timestamps, ...sessionOverrides });
  const stage = session.status === 'ended' ? 'pregnancy' : 'labor';
  return {
    now: LABOR_NOW,
    profile: createProfile({ dueDate: TERM_DUE_DATE, stage }),
    sessions: [deriveSession(session, contractions)],
    entries: contractions,
  };
}

/** Returns the stored stage, sessions and entries, the last oldest first. */
export async function readLaborState({ database }: { database: Database }) {
  const profile = await database.profile.findById(PROFILE_ID);
  return {
    stage: profile?.stage,
    sessions: await database.sessions.findAll(),
    entries: await database.entries.find({ order: 'oldest-first' }),
  };
}
