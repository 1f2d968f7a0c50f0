import IconShare2 from '@tabler/icons-react-native/IconShare2';
import { type ReactElement, useState } from 'react';

import { createBackupFile } from '@/commands/backup/create-backup';
import { updateProfile } from '@/commands/update-profile';
import { Button } from '@/components/button';
import { useNowEachMinute } from '@/components/clock-hooks';
import { ConfirmDialog } from '@/components/confirm-dialog';
import type { Confirmation } from '@/components/confirmation-context';
import { useFormatter } from '@/components/environment';
import { RowGroup } from '@/components/row-group';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { StatusScreen } from '@/components/status-screen';
import { usePerformAction } from '@/components/use-perform-action';
import { ValueRow } from '@/components/value-row';
import { useRunCommand, useServices } from '@/state/app-context';
import { useProfile } from '@/state/app-state-hooks';

export function BackupScreen(): ReactElement {
  const { clock, fileSharer } = useServices();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { formatDateTime } = useFormatter();
  const now = useNowEachMinute();
  const { lastBackupAt } = useProfile();
  const [progress, setProgress] = useState<number | null>(null);
  const [unconfirmedBackupAt, setUnconfirmedBackupAt] = useState<number | null>(null);

  async function recordBackup(backupAt: number): Promise<Confirmation> {
    await runCommand((context) => updateProfile(context, { lastBackupAt: backupAt }));
    return { message: 'Backup shared' };
  }

  async function shareBackup(): Promise<Confirmation | void> {
    const backupAt = clock.getNow();
    setProgress(0);
    const file = await runCommand((context) => createBackupFile(context, setProgress)).finally(() =>
      setProgress(null),
    );
    const outcome = await fileSharer.shareFiles([file]);
    if (outcome === 'shared') {
      return recordBackup(backupAt);
    }
    if (outcome === 'unknown') {
      setUnconfirmedBackupAt(backupAt);
    }
  }

  const footer = (
    <Button
      label="Save or send a backup"
      glyph={IconShare2}
      isBusy={progress !== null}
      onPress={() => performAction(shareBackup, 'Couldn’t make the backup')}
    />
  );
  return (
    <StatusScreen
      header={<ScreenHeader title="Back up" leading={<BackButton />} />}
      footer={footer}
      sceneVariant="night"
      title="It’s all in one file"
      message="A new phone needs this file to get your entries, so keep it somewhere other than this phone."
      progressFraction={progress}
    >
      <RowGroup footnote="Your partner can open it too, to combine what you both logged. Anyone with the file can read it.">
        <ValueRow
          label="Last backup"
          value={lastBackupAt === null ? 'Never' : formatDateTime(lastBackupAt, now)}
        />
      </RowGroup>
      {unconfirmedBackupAt !== null && (
        <ConfirmDialog
          title="Did you save or send the backup?"
          confirmLabel="Yes"
          cancelLabel="Not yet"
          isDestructive={false}
          onConfirm={() => {
            setUnconfirmedBackupAt(null);
            performAction(() => recordBackup(unconfirmedBackupAt));
          }}
          onCancel={() => setUnconfirmedBackupAt(null)}
        />
      )}
    </StatusScreen>
  );
}
