import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, getSurfaceName, type Tone } from '@/theme/colors';
import { PRIMARY_BUTTON_HEIGHT, RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The limit of the `button` text variant, so that a compact label never outgrows a large one. */
const MAXIMUM_LABEL_SCALE = 1.7;

export type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  /** `large` is 64 points high; `compact` is a 48-point pill. */
  size?: 'large' | 'compact';
  glyph?: Glyph;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
): { background: ColorName | null; foreground: ColorName } {
  switch (variant) {
    case 'primary':
      return {
        background: tone === 'contraction' ? 'contractionFill' : 'primary',
        foreground: 'onPrimary',
      };
    case 'tinted':
      return { background: getSurfaceName(tone), foreground: tone };
    case 'neutral':
      return { background: 'surfaceMuted', foreground: 'text' };
    case 'plain':
      return { background: null, foreground: tone };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'accent',
  size = 'large',
  glyph,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const { background, foreground } = getButtonColors(variant, tone);
  const isLarge = size === 'large';
  // A large label needs the whole width, and often wraps.
  const showsGlyph = !isBusy && !hasLargeText;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge ? styles.large : styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {glyph && showsGlyph && <Icon glyph={glyph} color={foreground} size={isLarge ? 24 : 20} />}
      <Text
        variant={isLarge ? 'button' : 'bodyBold'}
        color={foreground}
        align="center"
        maximumScale={MAXIMUM_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  large: { minHeight: PRIMARY_BUTTON_HEIGHT },
  compact: { paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});
