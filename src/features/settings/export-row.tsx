import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCsvFiles } from '@/commands/export-csv';
import { ProgressBar } from '@/components/progress-bar';
import { PressableRow } from '@/components/row';
import { usePerformAction } from '@/components/use-perform-action';
import type { EntryType } from '@/domain/entry';
import { useRunCommand, useServices } from '@/state/app-context';
import { SPACING } from '@/theme/spacing';

interface ExportRowProps {
  label: string;
  description: string;
  types: readonly EntryType[];
}

export function ExportRow({ label, description, types }: ExportRowProps): ReactElement {
  const { fileSharer } = useServices();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const [progress, setProgress] = useState<number | null>(null);

  async function exportFiles(): Promise<void> {
    setProgress(0);
    const files = await runCommand((context) =>
      createCsvFiles(context, types, setProgress),
    ).finally(() => setProgress(null));
    await fileSharer.shareFiles(files);
  }

  return (
    <View>
      <PressableRow
        glyph={IconFileSpreadsheet}
        tone="diaper"
        label={label}
        description={description}
        isDisabled={progress !== null}
        onPress={() => performAction(exportFiles, 'Couldn’t export')}
      />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label="Preparing your files" fraction={progress} tone="diaper" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.md },
});
