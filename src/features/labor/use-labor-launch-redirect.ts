import { router, usePathname } from 'expo-router';
import { useDeferredValue, useEffect, useEffectEvent } from 'react';

import { isSessionEmpty } from '@/domain/labor/session-rules';
import { useRuntime } from '@/state/app-context';

/**
 * Opens the timer or the Hospital screen above Home when the app launches during a session. It runs
 * once, and does nothing after a link. A link that arrives later closes the screen that it opened.
 */
export function useLaborLaunchRedirect(): void {
  const { store } = useRuntime();
  const pathname = usePathname();
  // False in the first commit, whose effects open the link that launched the app.
  const isLaunchSettled = useDeferredValue(true, false);

  const openSessionScreen = useEffectEvent(() => {
    const { currentSession, contractions, profile, hasOpenedLink } = store.getState();
    if (hasOpenedLink || pathname !== '/' || !currentSession || profile?.stage === 'newborn') {
      return;
    }
    if (!isSessionEmpty(currentSession, contractions)) {
      router.navigate(currentSession.status === 'hospital' ? '/hospital' : '/timer');
    }
  });

  useEffect(() => {
    if (isLaunchSettled) {
      openSessionScreen();
    }
  }, [isLaunchSettled]);
}
