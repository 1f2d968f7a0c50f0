import { CornerPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import { type BandSelection, BandSelector } from '@/components/charts/band-selector';
import { ChartFrame, type PlotSize } from '@/components/charts/chart-frame';
import { useFormatter } from '@/components/environment';
import { getStartOfDay } from '@/domain/calendar';
import { MS_PER_DAY } from '@/domain/duration';
import type { RhythmDay } from '@/domain/insights/daily-rhythm';
import { useTheme } from '@/theme/theme';

import { getDayLabels } from './day-labels';
import { EMPTY_PATH, getRhythmPaths, getRowMetrics, type RowPaths } from './rhythm-paths';

const SLEEP_OPACITY = 0.62;
const TRACK_OPACITY = 0.55;
/** An outline in the card's color separates a feed from the sleep beside it. */
const DOT_OUTLINE_SCALE = 1.35;
const HOUR_LABEL_POSITIONS = [0, 0.25, 0.5, 0.75];
/** A date without a daylight saving transition, whose hours label the axis of every row. */
const REFERENCE_DATE = '2001-01-10';

interface RhythmChartProps {
  days: readonly RhythmDay[];
  selection: BandSelection;
}

/** One row per day from midnight to midnight, with sleeps as bars and feeds as dots. */
export function RhythmChart({ days, selection }: RhythmChartProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const row = getRowMetrics(days.length);
  const referenceStartAt = getStartOfDay(REFERENCE_DATE, formatter.timeZone);
  const xLabels = HOUR_LABEL_POSITIONS.map((position) => ({
    position,
    text: formatter.formatHour(referenceStartAt + position * MS_PER_DAY),
  }));
  const yLabels = getDayLabels(days, formatter).map(({ position, text }) => ({
    position: 1 - position,
    text,
  }));

  function renderPlot({ width }: PlotSize): ReactNode {
    const paths = getRhythmPaths(days, width);
    const selectedPaths = paths[selection.selectedIndex];
    // One path per layer: a month has several hundred shapes, too many for one element each.
    const joinLayer = (layer: keyof RowPaths): string => paths.map((item) => item[layer]).join('');
    const corners = <CornerPathEffect r={row.sleepHeight / 2.5} />;
    const dotProps = { style: 'stroke', strokeCap: 'round', strokeWidth: row.dotSize } as const;
    return (
      <>
        <Path path={joinLayer('track')} color={colors.surfaceMuted} opacity={TRACK_OPACITY}>
          {corners}
        </Path>
        <Path path={selectedPaths?.track ?? EMPTY_PATH} color={colors.surfaceMuted}>
          {corners}
        </Path>
        <Path path={joinLayer('sleeps')} color={colors.sleep} opacity={SLEEP_OPACITY}>
          {corners}
        </Path>
        <Path path={selectedPaths?.sleeps ?? EMPTY_PATH} color={colors.sleep}>
          {corners}
        </Path>
        <Path
          {...dotProps}
          path={joinLayer('nursing') + joinLayer('bottles')}
          color={colors.surface}
          strokeWidth={row.dotSize * DOT_OUTLINE_SCALE}
        />
        <Path {...dotProps} path={joinLayer('nursing')} color={colors.nursing} />
        <Path {...dotProps} path={joinLayer('bottles')} color={colors.bottle} />
      </>
    );
  }

  return (
    <ChartFrame
      height={days.length * row.height}
      xLabels={xLabels}
      yLabels={yLabels}
      yAxisSide="left"
      hasGridLines={false}
      renderPlot={renderPlot}
    >
      <BandSelector {...selection} bands="rows" bandCount={days.length} />
    </ChartFrame>
  );
}
