import type { Contraction } from '@/domain/entry';
import {
  type CompletedContraction,
  findOpenContraction,
  isTooShort,
  validateOpenContractionStart,
} from '@/domain/labor/contractions';
import { assertNoIssues } from '@/domain/validation';

import type { CommandContext } from '../command-runner';
import { addEntry, deleteEntry, getEntry, updateEntry } from '../entries';
import { writeInCurrentSession } from './open-session';
import { readContractions } from './session-records';

async function getContraction(context: CommandContext, id: string): Promise<Contraction> {
  const entry = await getEntry(context, id);
  if (entry.type !== 'contraction') {
    throw new Error(`entry ${id} must be a contraction, found ${entry.type}`);
  }
  return entry;
}

/**
 * Starts a contraction at `tappedAt`, so that neither the command queue nor a retry delays it.
 * Returns the open contraction, which is the existing one if another tap started it first.
 */
export function startContraction(context: CommandContext, tappedAt: number): Promise<Contraction> {
  return writeInCurrentSession(context, async (session) => {
    const openContraction = findOpenContraction(await readContractions(context, session.id));
    if (openContraction) {
      return openContraction;
    }
    if (session.status !== 'active') {
      throw new Error(`session ${session.id} must be active, found ${session.status}`);
    }
    return addEntry(context, {
      type: 'contraction',
      childId: null,
      sessionId: session.id,
      startAt: Math.min(tappedAt, context.clock.getNow()),
      endAt: null,
      note: null,
    });
  });
}

/** Ends the contraction at `endAt`. Returns null after deleting one that is too short to count. */
export async function endContraction(
  context: CommandContext,
  id: string,
  endAt: number,
): Promise<CompletedContraction | null> {
  const contraction = await getContraction(context, id);
  const completedContraction = { ...contraction, endAt: contraction.endAt ?? endAt };
  if (isTooShort(completedContraction)) {
    await deleteEntry(context, id);
    return null;
  }
  return updateEntry(context, id, completedContraction);
}

export async function moveContractionStart(
  context: CommandContext,
  id: string,
  startAt: number,
): Promise<void> {
  const contraction = await getContraction(context, id);
  const contractions = await readContractions(context, contraction.sessionId);
  const otherContractions = contractions.filter((other) => other.id !== id);
  assertNoIssues(validateOpenContractionStart(startAt, otherContractions));
  await updateEntry(context, id, { ...contraction, startAt });
}
