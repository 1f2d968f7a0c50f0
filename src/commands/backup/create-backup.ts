import { getLocalDate } from '@/domain/calendar';
import { serializeBackup } from '@/file-formats/backup/backup';
import type { OutgoingFile } from '@/services/files';

import type { CommandContext } from '../command-runner';
import type { ProgressListener } from '@/file-formats/run-batches';
import { readSnapshot } from './read-snapshot';

export async function createBackupFile(
  context: CommandContext,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  const createdAt = context.clock.getNow();
  const date = getLocalDate(createdAt, context.localization.getSettings().timeZone);
  const snapshot = await readSnapshot(context, onProgress);
  return {
    name: `newborn-backup-${date}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ ...snapshot, createdAt }),
  };
}
