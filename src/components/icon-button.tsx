import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getSurfaceName, type Tone } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { type Glyph, Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  isDisabled?: boolean;
  allowsRapidTaps?: boolean;
}

export function IconButton({
  glyph,
  tone,
  size = TOUCH_TARGET_SIZE,
  isDisabled,
  ...props
}: IconButtonProps): ReactElement {
  const backgroundColor = useTheme().colors[tone ? getSurfaceName(tone) : 'surfaceMuted'];
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
      {...props}
    >
      <Icon glyph={glyph} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
