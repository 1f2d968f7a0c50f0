import type { TaskTexts } from '@/components/step-flow/task-step';
import { formatEntryCount } from '@/domain/format/count-text';
import { BackupRefusalError, type BackupRefusalCode } from '@/file-formats/backup/backup';
import { MAXIMUM_SIZE_MEGABYTES } from '@/file-formats/file-limits';

const REFUSAL_MESSAGES: Record<BackupRefusalCode, string> = {
  'not-a-backup':
    'That isn’t a backup from this app. Look for a file named “newborn-backup” and a date. For CSV or zip files, go back and choose “Import from another app”.',
  damaged:
    'This backup is incomplete or damaged. Copy it again, or make a new one on the other phone.',
  'newer-version':
    'This backup was made by a newer version of the app. Update the app, then open it again.',
  'too-large': `A backup can be up to ${MAXIMUM_SIZE_MEGABYTES} MB and 200,000 entries, and this file is larger.`,
};

/** A deletion is named in the title, since its list can be below the visible part of the screen. */
export function getPreviewTitle(addedCount: number, deletedCount: number): string {
  if (deletedCount === 0) {
    return addedCount === 0 ? 'No new entries' : `Adds ${formatEntryCount(addedCount)}`;
  }
  return addedCount === 0
    ? `Deletes ${formatEntryCount(deletedCount)}`
    : `Adds ${formatEntryCount(addedCount)}, deletes\u00a0${deletedCount.toLocaleString()}`;
}

export const RESTORE_TASK_TEXTS: TaskTexts = {
  source: 'the backup',
  writingTitle: 'Restoring',
  writeFailureTitle: 'The restore didn’t finish',
  describeRefusal: (error) =>
    error instanceof BackupRefusalError
      ? { title: 'Nothing restored', message: REFUSAL_MESSAGES[error.code] }
      : null,
};
