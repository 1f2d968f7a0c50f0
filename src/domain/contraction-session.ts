import type { StoredRecord } from './stored-record';

export const LABOR_PATTERNS = ['511', '411', '311'] as const;
export type LaborPattern = (typeof LABOR_PATTERNS)[number];

export const SESSION_STATUSES = ['active', 'hospital', 'ended'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export interface ContractionSession extends StoredRecord {
  startedAt: number;
  endedAt: number | null;
  status: SessionStatus;
  pattern: LaborPattern;
  patternMetAt: number | null;
  watersBrokeAt: number | null;
}

/** Returns the latest session whose status is `active` or `hospital`. */
export function findCurrentSession(
  sessions: readonly ContractionSession[],
): ContractionSession | null {
  const currentSessions = sessions.filter(({ status }) => status !== 'ended');
  return currentSessions.sort((first, second) => second.startedAt - first.startedAt)[0] ?? null;
}
