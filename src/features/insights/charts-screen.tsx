import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ChildSwitcher } from '@/components/child-switcher';
import { useConfirmation } from '@/components/confirmation-context';
import { EmptyState, ReadErrorState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import type { Child } from '@/domain/child';
import { PERIOD_DAY_COUNTS, type PeriodDayCount } from '@/domain/insights/insights';
import { useServices } from '@/state/app-context';
import { useSelectedChild } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';
import { useTheme } from '@/theme/theme';

import { InsightsCards } from './cards/insights-cards';
import { STORE_FAILURE_MESSAGE } from './entitlement/store-messages';
import { LoadingIndicator } from './loading-indicator';
import { useInsights } from './use-insights';

const PERIOD_CHOICES = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

function ChildInsights({
  child,
  dayCount,
}: {
  child: Child;
  dayCount: PeriodDayCount;
}): ReactElement {
  const query = useInsights(child, dayCount);
  switch (query.status) {
    case 'loading':
      return <LoadingIndicator />;
    case 'error':
      return <ReadErrorState onRetry={query.retry} />;
    case 'ready':
      return <InsightsCards insights={query.data} />;
  }
}

function ManageSubscriptionButton(): ReactElement {
  const { storeBilling } = useServices();
  const { showConfirmation } = useConfirmation();

  function openSubscriptionSettings(): void {
    storeBilling.openSubscriptionSettings().catch((error: unknown) => {
      console.warn(error);
      showConfirmation({ kind: 'information', message: STORE_FAILURE_MESSAGE });
    });
  }

  return (
    <Button
      label="Manage subscription"
      variant="plain"
      size="compact"
      onPress={openSubscriptionSettings}
    />
  );
}

interface ChartsScreenProps {
  isStoreSlow: boolean;
  onCheckStore: () => void;
}

/** Insights for a subscriber. */
export function ChartsScreen({ isStoreSlow, onCheckStore }: ChartsScreenProps): ReactElement {
  const { hasLargeText } = useTheme();
  const child = useSelectedChild();
  const childSwitcher = useChildSwitcher();
  const [dayCount, setDayCount] = useState<PeriodDayCount>(7);
  const periodControl = child && (
    <SegmentedControl
      label="Period"
      choices={PERIOD_CHOICES}
      value={dayCount}
      onChange={setDayCount}
    />
  );
  const header = (
    <>
      <ScreenHeader title="Insights">{!hasLargeText && periodControl}</ScreenHeader>
      {hasLargeText && periodControl}
      <ChildSwitcher {...childSwitcher} />
    </>
  );
  return (
    <Screen hasTabBar header={header}>
      {isStoreSlow && (
        <Notice title={STORE_FAILURE_MESSAGE} message="Insights stays unlocked in the meantime.">
          <Button label="Try again" size="compact" onPress={onCheckStore} />
        </Notice>
      )}
      {child ? (
        <ChildInsights child={child} dayCount={dayCount} />
      ) : (
        <EmptyState
          title="Nothing to chart yet"
          message="Insights shows trends in the feeds, sleep and diapers that you log for a baby."
        />
      )}
      <ManageSubscriptionButton />
    </Screen>
  );
}
