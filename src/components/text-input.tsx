import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';
import { getTextStyle, type TextVariant } from '@/theme/typography';

/** A hexadecimal alpha. iOS makes the highlight translucent by itself; Android paints it as given. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '4D' : 'FF';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
}

/** A themed input without a visible label. Forms use `TextField` or `AmountField`. */
export function TextInput({
  label,
  variant = 'bodyBold',
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  // iOS misplaces single-line input text that has a line height.
  const textStyle = { ...getTextStyle(variant, fontScale), lineHeight: undefined };
  return (
    <NativeTextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      selectionColor={`${colors.accent}${SELECTION_ALPHA}`}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[styles.input, textStyle, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'relative',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
  },
});
