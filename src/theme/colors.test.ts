import { getContrastRatio, MINIMUM_CONTRAST_RATIO, parseHexColor } from '@test/contrast';

import { type ColorName, DARK_COLORS, getSurfaceName, LIGHT_COLORS, TONES } from './colors';
import { DARK_SCENE_COLORS, LIGHT_SCENE_COLORS } from './scene-colors';

function hasLowContrast(textColor: string, backgroundColor: string): boolean {
  return (
    getContrastRatio(parseHexColor(textColor), parseHexColor(backgroundColor)) <
    MINIMUM_CONTRAST_RATIO
  );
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
    const failingPairs = TEXT_PAIRS.filter(([text, background]) =>
      hasLowContrast(colors[text], colors[background]),
    );

    expect(failingPairs).toEqual([]);
  });

  it('has a contrast of at least 4.5 for text on every sky', () => {
    const failingSkies = Object.values(sceneColors)
      .flatMap(({ skyTop, skyMiddle, skyBottom }) => [skyTop, skyMiddle, skyBottom])
      .filter((sky) => hasLowContrast(colors.text, sky));

    expect(failingSkies).toEqual([]);
  });
});
