import { Canvas, Group, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import { arc } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { DARK_RING_COLORS, LIGHT_RING_COLORS } from '@/theme/ring-colors';
import { RADIUS } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useLapProgress } from './use-lap-progress';

const STROKE_WIDTH = 15;
const DISC_GAP = 12;
const LAP_STROKE = { style: 'stroke', strokeCap: 'round', strokeWidth: STROKE_WIDTH } as const;

/** Returns a circle around the origin that runs clockwise from the top. */
function getLapPath(radius: number): string {
  const angles = { startAngle: 0, endAngle: 2 * Math.PI };
  return arc()({ innerRadius: 0, outerRadius: radius, ...angles }) ?? '';
}

interface ContractionRingProps {
  size: number;
  /** The start of the open contraction, or null between contractions. */
  startAt: number | null;
}

/** Fills over 60 s and then draws a second lap. React renders it only when a prop changes. */
export const ContractionRing = memo(function ContractionRing({
  size,
  startAt,
}: ContractionRingProps): ReactElement {
  const { colors, isDark } = useTheme();
  const laps = useLapProgress(startAt, useReducedMotion());
  const firstLapEnd = useDerivedValue(() => Math.min(laps.get(), 1));
  const secondLapEnd = useDerivedValue(() => Math.max(laps.get() - 1, 0));
  const ringColors = isDark ? DARK_RING_COLORS : LIGHT_RING_COLORS;
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const lapPath = getLapPath(radius);

  // The track and the disc are views, so that they appear before the canvas has its first frame.
  return (
    <View style={{ width: size, height: size }}>
      <View style={[styles.track, { borderColor: colors.surfaceMuted }]} />
      {startAt !== null && (
        <View style={[styles.disc, { backgroundColor: colors.contractionSurface }]} />
      )}
      <Canvas style={{ width: size, height: size }}>
        <Group transform={[{ translateX: center }, { translateY: center }]}>
          <Path path={lapPath} end={firstLapEnd} {...LAP_STROKE}>
            <LinearGradient
              start={vec(radius / 2, -radius)}
              end={vec(-radius / 2, radius)}
              colors={ringColors.firstLap}
            />
          </Path>
          <Path path={lapPath} end={secondLapEnd} color={ringColors.secondLap} {...LAP_STROKE} />
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, borderWidth: STROKE_WIDTH },
  disc: {
    position: 'absolute',
    inset: STROKE_WIDTH + DISC_GAP,
    borderRadius: RADIUS.pill,
    opacity: 0.6,
  },
});
