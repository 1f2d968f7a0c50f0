import type { ReactElement } from 'react';

import { useLaborLaunchRedirect } from '@/features/labor/use-labor-launch-redirect';
import { TabNavigator } from '@/features/navigation/tab-navigator';

export default function TabsLayout(): ReactElement {
  useLaborLaunchRedirect();
  return <TabNavigator />;
}
