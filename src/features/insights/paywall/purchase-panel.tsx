import IconClock from '@tabler/icons-react-native/IconClock';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { PRIMARY_BUTTON_HEIGHT, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import type { PaywallResult } from '../entitlement/entitlement-service';
import { PURCHASE_PENDING_MESSAGE, STORE_FAILURE_MESSAGE } from '../entitlement/store-messages';
import { useRestorePurchases } from '../entitlement/use-restore-purchases';
import { PlanPicker } from './plan-picker';
import { useProducts } from './use-products';
import { usePurchase } from './use-purchase';

interface PurchasePanelProps {
  isPurchasePending: boolean;
  onClose: (result: PaywallResult) => void;
}

/** The plans and the Subscribe button, or the reason why they are not offered. */
export function PurchasePanel({ isPurchasePending, onClose }: PurchasePanelProps): ReactElement {
  const { colors } = useTheme();
  const { products, retry } = useProducts();
  const { status, purchasePlan } = usePurchase(onClose);
  const { isRestoring, restorePurchases } = useRestorePurchases();

  if (status === 'unsaved') {
    return (
      <Notice
        tone="danger"
        message="Your purchase went through, but this phone couldn’t save it. You won’t be charged again."
      >
        <Button label="Try again" size="compact" isBusy={isRestoring} onPress={restorePurchases} />
      </Notice>
    );
  }
  if (isPurchasePending || status === 'pending') {
    return <Notice glyph={IconClock} title="Almost there" message={PURCHASE_PENDING_MESSAGE} />;
  }
  if (products === 'loading') {
    return (
      <Card color="surfaceMuted" style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.textMuted} />
        <Text>Loading prices…</Text>
      </Card>
    );
  }
  if (!Array.isArray(products)) {
    return (
      <Notice
        glyph={IconCloudOff}
        title={STORE_FAILURE_MESSAGE}
        message="Subscribing needs a connection. Everything else works offline."
      >
        <Button label="Try again" size="compact" onPress={retry} />
      </Notice>
    );
  }
  return (
    <PlanPicker
      products={products}
      isPurchasing={status === 'purchasing'}
      onPurchase={purchasePlan}
    />
  );
}

const styles = StyleSheet.create({
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: PRIMARY_BUTTON_HEIGHT,
  },
});
