// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/blocked-permissions';
import { MS_PER_MINUTE } from './src/domain/duration';
import { LINK_SCHEME } from './src/domain/surfaces/app-link';
import {
  HOME_SCREEN_WIDGET_NAME,
  LOCK_SCREEN_WIDGET_NAME,
} from './src/platform/surfaces/widget-names';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';

const DEFAULT_APPLICATION_ID = 'com.example.newborn';
const iosBundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER ?? DEFAULT_APPLICATION_ID;
const androidPackage = process.env.ANDROID_PACKAGE ?? DEFAULT_APPLICATION_ID;

const WIDGET_LABEL = 'At a glance';
const WIDGET_DESCRIPTION =
  'Your week and countdown, then sleep, the last feed and the last diaper.';

const iosWidgets = {
  bundleIdentifier: `${iosBundleIdentifier}.widgets`,
  groupIdentifier: `group.${iosBundleIdentifier}`,
  widgets: [
    {
      name: HOME_SCREEN_WIDGET_NAME,
      displayName: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
    },
    {
      name: LOCK_SCREEN_WIDGET_NAME,
      displayName: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      ios: { supportedFamilies: ['accessoryRectangular', 'accessoryInline'] },
    },
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
    './node_modules/@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
    './node_modules/@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf',
  ],
  widgets: [
    {
      name: HOME_SCREEN_WIDGET_NAME,
      label: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      minWidth: '140dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Android's shortest period. The first update after midnight advances the countdown.
      updatePeriodMillis: 30 * MS_PER_MINUTE,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Newborn',
  slug: 'newborn',
  version,
  scheme: LINK_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: iosBundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: androidPackage,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    allowBackup: false,
    // Without it, Android 12 and later can delay a reminder by an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    './plugins/without-push.ts',
    './plugins/without-android-backup.ts',
    './plugins/with-ios-source-map.ts',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_COLORS.primary }],
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', androidWidgets],
    'expo-iap',
    'expo-localization',
    'expo-sqlite',
  ],
};

export default config;
