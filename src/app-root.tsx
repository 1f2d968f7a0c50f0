import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './features/launch/app-providers';
import type { Services } from './services/services';

// AppProviders hides the splash screen when the fonts and the database are ready.
preventAutoHideAsync().catch(console.warn);

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
