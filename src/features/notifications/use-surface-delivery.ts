import { useDeferredValue, useEffect, useMemo } from 'react';

import { useFormatter } from '@/components/environment';
import { useOnForeground } from '@/components/use-on-foreground';
import { useServices } from '@/state/app-context';
import { useAppState } from '@/state/app-state-hooks';

import { createSurfaceSynchronizer } from './surface-synchronizer';

/** Keeps the notifications, Live Activities, widgets and reminders equal to the stored data. */
export function useSurfaceDelivery(): void {
  const { clock, surfacePresenter } = useServices();
  const formatter = useFormatter();
  // Deferred, so that the screen shows a tap's result before the surfaces are derived.
  const state = useDeferredValue(useAppState((appState) => appState));
  const synchronizer = useMemo(
    () => createSurfaceSynchronizer(surfacePresenter, console.warn),
    [surfacePresenter],
  );

  useEffect(() => {
    if (state.readError === null) {
      synchronizer.synchronizeSurfaces(state, formatter, clock.getNow());
    }
  }, [synchronizer, state, formatter, clock]);

  // In the background the permission can change and the system can remove a surface. The app
  // reads its state again on each return to the foreground, which repeats the effect above.
  useOnForeground(synchronizer.invalidate);
}
