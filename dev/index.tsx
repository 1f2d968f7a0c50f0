import { registerRootComponent } from 'expo';
import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import { loadSkia } from './load-skia';

async function loadDevelopmentApp(): Promise<{ default: ComponentType }> {
  await loadSkia();
  const { createDevelopmentApp } = await import('./development-app');
  return { default: await createDevelopmentApp() };
}

// A phone requires the root component to be registered synchronously.
const DevelopmentApp = lazy(loadDevelopmentApp);

function DevelopmentRoot(): ReactElement {
  return (
    <Suspense>
      <DevelopmentApp />
    </Suspense>
  );
}

registerRootComponent(DevelopmentRoot);
