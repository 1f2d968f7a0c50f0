import type { z } from 'zod/v3';

import type { RecordSet } from '@/domain/merge/record-set';
import type { StoredRecord } from '@/domain/stored-record';
import type { PickedFile } from '@/services/files';

import { MAXIMUM_ROW_COUNT, MAXIMUM_SIZE_BYTES } from '../file-limits';
import { type ProgressListener, runBatches } from '../run-batches';
import { type Backup, BACKUP_VERSION, BackupRefusalError, isBackupText } from './backup';
import {
  backupOutlineSchema,
  backupVersionSchema,
  childSchema,
  entrySchema,
  sessionSchema,
  tombstoneSchema,
  type UnparsedRecordSet,
} from './backup-schema';

function assertWithinLimit(name: string, value: number, maximum: number): void {
  if (value > maximum) {
    throw new BackupRefusalError(
      'too-large',
      `${name} must be at most ${maximum}, received ${value}`,
    );
  }
}

async function parseItems<T>(
  schema: z.ZodType<T>,
  items: readonly unknown[],
  onProgress?: ProgressListener,
): Promise<T[]> {
  const parsedItems: T[] = [];
  await runBatches(
    items,
    (batch) => batch.forEach((item) => parsedItems.push(schema.parse(item))),
    onProgress,
  );
  return parsedItems;
}

async function parseRecordSet<T extends StoredRecord>(
  schema: z.ZodType<T>,
  unparsedSet: UnparsedRecordSet,
  onProgress?: ProgressListener,
): Promise<RecordSet<T>> {
  const records = await parseItems(schema, unparsedSet.records, onProgress);
  const tombstones = await parseItems(tombstoneSchema, unparsedSet.tombstones);
  const ids = [...records, ...tombstones].map(({ id }) => id);
  if (new Set(ids).size !== ids.length) {
    throw new Error('an id occurs twice in one collection');
  }
  return { records, tombstones };
}

async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const json: unknown = JSON.parse(text);
  const { version } = backupVersionSchema.parse(json);
  if (version > BACKUP_VERSION) {
    const message = `version must be at most ${BACKUP_VERSION}, received ${version}`;
    throw new BackupRefusalError('newer-version', message);
  }
  const { createdAt, profile, children, sessions, entries } = backupOutlineSchema.parse(json);
  assertWithinLimit('the entry count', entries.records.length, MAXIMUM_ROW_COUNT);
  return {
    createdAt,
    profile,
    children: await parseRecordSet(childSchema, children),
    sessions: await parseRecordSet(sessionSchema, sessions),
    entries: await parseRecordSet(entrySchema, entries, onProgress),
  };
}

/** Reads and validates all of `file`. Rejects with a `BackupRefusalError` when it cannot be used. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  assertWithinLimit('sizeBytes', file.sizeBytes, MAXIMUM_SIZE_BYTES);
  const text = new TextDecoder().decode(await file.readBytes());
  if (!isBackupText(text)) {
    throw new BackupRefusalError(
      'not-a-backup',
      `${file.name} does not start with the format name`,
    );
  }
  try {
    return await parseBackup(text, onProgress);
  } catch (cause) {
    throw cause instanceof BackupRefusalError
      ? cause
      : new BackupRefusalError('damaged', `${file.name} is truncated or invalid`, { cause });
  }
}
