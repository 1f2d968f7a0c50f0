import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { MS_PER_SECOND } from '@/domain/duration';
import { parseAppLink } from '@/domain/surfaces/app-link';
import { useRuntime, useServices } from '@/state/app-context';

import { getLinkDestination, type LinkDestination } from './link-destination';

/** How long a link waits for the user to answer a form's "Discard your changes?". */
const PENDING_LINK_TIMEOUT_MS = 20 * MS_PER_SECOND;

interface PendingLink {
  destination: LinkDestination;
  expiresAt: number;
}

/**
 * Opens the destination of each tapped link above Home. It runs no command. The screens above the
 * tabs close first, so a form with unsaved input can refuse, and then keeps its child.
 */
export function useLinkNavigation(): void {
  const { clock, linkSource } = useServices();
  const { store, showChild } = useRuntime();
  const currentPathname = usePathname();
  const currentParams = useGlobalSearchParams();
  const areTabsInFront = useSegments()[0] === '(tabs)';
  const pendingLinkRef = useRef<PendingLink | null>(null);

  function isInFront({ pathname, params }: LinkDestination): boolean {
    return (
      pathname === currentPathname &&
      Object.entries(params).every(([name, value]) => currentParams[name] === value)
    );
  }

  function openFromTabs({ pathname, params, childId }: LinkDestination): void {
    if (childId !== undefined) {
      showChild(childId);
    }
    router.navigate('/');
    if (pathname !== '/') {
      router.push({ pathname, params });
    }
  }

  const handleLink = useEffectEvent((url: string) => {
    const state = store.getState();
    if (state.profile === null) {
      return;
    }
    store.setState({ hasOpenedLink: true });
    const destination = getLinkDestination(parseAppLink(url), state);
    if (!router.canDismiss()) {
      openFromTabs(destination);
    } else if (!isInFront(destination)) {
      pendingLinkRef.current = { destination, expiresAt: clock.getNow() + PENDING_LINK_TIMEOUT_MS };
      router.dismissAll();
    }
  });

  const openPendingLink = useEffectEvent(() => {
    const pendingLink = pendingLinkRef.current;
    pendingLinkRef.current = null;
    if (pendingLink && clock.getNow() < pendingLink.expiresAt) {
      openFromTabs(pendingLink.destination);
    }
  });

  useEffect(() => {
    if (areTabsInFront) {
      openPendingLink();
    }
  }, [areTabsInFront]);

  // The timeout lets the router finish a navigation that the launch has queued, such as to the timer.
  useEffect(
    () => linkSource.subscribeToLinks((url) => setTimeout(() => handleLink(url))),
    [linkSource],
  );
}
