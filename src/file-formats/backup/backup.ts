import type { Snapshot } from '@/domain/merge/history';

const BACKUP_FORMAT_NAME = 'newborn-backup';
/** Increase this for any change that an earlier release could misread. */
export const BACKUP_VERSION = 1;

export interface Backup extends Snapshot {
  createdAt: number;
}

export type BackupRefusalCode = 'not-a-backup' | 'damaged' | 'newer-version' | 'too-large';

export class BackupRefusalError extends Error {
  readonly code: BackupRefusalCode;

  constructor(code: BackupRefusalCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BackupRefusalError';
    this.code = code;
  }
}

export function serializeBackup({
  createdAt,
  profile,
  children,
  sessions,
  entries,
}: Backup): string {
  // `format` comes first, so that a truncated file can still be recognized as a backup.
  const header = { format: BACKUP_FORMAT_NAME, version: BACKUP_VERSION, createdAt };
  return JSON.stringify({ ...header, profile, children, sessions, entries });
}

/** Returns true when `text` starts like a backup, even if the rest is missing. */
export function isBackupText(text: string): boolean {
  const prefix = text.slice(0, 200).trimStart();
  return prefix.startsWith('{') && prefix.includes(`"${BACKUP_FORMAT_NAME}"`);
}
