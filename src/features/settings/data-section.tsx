import IconDeviceFloppy from '@tabler/icons-react-native/IconDeviceFloppy';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useNowEachMinute } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { CARE_ENTRY_TYPES, HEALTH_ENTRY_TYPES } from '@/file-formats/csv-export/csv-columns';
import { useProfile } from '@/state/app-state-hooks';

import { ExportRow } from './export-row';

export function DataSection(): ReactElement {
  const { formatDateTime } = useFormatter();
  const now = useNowEachMinute();
  const { lastBackupAt } = useProfile();
  return (
    <RowGroup
      title="Your data"
      footnote="Your entries are only on this phone. A new phone needs a backup file to get them."
    >
      <PressableRow
        glyph={IconDeviceFloppy}
        tone="sleep"
        label="Back up"
        description={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup: ${formatDateTime(lastBackupAt, now)}`
        }
        onPress={() => router.navigate('/backup')}
      />
      <PressableRow
        glyph={IconFileImport}
        tone="pump"
        label="Restore or import"
        description="From a backup or another tracker"
        onPress={() => router.navigate('/restore-or-import')}
      />
      <ExportRow
        label="Export CSV"
        description="Contractions, feeds, pumping, sleep and diapers"
        types={CARE_ENTRY_TYPES}
      />
      <ExportRow
        label="Export health CSV"
        description="Growth, medicine and temperature"
        types={HEALTH_ENTRY_TYPES}
      />
    </RowGroup>
  );
}
