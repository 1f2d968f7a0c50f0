import {
  DarkTheme,
  DefaultTheme,
  type NativeStackNavigationOptions,
  Stack,
  ThemeProvider,
} from 'expo-router';
import type { ReactElement } from 'react';

import { SHEET_ROUTE_OPTIONS } from '@/components/sheet-frame';
import { useAppState } from '@/state/app-state-hooks';
import { useTheme } from '@/theme/theme';

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const hasProfile = useAppState((state) => state.profile !== null);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.background,
    card: colors.background,
    text: colors.text,
  };
  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(sheets)/') ? SHEET_ROUTE_OPTIONS : SCREEN_OPTIONS
        }
      >
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="timer" />
          <Stack.Screen name="hospital" />
          <Stack.Screen name="nursing" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="growth" />
          <Stack.Screen name="report" />
          <Stack.Screen name="backup" />
          <Stack.Screen name="(sheets)/child" />
          <Stack.Screen name="(sheets)/hand-over" />
          <Stack.Screen name="(sheets)/due-date" />
          <Stack.Screen name="(sheets)/baby-is-here" />
          <Stack.Screen name="(sheets)/when-to-call" />
          <Stack.Screen name="(sheets)/care-provider-number" />
          <Stack.Screen name="(sheets)/delete-all-data" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="welcome" />
          {/* Saving creates the profile, so these sheets must leave the stack with Welcome. iOS
              would remount a remaining sheet as the root screen, and it would never close. */}
          <Stack.Screen name="(sheets)/welcome-due-date" />
          <Stack.Screen name="(sheets)/welcome-baby-is-here" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
