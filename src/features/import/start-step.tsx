import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PastImport, readPastImports } from '@/commands/import/past-imports';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useFormatter } from '@/components/environment';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { formatEntryCount } from '@/domain/format/count-text';
import { IMPORT_SOURCES, type ImportSource } from '@/file-formats/import/import-result';
import { IMPORT_SOURCE_LABELS } from '@/file-formats/import/import-text';
import { useLiveQuery } from '@/state/use-live-query';
import { SPACING } from '@/theme/spacing';

import { formatStartRange } from './import-screen-text';
import { UndoImportDialog } from './undo-import-dialog';

const FILE_HINTS: Record<ImportSource, string> = {
  huckleberry: 'CSV file',
  'baby-tracker': 'Zip or CSV files',
  nara: 'CSV file',
  glow: 'Zip or CSV files',
  'baby-buddy': 'CSV files',
  newborn: 'CSV files',
};

function PastImportRows({ onUndo }: { onUndo: (importId: string) => void }): ReactElement | null {
  const formatter = useFormatter();
  const query = useLiveQuery(readPastImports);
  const [selectedImport, setSelectedImport] = useState<PastImport | null>(null);

  if (query.status === 'error') {
    return (
      <Notice message="Couldn’t load your earlier imports.">
        <Button label="Try again" variant="neutral" size="compact" onPress={query.retry} />
      </Notice>
    );
  }
  if (query.status === 'loading' || query.data.length === 0) {
    return null;
  }
  return (
    <>
      <RowGroup title="Earlier imports">
        {query.data.map((pastImport) => {
          const { importId, source, entryCount, startRange } = pastImport;
          const label = `${formatEntryCount(entryCount)} from ${IMPORT_SOURCE_LABELS[source]}`;
          return (
            <View key={importId} style={styles.row}>
              <View style={styles.texts}>
                <Text>{label}</Text>
                <Text variant="caption" color="textMuted">
                  {formatStartRange(startRange, formatter)}
                </Text>
              </View>
              <Button
                label="Undo"
                accessibilityLabel={`Undo ${label}`}
                variant="neutral"
                size="compact"
                onPress={() => setSelectedImport(pastImport)}
              />
            </View>
          );
        })}
      </RowGroup>
      {selectedImport && (
        <UndoImportDialog
          onConfirm={() => onUndo(selectedImport.importId)}
          onCancel={() => setSelectedImport(null)}
        />
      )}
    </>
  );
}

interface StartStepProps {
  header: ReactNode;
  onChooseFiles: () => void;
  onUndo: (importId: string) => void;
}

export function StartStep({ header, onChooseFiles, onUndo }: StartStepProps): ReactElement {
  return (
    <Screen
      header={header}
      footer={<Button label="Choose files" glyph={IconFileImport} onPress={onChooseFiles} />}
    >
      <EmptyState
        title="Bring your history along"
        message="Export it from the other app, then choose the files here. You’ll see a preview before anything is added."
      />
      <PastImportRows onUndo={onUndo} />
      <RowGroup title="Works with" footnote="Files are read on this phone and never leave it.">
        {IMPORT_SOURCES.map((source) => (
          <Row key={source} label={IMPORT_SOURCE_LABELS[source]}>
            <Text color="textMuted">{FILE_HINTS[source]}</Text>
          </Row>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
