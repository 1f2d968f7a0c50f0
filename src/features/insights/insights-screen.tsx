import type { ReactElement } from 'react';

import { ReadErrorState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

import { ChartsScreen } from './charts-screen';
import { useInsightsAccess } from './entitlement/use-insights-access';
import { LoadingIndicator } from './loading-indicator';
import { PaywallScreen } from './paywall/paywall-screen';

/** The Insights tab: the charts for a subscriber, and the paywall in their place otherwise. */
export function InsightsScreen(): ReactElement {
  const access = useInsightsAccess();
  if (access.status === 'entitled') {
    return <ChartsScreen isStoreSlow={access.isStoreSlow} onCheckStore={access.checkStore} />;
  }
  if (access.status === 'paywall') {
    const { hasExpired, isPurchasePending, close } = access;
    return (
      <PaywallScreen
        hasExpired={hasExpired}
        isPurchasePending={isPurchasePending}
        onClose={close}
      />
    );
  }
  return (
    <Screen hasTabBar header={<ScreenHeader title="Insights" />}>
      {access.status === 'error' ? <ReadErrorState onRetry={access.retry} /> : <LoadingIndicator />}
    </Screen>
  );
}
