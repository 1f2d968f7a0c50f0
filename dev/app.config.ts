import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Newborn',
  slug: 'newborn-dev',
  scheme: 'newborn',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
