/** The three colors of one material. */
export interface Tone {
  base: string;
  shade: string;
  highlight: string;
}

export const RED: Tone = { base: '#DB5146', shade: '#B83A38', highlight: '#F4A093' };
export const CRIMSON: Tone = { base: '#B92F48', shade: '#8F2140', highlight: '#EC8E9B' };
export const PINK: Tone = { base: '#E4627F', shade: '#C24467', highlight: '#F7B3C0' };
export const BEET: Tone = { base: '#9A3562', shade: '#76264E', highlight: '#D384A6' };
export const PURPLE: Tone = { base: '#6F4A8E', shade: '#573774', highlight: '#A98BC4' };
export const VIOLET: Tone = { base: '#8E62AB', shade: '#6F4A8E', highlight: '#C3A7D9' };
export const BLUE: Tone = { base: '#5A68B0', shade: '#424C8E', highlight: '#A3AEE0' };
export const ORANGE: Tone = { base: '#F08F3C', shade: '#D8702A', highlight: '#FAC58C' };
export const APRICOT: Tone = { base: '#F7AA63', shade: '#E88C49', highlight: '#FDD5A6' };
export const YELLOW: Tone = { base: '#F6CB45', shade: '#E2A72F', highlight: '#FDEBA6' };
export const LIME: Tone = { base: '#A9C456', shade: '#86A642', highlight: '#DCE9A2' };
export const PALE_GREEN: Tone = { base: '#C5DA92', shade: '#A2C072', highlight: '#E8F1C8' };
export const GREEN: Tone = { base: '#77A05A', shade: '#5A8545', highlight: '#B2CF94' };
export const DARK_GREEN: Tone = { base: '#4C7F4A', shade: '#37633C', highlight: '#8DB67E' };
export const CREAM: Tone = { base: '#FAEFD5', shade: '#E3CEA4', highlight: '#FFFBF0' };
export const TAN: Tone = { base: '#E5B26F', shade: '#CB9050', highlight: '#F6DAAC' };
export const CRUST: Tone = { base: '#C8843F', shade: '#A5642F', highlight: '#EBBB7E' };
export const BROWN: Tone = { base: '#8C5E3F', shade: '#6C452F', highlight: '#BD926C' };
export const CHARCOAL: Tone = { base: '#4B4560', shade: '#352E45', highlight: '#8C86A5' };

const MAXIMUM_CHANNEL_VALUE = 255;
const MAXIMUM_DIMMING_RATIO = 0.25;

/**
 * Returns `color`, given as `#RRGGBB`, for the dark theme. A light color is dimmed more than a dark
 * one, which would otherwise merge with the background.
 */
export function dimColor(color: string): string {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  const lightness = (Math.max(...channels) + Math.min(...channels)) / (2 * MAXIMUM_CHANNEL_VALUE);
  const brightness = 1 - MAXIMUM_DIMMING_RATIO * lightness;
  return `rgb(${channels.map((value) => Math.round(value * brightness)).join(', ')})`;
}
