import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useChildren } from '@/state/app-state-hooks';
import { useTheme } from '@/theme/theme';

import type { PaywallResult } from '../entitlement/entitlement-service';
import { useRestorePurchases } from '../entitlement/use-restore-purchases';
import { RENEWAL_TERMS } from './legal-documents';
import { LegalLinks } from './legal-links';
import { PaywallHero, PaywallPreview } from './paywall-preview';
import { PurchasePanel } from './purchase-panel';

interface PaywallScreenProps {
  hasExpired: boolean;
  isPurchasePending: boolean;
  onClose: (result: PaywallResult) => void;
}

export function PaywallScreen({
  hasExpired,
  isPurchasePending,
  onClose,
}: PaywallScreenProps): ReactElement {
  const { hasLargeText } = useTheme();
  const hasChild = useChildren().length > 0;
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const header = (
    <ScreenHeader title="Insights">
      <Button
        label="Restore"
        accessibilityLabel="Restore purchases"
        variant="neutral"
        size="compact"
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
    </ScreenHeader>
  );
  // With large text a pinned panel would fill the screen, so it scrolls with the content.
  const purchasePanel = <PurchasePanel isPurchasePending={isPurchasePending} onClose={onClose} />;
  return (
    <Screen hasTabBar header={header} footer={hasLargeText ? null : purchasePanel}>
      <PaywallHero />
      {hasExpired && (
        <Notice
          title="Your subscription has ended"
          message="All your entries are still in History."
        />
      )}
      {!hasChild && (
        <Notice message="Insights charts a baby’s feeds, sleep and diapers. There’s no need to subscribe before you log those." />
      )}
      {hasLargeText && purchasePanel}
      <PaywallPreview />
      <Text variant="footnote" color="textMuted" align="center">
        {RENEWAL_TERMS}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
