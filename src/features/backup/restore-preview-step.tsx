import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { useNowEachMinute } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { QuestionCard } from '@/components/question-card';
import { Row, SwitchRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { getChildDisplayName, sortChildren } from '@/domain/child';
import type { MergePreview } from '@/domain/merge/merge-preview';
import type { Backup } from '@/file-formats/backup/backup';
import { useAppState, useChildren } from '@/state/app-state-hooks';
import { SPACING } from '@/theme/spacing';

import { RecordRows } from './record-rows';

function ValueRow({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <Row label={label}>
      <Text variant="bodyBold" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

interface RestorePreviewStepProps {
  header: ReactNode;
  backup: Backup;
  preview: MergePreview;
  onConfirm: (revivesDeletedRecords: boolean) => void;
}

export function RestorePreviewStep({
  header,
  backup,
  preview,
  onConfirm,
}: RestorePreviewStepProps): ReactElement {
  const { formatDateTime } = useFormatter();
  const now = useNowEachMinute();
  const localChildren = useChildren();
  const isMerge = useAppState((state) => state.profile !== null);
  const [revivesDeletedRecords, setRevivesDeletedRecords] = useState(false);
  const backupChildren = sortChildren(backup.children.records);
  const addedNames = preview.addedChildren.map((child) =>
    getChildDisplayName(child, backupChildren),
  );

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <Button
          label={isMerge ? 'Combine' : 'Restore'}
          onPress={() => onConfirm(revivesDeletedRecords)}
        />
      }
    >
      <QuestionCard
        title={isMerge ? 'Combine with this phone?' : 'Restore this backup?'}
        message={
          isMerge
            ? 'Where an entry differs, the later change is kept. Your settings stay as they are.'
            : 'Your entries and settings return as they were when it was made.'
        }
      />
      <RowGroup>
        <ValueRow label="Backup made" value={formatDateTime(backup.createdAt, now)} />
        {addedNames.length > 0 && <ValueRow label="Children added" value={addedNames.join(', ')} />}
        <ValueRow label="Entries added" value={preview.addedEntryCount} />
        {isMerge && <ValueRow label="Entries changed" value={preview.changedEntryCount} />}
        {isMerge && <ValueRow label="Entries deleted" value={preview.deleted.entries.length} />}
        {preview.endedTimerCount > 0 && (
          <ValueRow label="Running timers ended" value={preview.endedTimerCount} />
        )}
      </RowGroup>
      <RecordRows
        title="Will be deleted from this phone"
        records={preview.deleted}
        family={localChildren}
      />
      <RecordRows
        title="Deleted on this phone, still in the backup"
        records={preview.revivable}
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
  value: { flexShrink: 1 },
});
