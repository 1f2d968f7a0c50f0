import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconRestore from '@tabler/icons-react-native/IconRestore';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { BackButton, ScreenHeader } from '@/components/screen-header';
import { StatusScreen } from '@/components/status-screen';

export function RestoreOrImportScreen(): ReactElement {
  return (
    <StatusScreen
      header={<ScreenHeader title="Restore or import" leading={<BackButton />} />}
      title="Bring your history"
      message="You’ll see what would change before anything does."
    >
      <RowGroup>
        <PressableRow
          glyph={IconRestore}
          tone="sleep"
          label="Restore a backup"
          description="From an old phone or your partner’s"
          onPress={() => router.navigate('/restore')}
        />
        <PressableRow
          glyph={IconFileImport}
          tone="pump"
          label="Import from another app"
          description="From its CSV or zip export"
          onPress={() => router.navigate('/import')}
        />
      </RowGroup>
    </StatusScreen>
  );
}
