import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

import type { ChildDetails } from '@/domain/child-validation';
import { IMPORT_SOURCES, type ImportSource } from '@/file-formats/import/import-result';

// Every id here is a function of the imported data. Changing how one is derived makes the next
// import duplicate the entries that were edited or deleted since the previous one.
const ID_NAMESPACE = parseUuid('6f1d3c52-8b0e-4a77-9c35-2e41d7a9b860');
const CHILD_ID_PREFIX = 'imported-';
const UNDO_MARKER_ID_PREFIX = 'undone-import-';

function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(JSON.stringify(parts), ID_NAMESPACE);
}

/** `occurrenceIndex` distinguishes the rows of one file that have the same `eventKey`. */
export function deriveEntryId(eventKey: string, occurrenceIndex: number): string {
  return deriveId('entry', eventKey, occurrenceIndex);
}

export function deriveSessionId(startAt: number): string {
  return deriveId('session', startAt);
}

export function deriveChildId({ name, birthDate }: ChildDetails): string {
  return CHILD_ID_PREFIX + deriveId('child', name?.toLowerCase() ?? '', birthDate);
}

export function isImportedChildId(childId: string): boolean {
  return childId.startsWith(CHILD_ID_PREFIX);
}

/** A repeated run has the same `eventKeys`, so one Undo covers an interrupted run and its rest. */
export function deriveImportId(source: ImportSource, eventKeys: readonly string[]): string {
  return `${source}/${deriveId('import', eventKeys.length, eventKeys.at(0) ?? '', eventKeys.at(-1) ?? '')}`;
}

export function getImportSource(importId: string): ImportSource | null {
  return IMPORT_SOURCES.find((source) => importId.startsWith(`${source}/`)) ?? null;
}

/**
 * A tombstone has only an id and a time. For each `deletedAt` that it uses, Undo adds a marker
 * tombstone with this id, which tells its tombstones apart from the user's own deletions.
 */
export function getUndoMarkerId(deletedAt: number): string {
  return `${UNDO_MARKER_ID_PREFIX}${deletedAt}`;
}
