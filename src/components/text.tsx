import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { getTextStyle, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the phone's text size for text in a fixed area, such as a tab or a chart axis. */
  maximumScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maximumScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const textStyle = getTextStyle(variant, Math.min(fontScale, maximumScale));
  return (
    <NativeText
      // `textStyle` already includes the phone's text size, so that layout and text use one value.
      allowFontScaling={false}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
