import { memo, type ReactElement, useId, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { DARK_SCENE_COLORS, LIGHT_SCENE_COLORS, type SceneVariant } from '@/theme/scene-colors';
import { useTheme } from '@/theme/theme';

/** The drawing is stretched from this size until the first layout. */
const INITIAL_SIZE = { width: 358, height: 240 };
const HALO_SCALES = [2.95, 2.25, 1.6];
const CORNER_HALO_SCALES = [2.2, 1.6];
/** Position as fractions of the width and the sky's height, then radius in points. */
const STARS = [
  [0.22, 0.44, 6],
  [0.34, 0.2, 3],
  [0.69, 0.2, 4],
  [0.9, 0.56, 3],
] as const;
/** Keeps the top left clear for text. */
const CORNER_STARS = [
  [0.17, 0.82, 3],
  [0.42, 0.88, 2.5],
  [0.68, 0.74, 3],
  [0.92, 0.2, 4],
  [0.96, 0.48, 3],
] as const;

function getStarPath(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}z`;
}

function getMoonPath(x: number, y: number, radius: number): string {
  const top = `${x + radius * 0.1} ${y - radius}`;
  const right = `${x + radius * 0.94} ${y + radius * 0.36}`;
  return `M${top}A${radius} ${radius} 0 1 0 ${right}A${radius * 0.86} ${radius * 0.86} 0 0 1 ${top}z`;
}

/** Returns a wave around `crestY` that is filled down to `height`. */
function getHillPath(width: number, height: number, crestY: number, amplitude: number): string {
  return [
    `M0 ${crestY}`,
    `C${width * 0.2} ${crestY - amplitude * 1.2} ${width * 0.32} ${crestY + amplitude * 0.7} ${width * 0.52} ${crestY + amplitude * 0.5}`,
    `S${width * 0.82} ${crestY - amplitude * 1.7} ${width} ${crestY - amplitude * 0.9}`,
    `V${height + 1}H0z`,
  ].join('');
}

interface SceneProps {
  variant: SceneVariant;
  /** `corner` moves the sun and stars aside, so that text fits at the top left. */
  composition?: 'centered' | 'corner';
  /** Adds a last hill in this color, so that the scene blends into what is below it. */
  groundColor?: ColorName;
  /** The height of a status bar over the scene. The moon and stars stay below it. */
  topInset?: number;
}

/** The sky-and-hills illustration. It fills its parent, behind the siblings that follow it. */
export const Scene = memo(function Scene({
  variant,
  composition = 'centered',
  groundColor,
  topInset = 0,
}: SceneProps): ReactElement {
  const { colors, isDark } = useTheme();
  const gradientId = `sky${useId().replace(/\W/g, '')}`;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const sceneColors = (isDark ? DARK_SCENE_COLORS : LIGHT_SCENE_COLORS)[variant];
  const isCorner = composition === 'corner';
  const { width, height } = layout ?? INITIAL_SIZE;
  const hillsHeight = Math.min(height * (groundColor ? 0.24 : 0.2), 88);
  const horizonY = height - hillsHeight;
  const amplitude = hillsHeight * (isCorner ? 0.42 : 0.22);
  const sunRadius = Math.min(height * 0.17, width * (isCorner ? 0.087 : 0.15));
  const sunX = width * (isCorner ? 0.84 : 0.5);
  const sunY = horizonY - (isCorner ? sunRadius * 0.35 : 0);
  const moonRadius = Math.min(height * 0.12, 21);
  const getSkyY = (fraction: number) => topInset + (horizonY - topInset) * fraction;
  const moonPath = isCorner
    ? getMoonPath(width * 0.87, getSkyY(0.73), moonRadius)
    : getMoonPath(width * 0.83, getSkyY(0.34), moonRadius);

  return (
    <View
      aria-hidden
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.scene, { backgroundColor: sceneColors.skyMiddle }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sceneColors.skyTop} />
            <Stop offset="0.55" stopColor={sceneColors.skyMiddle} />
            <Stop offset="0.85" stopColor={sceneColors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        {variant !== 'night' && (
          <>
            {(isCorner ? CORNER_HALO_SCALES : HALO_SCALES).map((scale) => (
              <Circle
                key={scale}
                cx={sunX}
                cy={sunY}
                r={sunRadius * scale}
                fill={sceneColors.halo}
              />
            ))}
            <Circle cx={sunX} cy={sunY} r={sunRadius} fill={sceneColors.sun} />
          </>
        )}
        {variant !== 'day' && (
          <Path
            fill={sceneColors.moon}
            d={[
              moonPath,
              ...(isCorner ? CORNER_STARS : STARS).map(([x, y, radius]) =>
                getStarPath(width * x, getSkyY(y), radius),
              ),
            ].join('')}
          />
        )}
        <Path d={getHillPath(width, height, horizonY + 4, amplitude)} fill={sceneColors.farHill} />
        <Path
          d={getHillPath(width, height, horizonY + hillsHeight * 0.55, amplitude * 0.55)}
          fill={sceneColors.nearHill}
        />
        {groundColor && (
          <Path
            d={getHillPath(width, height, height - hillsHeight * 0.1, amplitude * 0.4)}
            fill={colors[groundColor]}
          />
        )}
      </Svg>
      {groundColor && <View style={[styles.seam, { backgroundColor: colors[groundColor] }]} />}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  // Covers the fraction of a pixel by which the view can be taller than the drawing.
  seam: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2 },
});
