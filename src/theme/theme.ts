import { createContext, use } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The phone's text size, where 1 is the default. */
  fontScale: number;
  /** True when rows of text should stack instead of sitting side by side. */
  hasLargeText: boolean;
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    fontScale,
    hasLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return use(ThemeContext);
}
