import { type ColorName, DARK_COLORS, getSurfaceName, LIGHT_COLORS, TONES } from './colors';
import { DARK_SCENE_COLORS, LIGHT_SCENE_COLORS } from './scene-colors';

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [text: ColorName, background: ColorName];

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'] as const;
const TEXT_PAIRS: ColorPair[] = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'contractionFill'],
  ...NEUTRAL_BACKGROUNDS.flatMap((background) =>
    (['text', 'textMuted', ...TONES] as const).map((text): ColorPair => [text, background]),
  ),
  ...TONES.flatMap((tone) =>
    (['text', 'textMuted', tone] as const).map((text): ColorPair => [text, getSurfaceName(tone)]),
  ),
];

describe.each([
  ['light', LIGHT_COLORS, LIGHT_SCENE_COLORS],
  ['dark', DARK_COLORS, DARK_SCENE_COLORS],
])('the %s theme', (_name, colors, sceneColors) => {
  it('has a contrast of at least 4.5 for every text pair', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('has a contrast of at least 4.5 for text on every sky', () => {
    const failingSkies = Object.values(sceneColors)
      .flatMap(({ skyTop, skyMiddle, skyBottom }) => [skyTop, skyMiddle, skyBottom])
      .filter((sky) => getContrastRatio(colors.text, sky) < 4.5);

    expect(failingSkies).toEqual([]);
  });
});
