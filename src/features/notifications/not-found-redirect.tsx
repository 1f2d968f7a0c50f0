import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppState } from '@/state/app-state-hooks';

export function NotFoundRedirect(): ReactElement {
  const hasProfile = useAppState((state) => state.profile !== null);
  return <Redirect href={hasProfile ? '/' : '/welcome'} />;
}
