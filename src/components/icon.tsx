import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Tabler icon, or a drawing on the same 24-point grid. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: IconGlyph, color = 'text', size = 24 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <IconGlyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}
