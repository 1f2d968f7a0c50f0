import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from './failure-screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your saved entries and running timers are safe."
      onRetry={retry}
    />
  );
}
