import { router } from 'expo-router';
import { Button } from '@/components/button';
import type { ReactElement } from 'react';

import { ChildSwitcher } from '@/components/child-switcher';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { LiveSessionCard } from '@/features/labor/live-session-card';
import { PregnancyHomeScreen } from '@/features/pregnancy/pregnancy-home-screen';
import { useHomeChild } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';

export default function HomeRoute(): ReactElement {
  const child = useHomeChild();
  const switcherProps = useChildSwitcher({ includesPregnancy: true });
  const switcher = switcherProps.choices.length > 1 ? <ChildSwitcher {...switcherProps} /> : null;
  if (child === null) {
    return <PregnancyHomeScreen sessionCard={<LiveSessionCard />} switcher={switcher} />;
  }
  return <Screen hasTabBar header={switcher}><EmptyState title="Home" message={child?.name ?? 'Pregnancy'}><Button label="Probe" onPress={() => router.push('/probe')} /></EmptyState></Screen>;
}
