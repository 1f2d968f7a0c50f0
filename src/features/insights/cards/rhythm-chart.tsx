import { Circle, Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';

import { type BandSelection, BandSelector } from '@/components/charts/band-selector';
import { ChartFrame, type PlotSize } from '@/components/charts/chart-frame';
import { useFormatter } from '@/components/environment';
import { getStartOfDay } from '@/domain/calendar';
import { DAYS_PER_WEEK, MS_PER_DAY } from '@/domain/duration';
import type { RhythmDay } from '@/domain/insights/daily-rhythm';
import { useTheme } from '@/theme/theme';

import { getDayLabels } from './day-labels';

const WEEK_ROW = { height: 24, trackHeight: 18, sleepHeight: 14, feedRadius: 3.2 };
const MONTH_ROW = { height: 11, trackHeight: 9, sleepHeight: 7, feedRadius: 2.3 };
const MINIMUM_SLEEP_WIDTH = 2;
const SLEEP_OPACITY = 0.62;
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
  const row = days.length <= DAYS_PER_WEEK ? WEEK_ROW : MONTH_ROW;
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
    // The inset keeps a dot at midnight inside the canvas.
    const timelineWidth = width - 2 * row.feedRadius;
    const getX = (position: number): number => row.feedRadius + position * timelineWidth;
    return days.map(({ date, sleeps, feeds }, index) => {
      const isSelected = index === selection.selectedIndex;
      return (
        <Group key={date} transform={[{ translateY: (index + 0.5) * row.height }]}>
          <RoundedRect
            x={0}
            y={-row.trackHeight / 2}
            width={width}
            height={row.trackHeight}
            r={row.trackHeight / 3}
            color={colors.surfaceMuted}
            opacity={isSelected ? 1 : 0.55}
          />
          {sleeps.map(({ startAt, startPosition, endPosition }) => (
            <RoundedRect
              key={startAt}
              x={getX(startPosition)}
              y={-row.sleepHeight / 2}
              width={Math.max(MINIMUM_SLEEP_WIDTH, (endPosition - startPosition) * timelineWidth)}
              height={row.sleepHeight}
              r={row.sleepHeight / 3}
              color={colors.sleep}
              opacity={isSelected ? 1 : SLEEP_OPACITY}
            />
          ))}
          {feeds.map(({ type, position }, feedIndex) => (
            <Circle
              key={feedIndex}
              cx={getX(position)}
              cy={0}
              r={row.feedRadius}
              color={colors[type]}
            />
          ))}
        </Group>
      );
    });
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
