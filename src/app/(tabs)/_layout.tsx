import type { ReactElement } from 'react';

import { TabNavigator } from '@/features/navigation/tab-navigator';

export default function TabsLayout(): ReactElement {
  return <TabNavigator />;
}
