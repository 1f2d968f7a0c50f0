import IconBabyBottle from '@tabler/icons-react-native/IconBabyBottle';
import IconDiaper from '@tabler/icons-react-native/IconDiaper';
import IconDropletHeart from '@tabler/icons-react-native/IconDropletHeart';
import IconMoon from '@tabler/icons-react-native/IconMoon';
import IconPill from '@tabler/icons-react-native/IconPill';
import IconRulerMeasure from '@tabler/icons-react-native/IconRulerMeasure';
import IconStopwatch from '@tabler/icons-react-native/IconStopwatch';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { EntryType } from '@/domain/entry';

import type { Glyph, GlyphProps } from './icon';

function PumpGlyph({ size, color, strokeWidth }: GlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M3 3v8l5-2.5h8a1.5 1.5 0 0 0 0-3H8zM12.5 8.5V12M16.5 8.5V12M12.5 12h4a3 3 0 0 1 3 3v4a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2v-4a3 3 0 0 1 3-3zM9.5 17h3"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export const ENTRY_GLYPHS: Record<EntryType, Glyph> = {
  contraction: IconStopwatch,
  nursing: IconDropletHeart,
  bottle: IconBabyBottle,
  pump: PumpGlyph,
  sleep: IconMoon,
  diaper: IconDiaper,
  growth: IconRulerMeasure,
  medicine: IconPill,
  temperature: IconTemperature,
};
