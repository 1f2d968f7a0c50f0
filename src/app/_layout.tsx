import type { ReactElement } from 'react';

import { RootStack } from '@/features/navigation/root-stack';

export { RenderErrorScreen as ErrorBoundary } from '@/features/launch/render-error-screen';

// Keeps Home beneath a screen that a link opens at launch.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return <RootStack />;
}
