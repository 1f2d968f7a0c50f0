import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { useOnForeground } from '@/components/use-on-foreground';
import { NewerDatabaseError } from '@/database/database';
import { createDefaultProfile } from '@/domain/profile';
import type { Services } from '@/services/services';
import { AppContext, useRuntime, useServices } from '@/state/app-context';
import { useAppState, useProfile } from '@/state/app-state-hooks';
import { FONT_ASSETS } from '@/theme/fonts';

import { FailureScreen } from './failure-screen';
import { PresentationProviders } from './presentation-providers';
import { ReadErrorNotice } from './read-error-notice';
import { useRuntimeLaunch } from './use-runtime-launch';

function RunningApp({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const profile = useProfile();
  const localeSettings = useAppState((state) => state.localeSettings);

  useOnForeground(useRuntime().refreshState);

  // A receiving app may still be reading a shared file, so files are deleted at the next launch.
  useEffect(() => {
    services.fileSharer.deleteSharedFiles().catch(console.warn);
  }, [services]);

  return (
    <PresentationProviders services={services} profile={profile} localeSettings={localeSettings}>
      <ReadErrorNotice />
      {children}
    </PresentationProviders>
  );
}

interface LaunchFailureProps {
  services: Services;
  error: unknown;
  onRetry: () => void;
}

function LaunchFailure({ services, error, onRetry }: LaunchFailureProps): ReactElement {
  const localeSettings = services.localization.getSettings();
  const profile = createDefaultProfile(localeSettings, services.clock.getNow());
  const message =
    error instanceof NewerDatabaseError
      ? 'They were saved by a newer version of this app. Update the app to open them. Nothing has been changed.'
      : 'Nothing has been deleted. If your phone’s storage is full, free some space and try again.';
  return (
    <PresentationProviders services={services} profile={profile} localeSettings={localeSettings}>
      <FailureScreen title="Couldn’t open your entries" message={message} onRetry={onRetry} />
    </PresentationProviders>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the fonts are loaded and the database is open. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const launch = useRuntimeLaunch(services);
  const contextValue = useMemo(
    () => (launch.status === 'ready' ? { services, runtime: launch.runtime } : null),
    [services, launch],
  );
  // After a font error the app continues in the system font.
  const isLoading = launch.status === 'starting' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) {
      hideAsync().catch(console.warn);
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (launch.status === 'failed') {
    return <LaunchFailure services={services} error={launch.error} onRetry={launch.retry} />;
  }
  return (
    <AppContext value={contextValue}>
      <RunningApp>{children}</RunningApp>
    </AppContext>
  );
}
