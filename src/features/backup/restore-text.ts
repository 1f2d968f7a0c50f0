import { BackupRefusalError, type BackupRefusalCode } from '@/file-formats/backup/backup';
import { MAXIMUM_SIZE_MEGABYTES } from '@/file-formats/file-limits';

export type RestoreTaskName = 'reading' | 'comparing' | 'writing';

interface StatusText {
  title: string;
  message: string;
}

const NOTHING_CHANGES_TEXT = 'Nothing changes until you’ve seen the preview.';

export const RUNNING_TEXTS: Record<RestoreTaskName, StatusText> = {
  reading: { title: 'Reading the backup', message: NOTHING_CHANGES_TEXT },
  comparing: { title: 'Comparing with this phone', message: NOTHING_CHANGES_TEXT },
  writing: { title: 'Restoring', message: 'Keep the app open for a moment.' },
};

const FAILURE_TEXTS: Record<RestoreTaskName, StatusText> = {
  reading: {
    title: 'Couldn’t open the file',
    message: 'Nothing was changed. If it’s in cloud storage, download it to this phone first.',
  },
  comparing: { title: 'Couldn’t check your entries', message: 'Nothing was changed.' },
  writing: {
    title: 'The restore didn’t finish',
    message:
      'Check that your phone has free space. Trying again adds what’s missing, and nothing twice.',
  },
};

const REFUSAL_MESSAGES: Record<BackupRefusalCode, string> = {
  'not-a-backup':
    'That isn’t a backup from this app. A backup’s name starts with “newborn-backup”. For CSV or zip files, use “Import from another app”.',
  damaged:
    'This backup is incomplete or damaged. Copy it again, or make a new one on the other phone.',
  'newer-version':
    'This backup was made by a newer version of the app. Update the app, then open it again.',
  'too-large': `A backup can be up to ${MAXIMUM_SIZE_MEGABYTES} MB and 200,000 entries, and this file is larger.`,
};

export function getFailureText(taskName: RestoreTaskName, error: unknown): StatusText {
  return error instanceof BackupRefusalError
    ? { title: 'Nothing was restored', message: REFUSAL_MESSAGES[error.code] }
    : FAILURE_TEXTS[taskName];
}
