import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'Newsreader_500Medium',
  sans: 'Figtree_500Medium',
  sansBold: 'Figtree_700Bold',
} as const;

interface TextVariantMetrics {
  family: keyof typeof FONT_FAMILIES;
  fontSize: number;
  lineHeight: number;
  /** Large type is readable already, so it follows the phone's text size only part of the way. */
  maximumScale: number;
}

const TEXT_VARIANTS = {
  stopwatch: { family: 'serif', fontSize: 76, lineHeight: 84, maximumScale: 1 },
  display: { family: 'serif', fontSize: 64, lineHeight: 72, maximumScale: 1.1 },
  hero: { family: 'serif', fontSize: 40, lineHeight: 46, maximumScale: 1.25 },
  title: { family: 'serif', fontSize: 32, lineHeight: 38, maximumScale: 1.4 },
  heading: { family: 'serif', fontSize: 25, lineHeight: 30, maximumScale: 1.6 },
  button: { family: 'sansBold', fontSize: 18, lineHeight: 24, maximumScale: 1.7 },
  bodyBold: { family: 'sansBold', fontSize: 16, lineHeight: 22, maximumScale: 2 },
  body: { family: 'sans', fontSize: 16, lineHeight: 22, maximumScale: 2 },
  captionBold: { family: 'sansBold', fontSize: 14, lineHeight: 19, maximumScale: 2 },
  caption: { family: 'sans', fontSize: 14, lineHeight: 19, maximumScale: 2 },
  footnoteBold: { family: 'sansBold', fontSize: 12, lineHeight: 16, maximumScale: 2 },
  footnote: { family: 'sans', fontSize: 12, lineHeight: 16, maximumScale: 2 },
} satisfies Record<string, TextVariantMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Newsreader sits high in its line; this fraction of the font size moves it to the center. */
const SERIF_BASELINE_OFFSET = 0.1;

/** Returns the style of `variant` with the phone's `fontScale` applied. */
export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { family, fontSize, lineHeight, maximumScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(Math.max(fontScale, 1), maximumScale);
  const style: TextStyle = {
    fontFamily: FONT_FAMILIES[family],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    includeFontPadding: false,
  };
  if (family !== 'serif') {
    return style;
  }
  return { ...style, fontVariant: ['tabular-nums'], top: fontSize * scale * SERIF_BASELINE_OFFSET };
}
