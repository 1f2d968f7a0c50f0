import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { useNowEachMinute } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import { SwitchRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { SummaryCard } from '@/components/step-flow/summary-card';
import { ValueRow } from '@/components/value-row';
import { type Child, getChildDisplayName, sortChildren } from '@/domain/child';
import type { MergePreview } from '@/domain/merge/merge-preview';
import type { Backup } from '@/file-formats/backup/backup';
import { useChildren } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { RecordRows } from './record-rows';
import { getPreviewTitle } from './restore-text';

interface ChangeRowsProps {
  preview: MergePreview;
  backupChildren: readonly Child[];
}

/** Lists what changes besides the added and deleted entries. Renders nothing when nothing does. */
function ChangeRows({ preview, backupChildren }: ChangeRowsProps): ReactElement | null {
  const { addedChildren, changedEntryCount, endedTimerCount } = preview;
  const addedNames = addedChildren.map((child) => getChildDisplayName(child, backupChildren));
  const counts = [
    { label: 'Entries changed', count: changedEntryCount },
    { label: 'Running timers ended', count: endedTimerCount },
  ].filter(({ count }) => count > 0);
  if (addedNames.length === 0 && counts.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {addedNames.length > 0 && (
        <ValueRow
          label={addedNames.length === 1 ? 'Child added' : 'Children added'}
          value={addedNames.join(', ')}
        />
      )}
      {counts.map(({ label, count }) => (
        <ValueRow key={label} label={label} value={count.toLocaleString()} />
      ))}
    </RowGroup>
  );
}

interface RestorePreviewStepProps {
  header: ReactNode;
  backup: Backup;
  preview: MergePreview;
  isMerge: boolean;
  onConfirm: (revivesDeletedRecords: boolean) => void;
}

export function RestorePreviewStep({
  header,
  backup,
  preview,
  isMerge,
  onConfirm,
}: RestorePreviewStepProps): ReactElement {
  const { formatDateTime } = useFormatter();
  const now = useNowEachMinute();
  const localChildren = useChildren();
  const [revivesDeletedRecords, setRevivesDeletedRecords] = useState(false);
  const backupChildren = sortChildren(backup.children.records);
  const { addedEntries, deleted, revivable } = preview;
  const footer = (
    <Button
      label={isMerge ? 'Combine' : 'Restore'}
      onPress={() => onConfirm(revivesDeletedRecords)}
    />
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <SummaryCard
        addedEntries={addedEntries}
        source={`Backup · ${preventBreaksAroundNumbers(formatDateTime(backup.createdAt, now))}`}
        title={getPreviewTitle(addedEntries.length, deleted.entries.length)}
        message={
          isMerge
            ? 'Where an entry differs, the later change is kept. Your settings stay as they are.'
            : 'Your entries and settings return as they were when it was made.'
        }
      />
      <ChangeRows preview={preview} backupChildren={backupChildren} />
      <RecordRows
        title="Will be deleted from this phone"
        records={deleted}
        family={localChildren}
      />
      <RecordRows
        title="Deleted on this phone, still in the backup"
        records={revivable}
        family={backupChildren}
      >
        <SwitchRow
          label="Bring these back"
          isOn={revivesDeletedRecords}
          onChange={setRevivesDeletedRecords}
        />
      </RecordRows>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
