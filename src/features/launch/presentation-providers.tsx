import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import { ConfirmationProvider } from '@/components/confirmation-context';
import { EnvironmentContext } from '@/components/environment';
import { useOnForeground } from '@/components/use-on-foreground';
import { createFormatter } from '@/domain/format/formatter';
import type { LocaleSettings } from '@/domain/locale-settings';
import type { Profile } from '@/domain/profile';
import type { Services } from '@/services/services';
import { createTheme, ThemeContext } from '@/theme/theme';

interface PresentationProvidersProps {
  services: Services;
  profile: Profile;
  localeSettings: LocaleSettings;
  children: ReactNode;
}

/** Provides the theme, the formatter and the confirmation bar's state. */
export function PresentationProviders({
  services: { clock, DateTimePicker, systemAppearance },
  profile: { theme: themePreference, volumeUnit, measurementSystem, temperatureUnit },
  localeSettings,
  children,
}: PresentationProvidersProps): ReactElement {
  const [fontScale, setFontScale] = useState(systemAppearance.getFontScale);
  const isDark = useColorScheme() === 'dark' || themePreference === 'dark';
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  const environment = useMemo(() => {
    const units = { volumeUnit, measurementSystem, temperatureUnit };
    return { clock, DateTimePicker, formatter: createFormatter(localeSettings, units) };
  }, [clock, DateTimePicker, localeSettings, volumeUnit, measurementSystem, temperatureUnit]);

  useOnForeground(() => setFontScale(systemAppearance.getFontScale()));

  useEffect(() => {
    systemAppearance.applyThemePreference(themePreference);
  }, [systemAppearance, themePreference]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch(console.warn);
  }, [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <EnvironmentContext value={environment}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <NavigationBar style="auto" />
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </EnvironmentContext>
    </ThemeContext>
  );
}
