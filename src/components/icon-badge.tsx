import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSurfaceName, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { type Glyph, Icon } from './icon';

interface IconBadgeProps {
  glyph: Glyph;
  tone: Tone;
  size?: number;
}

/** An icon on a rounded square of its tone. */
export function IconBadge({ glyph, tone, size = 44 }: IconBadgeProps): ReactElement {
  const backgroundColor = useTheme().colors[getSurfaceName(tone)];
  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon glyph={glyph} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
