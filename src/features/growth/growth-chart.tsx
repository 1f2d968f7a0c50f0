import { Circle, Path } from '@shopify/react-native-skia';
import { area, line } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartFrame, type PlotSize } from '@/components/charts/chart-frame';
import { useFormatter } from '@/components/environment';
import { getLocalDate } from '@/domain/calendar';
import type { GrowthMeasure, GrowthPoint } from '@/domain/checkup/growth';
import { useTheme } from '@/theme/theme';

import { getAxisTicks, getAxisUnit } from './growth-axis';

const PLOT_HEIGHT = 168;
/** The fraction of the width before the first point and after the last, for their labels. */
const HORIZONTAL_INSET = 0.09;
const MAXIMUM_MARKER_COUNT = 24;

interface GrowthChartProps {
  /** At least one point, oldest first. */
  points: readonly GrowthPoint[];
  measure: GrowthMeasure;
  label: string;
}

export function GrowthChart({ points, measure, label }: GrowthChartProps): ReactElement {
  const { colors } = useTheme();
  const { units, timeZone, formatDate, formatNumber } = useFormatter();
  const unit = getAxisUnit(measure, units.measurementSystem);
  const ticks = getAxisTicks(points.map(({ value }) => value / unit.size));
  const [minimumTick, maximumTick] = [Math.min(...ticks), Math.max(...ticks)];
  const instants = points.map(({ entry }) => entry.startAt);
  const [firstAt, lastAt] = [Math.min(...instants), Math.max(...instants)];

  function getXPosition(instant: number): number {
    const fraction = lastAt === firstAt ? 0.5 : (instant - firstAt) / (lastAt - firstAt);
    return HORIZONTAL_INSET + fraction * (1 - 2 * HORIZONTAL_INSET);
  }

  function getYPosition(valueInUnits: number): number {
    return (valueInUnits - minimumTick) / (maximumTick - minimumTick);
  }

  function renderPlot({ width, height }: PlotSize): ReactNode {
    const coordinates = points.map(({ entry, value }): [number, number] => [
      getXPosition(entry.startAt) * width,
      (1 - getYPosition(value / unit.size)) * height,
    ]);
    const markers = coordinates.length > MAXIMUM_MARKER_COUNT ? coordinates.slice(-1) : coordinates;
    return (
      <>
        <Path path={area().y0(height)(coordinates) ?? ''} color={colors.growth} opacity={0.1} />
        <Path
          path={line()(coordinates) ?? ''}
          style="stroke"
          strokeWidth={2.5}
          strokeJoin="round"
          color={colors.growth}
        />
        {markers.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={4.5} color={colors.growth} />
        ))}
      </>
    );
  }

  return (
    <ChartFrame
      height={PLOT_HEIGHT}
      xLabels={[...new Set([firstAt, lastAt])].map((instant) => ({
        position: getXPosition(instant),
        text: formatDate(getLocalDate(instant, timeZone), 'short'),
      }))}
      yLabels={ticks.map((tick) => ({
        position: getYPosition(tick),
        text: `${formatNumber(tick, 2)} ${unit.name}`,
      }))}
      renderPlot={renderPlot}
    >
      <View
        accessible
        role="img"
        aria-label={`${label} chart. Its values are listed below.`}
        style={StyleSheet.absoluteFill}
      />
    </ChartFrame>
  );
}
