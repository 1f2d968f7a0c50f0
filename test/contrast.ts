export type Rgb = readonly [red: number, green: number, blue: number];

export const MINIMUM_CONTRAST_RATIO = 4.5;

export function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (index: number) => parseInt(hexColor.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function convertToLinear(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

function getLuminance([red, green, blue]: Rgb): number {
  return (
    0.2126 * convertToLinear(red) + 0.7152 * convertToLinear(green) + 0.0722 * convertToLinear(blue)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: Rgb, secondColor: Rgb): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
