import { serializeBackup } from '@/file-formats/backup/backup';
import type { ProgressListener } from '@/file-formats/run-batches';
import type { OutgoingFile } from '@/services/files';

import type { CommandContext } from '../command-runner';
import { getToday } from '../get-today';
import { readSnapshot } from './read-snapshot';

export async function createBackupFile(
  context: CommandContext,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  const createdAt = context.clock.getNow();
  const snapshot = await readSnapshot(context, onProgress);
  return {
    name: `newborn-backup-${getToday(context)}.json`,
    mimeType: 'application/json',
    text: serializeBackup({ ...snapshot, createdAt }),
  };
}
