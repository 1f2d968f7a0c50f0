import { Appearance, PixelRatio } from 'react-native';

import type { SystemAppearance } from '@/services/system-appearance';

export const nativeAppearance: SystemAppearance = {
  getFontScale: () => PixelRatio.getFontScale(),
  applyThemePreference: (preference) =>
    Appearance.setColorScheme(preference === 'dark' ? 'dark' : 'unspecified'),
};
