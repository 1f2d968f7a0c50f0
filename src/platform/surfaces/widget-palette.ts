import type { OngoingTimer } from '@/domain/surfaces/ongoing-timers';
import type { WidgetPanel, WidgetRowIcon } from '@/domain/surfaces/widget-panels';
import { type Colors, DARK_COLORS, getSurfaceName, LIGHT_COLORS, type Tone } from '@/theme/colors';
import {
  DARK_SCENE_COLORS,
  LIGHT_SCENE_COLORS,
  type SceneColors,
  type SceneVariant,
} from '@/theme/scene-colors';

interface ToneColors {
  foreground: string;
  background: string;
}

/** The theme as plain data, for layouts that run outside React and have no `useTheme`. */
export interface WidgetPalette {
  surface: string;
  text: string;
  textMuted: string;
  tones: Record<WidgetRowIcon | OngoingTimer['activity'], ToneColors>;
  scenes: Record<WidgetPanel['sky'], SceneColors>;
}

export type WidgetPalettes = Record<'light' | 'dark', WidgetPalette>;

function createPalette(colors: Colors, scenes: Record<SceneVariant, SceneColors>): WidgetPalette {
  function getToneColors(tone: Tone): ToneColors {
    return { foreground: colors[tone], background: colors[getSurfaceName(tone)] };
  }
  return {
    surface: colors.surface,
    text: colors.text,
    textMuted: colors.textMuted,
    tones: {
      nursing: getToneColors('nursing'),
      side: getToneColors('nursing'),
      bottle: getToneColors('bottle'),
      diaper: getToneColors('diaper'),
      sleep: getToneColors('sleep'),
      contraction: getToneColors('contraction'),
      trimester: getToneColors('diaper'),
      calendar: getToneColors('accent'),
    },
    scenes: { day: scenes.day, night: scenes.night },
  };
}

export const WIDGET_PALETTES: WidgetPalettes = {
  light: createPalette(LIGHT_COLORS, LIGHT_SCENE_COLORS),
  dark: createPalette(DARK_COLORS, DARK_SCENE_COLORS),
};
