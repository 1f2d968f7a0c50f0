import IconReceipt from '@tabler/icons-react-native/IconReceipt';
import type { ReactElement } from 'react';

import { PressableRow } from '@/components/row';

import { useRestorePurchases } from './entitlement/use-restore-purchases';

export function RestorePurchasesRow(): ReactElement {
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <PressableRow
      label="Restore purchases"
      glyph={IconReceipt}
      value={isRestoring ? 'Checking…' : undefined}
      valueColor="textMuted"
      hasChevron={false}
      isDisabled={isRestoring}
      onPress={restorePurchases}
    />
  );
}
