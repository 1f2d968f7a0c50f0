import type { StoolColor } from '@/domain/entry';

/** Swatches depict real colors, so both themes use the same values. */
export const STOOL_SWATCH_COLORS: Record<StoolColor, string> = {
  black: '#26221F',
  green: '#66753A',
  yellow: '#D3A22E',
  brown: '#82552F',
  red: '#A93A32',
  pale: '#CFC6B0',
};
