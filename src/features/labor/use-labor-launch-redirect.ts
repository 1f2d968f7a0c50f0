import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isSessionEmpty } from '@/domain/labor/session-rules';
import { useRuntime } from '@/state/app-context';

/**
 * Opens the timer or the Hospital screen above Home when the app launches during a session. It runs
 * once, on mount, and does nothing when a link has chosen another screen.
 */
export function useLaborLaunchRedirect(): void {
  const { store } = useRuntime();
  const pathname = usePathname();

  const openSessionScreen = useEffectEvent(() => {
    const { currentSession, contractions, profile } = store.getState();
    if (pathname !== '/' || !currentSession || profile?.stage === 'newborn') {
      return;
    }
    if (!isSessionEmpty(currentSession, contractions)) {
      router.navigate(currentSession.status === 'hospital' ? '/hospital' : '/timer');
    }
  });

  useEffect(() => openSessionScreen(), []);
}
