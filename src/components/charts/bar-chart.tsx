import { Circle, CornerPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { type AxisLabel, getAxisMaximum, getBandCenter } from './axis';
import { type BandSelection, BandSelector } from './band-selector';
import { ChartFrame, type PlotSize } from './chart-frame';
import { getRectanglePath } from './rectangle-path';

const PLOT_HEIGHT = 112;
const BAR_WIDTH_RATIO = 0.66;
const MINIMUM_BAR_HEIGHT = 3;
const BAR_CORNER_RADIUS = 9;
const UNSELECTED_OPACITY = 0.42;
const NO_DATA_MARK_RADIUS = 2.5;
const TICK_POSITIONS = [0, 0.5, 1];

interface BarChartProps {
  /** A null value has no data, and is drawn as a small ring instead of a bar. */
  values: readonly (number | null)[];
  color: ColorName;
  xLabels: readonly AxisLabel[];
  formatTick: (value: number) => string;
  selection: BandSelection;
}

export function BarChart({
  values,
  color,
  xLabels,
  formatTick,
  selection,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const axisMaximum = getAxisMaximum(Math.max(0, ...values.map((value) => value ?? 0)));
  const yLabels = TICK_POSITIONS.map((position) => ({
    position,
    text: formatTick(position * axisMaximum),
  }));

  function renderPlot({ width, height }: PlotSize): ReactNode {
    const barWidth = (width / values.length) * BAR_WIDTH_RATIO;
    return values.map((value, index) => {
      const centerX = getBandCenter(index, values.length) * width;
      const opacity = index === selection.selectedIndex ? 1 : UNSELECTED_OPACITY;
      if (value === null) {
        return (
          <Circle
            key={index}
            cx={centerX}
            cy={height - 3 * NO_DATA_MARK_RADIUS}
            r={NO_DATA_MARK_RADIUS}
            style="stroke"
            strokeWidth={1.25}
            color={index === selection.selectedIndex ? colors[color] : colors.textMuted}
          />
        );
      }
      const barHeight = Math.max(MINIMUM_BAR_HEIGHT, (value / axisMaximum) * height);
      const path = getRectanglePath(
        centerX - barWidth / 2,
        height - barHeight,
        barWidth,
        barHeight,
      );
      return (
        <Path key={index} path={path} color={colors[color]} opacity={opacity}>
          <CornerPathEffect r={Math.min(BAR_CORNER_RADIUS, barWidth / 2)} />
        </Path>
      );
    });
  }

  return (
    <ChartFrame height={PLOT_HEIGHT} xLabels={xLabels} yLabels={yLabels} renderPlot={renderPlot}>
      <BandSelector {...selection} bands="columns" bandCount={values.length} />
    </ChartFrame>
  );
}
