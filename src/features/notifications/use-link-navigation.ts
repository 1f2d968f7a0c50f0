import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { returnToHome } from '@/components/navigation';
import { parseAppLink } from '@/domain/surfaces/app-link';
import { useRuntime, useServices } from '@/state/app-context';

import { getLinkDestination, type LinkDestination } from './link-destination';

/** Opens the destination of each tapped link above Home. It runs no command. */
export function useLinkNavigation(): void {
  const { linkSource } = useServices();
  const { store, showChild } = useRuntime();
  const currentPathname = usePathname();
  const currentParams = useGlobalSearchParams();

  function isInFront({ pathname, params }: LinkDestination): boolean {
    return (
      pathname === currentPathname &&
      Object.entries(params).every(([name, value]) => currentParams[name] === value)
    );
  }

  const openLink = useEffectEvent((url: string) => {
    const state = store.getState();
    if (state.profile === null) {
      return;
    }
    const destination = getLinkDestination(parseAppLink(url), state);
    const { pathname, params, childId } = destination;
    if (childId !== undefined) {
      showChild(childId);
    }
    if (isInFront(destination)) {
      return;
    }
    returnToHome();
    if (pathname !== '/') {
      router.push({ pathname, params });
    }
  });

  useEffect(() => linkSource.subscribeToLinks((url) => openLink(url)), [linkSource]);
}
