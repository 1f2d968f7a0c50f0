import type { ReactElement } from 'react';

import { EntitlementSync } from '@/features/insights/entitlement-sync';
import { RootStack } from '@/features/navigation/root-stack';
import { SystemSurfaceSync } from '@/features/notifications/system-surface-sync';

export { RenderErrorScreen as ErrorBoundary } from '@/features/launch/render-error-screen';

// Keeps Home beneath a screen that a link opens at launch.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <>
      <RootStack />
      <SystemSurfaceSync />
      <EntitlementSync />
    </>
  );
}
