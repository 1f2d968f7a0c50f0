import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { DUE_DATE_WEEK } from '@/domain/pregnancy';
import { useTheme } from '@/theme/theme';

import { DrawingShapes } from './size-drawings/drawing-shapes';
import { DRAWING_SIZE } from './size-drawings/shapes';
import { getWeekDrawing } from './size-drawings/week-drawings';

const RING_RADIUS = 97;
const DASH_FRACTION = 0.5;
const FIRST_DASH_OPACITY = 0.3;
const DRAWING_SCALE = 1.12;
const STARS_PATH =
  'M-64-36q0 5 5 5q-5 0-5 5q0-5-5-5q5 0 5-5zM66 28q0 4 4 4q-4 0-4 4q0-4-4-4q4 0 4-4zM56 47q0 2.5 2.5 2.5q-2.5 0-2.5 2.5q0-2.5-2.5-2.5q2.5 0 2.5-2.5z';

/** Returns the point at `weekCount` weeks, clockwise from the top. */
function formatRingPoint(weekCount: number): string {
  const angleRadians = (2 * Math.PI * weekCount) / DUE_DATE_WEEK;
  const x = RING_RADIUS * Math.sin(angleRadians);
  const y = -RING_RADIUS * Math.cos(angleRadians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const DASH_PATHS = Array.from({ length: DUE_DATE_WEEK }, (_, index) => {
  const start = index + (1 - DASH_FRACTION) / 2;
  return `M${formatRingPoint(start)}L${formatRingPoint(start + DASH_FRACTION)}`;
});

interface WeekRingProps {
  week: number;
  size: number;
}

/** The drawing of `week` inside a ring that has one dash per week, filled up to `week`. */
export function WeekRing({ week, size }: WeekRingProps): ReactElement {
  const { colors, isDark } = useTheme();
  const filledDashCount = Math.min(week, DUE_DATE_WEEK);

  function getDashOpacity(index: number): number {
    return FIRST_DASH_OPACITY + ((1 - FIRST_DASH_OPACITY) * (index + 1)) / filledDashCount;
  }

  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <G strokeWidth={4.6} strokeLinecap="round">
        <Path d={DASH_PATHS.join('')} stroke={colors.border} />
        {DASH_PATHS.slice(0, filledDashCount).map((path, index) => (
          <Path
            key={path}
            d={path}
            stroke={isDark ? colors.contraction : colors.contractionFill}
            strokeOpacity={getDashOpacity(index)}
          />
        ))}
      </G>
      <Circle r={85} fill={colors.contractionSurface} />
      <Circle r={66} fill={colors.background} fillOpacity={0.45} />
      <Path d={STARS_PATH} fill={colors.contraction} fillOpacity={0.35} />
      <G transform={`scale(${DRAWING_SCALE}) translate(${-DRAWING_SIZE / 2} ${-DRAWING_SIZE / 2})`}>
        <DrawingShapes key={week} drawing={getWeekDrawing(week)} />
      </G>
    </Svg>
  );
}
