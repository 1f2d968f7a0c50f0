import type { ReactElement } from 'react';

import { ChildSwitcher } from '@/components/child-switcher';
import { LiveSessionCard } from '@/features/labor/live-session-card';
import { NewbornHomeScreen } from '@/features/newborn/newborn-home-screen';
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
  return <NewbornHomeScreen child={child} switcher={switcher} />;
}
