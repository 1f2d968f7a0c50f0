import { type ContractionSession, findCurrentSession } from '@/domain/contraction-session';
import { type Contraction, filterByType } from '@/domain/entry';

import type { CommandContext } from '../command-runner';

export async function readCurrentSession({
  database,
}: CommandContext): Promise<ContractionSession | null> {
  return findCurrentSession(await database.sessions.findAll());
}

/** Returns the contractions of the session that has `sessionId`, oldest first. */
export async function readContractions(
  { database }: CommandContext,
  sessionId: string,
): Promise<Contraction[]> {
  return filterByType(await database.entries.findBySession(sessionId), 'contraction');
}
