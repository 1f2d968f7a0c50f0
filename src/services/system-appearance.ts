import type { ThemePreference } from '@/domain/profile';

export interface SystemAppearance {
  /** Returns the phone's text size, where 1 is the default. */
  getFontScale: () => number;
  /** Applies `preference` to native pickers, sheets and keyboards. */
  applyThemePreference: (preference: ThemePreference) => void;
}
