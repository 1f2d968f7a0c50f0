import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/charts/bar-chart';
import { useFormatter } from '@/components/environment';
import { Text } from '@/components/text';
import { TitledCard } from '@/components/titled-card';
import { MS_PER_HOUR } from '@/domain/duration';
import type { EntryType } from '@/domain/entry';
import { hasData, type Insights } from '@/domain/insights/insights';
import {
  formatAverage,
  formatChange,
  formatDayBreakdown,
  formatDayTotal,
} from '@/domain/insights/insights-text';
import type { Metric } from '@/domain/insights/metrics';
import { convertToMl, type VolumeUnit } from '@/domain/units';
import { SPACING } from '@/theme/spacing';

import { getDayLabels } from './day-labels';
import { Readout } from './readout';
import { useSelectedDay } from './use-selected-day';

const METRIC_HEADINGS: Record<Metric, { title: string; entryType: EntryType }> = {
  sleepMs: { title: 'Sleep', entryType: 'sleep' },
  feedCount: { title: 'Feeds', entryType: 'nursing' },
  diaperCount: { title: 'Diapers', entryType: 'diaper' },
  bottleMl: { title: 'Bottle volume', entryType: 'bottle' },
  pumpMl: { title: 'Pump volume', entryType: 'pump' },
};

/** Returns the size of one y-axis unit in the unit of `metric`, and the suffix of its labels. */
function getAxisUnit(metric: Metric, volumeUnit: VolumeUnit): { size: number; suffix: string } {
  switch (metric) {
    case 'sleepMs':
      return { size: MS_PER_HOUR, suffix: ' h' };
    case 'feedCount':
    case 'diaperCount':
      return { size: 1, suffix: '' };
    case 'bottleMl':
    case 'pumpMl':
      return { size: convertToMl(1, volumeUnit), suffix: ` ${volumeUnit}` };
  }
}

interface MetricProps {
  insights: Insights;
  metric: Metric;
}

function Average({ insights, metric }: MetricProps): ReactElement {
  const formatter = useFormatter();
  const trend = insights.trends[metric];
  if (trend.average === null) {
    return (
      <Text variant="caption" color="textMuted">
        The average appears once a day is complete.
      </Text>
    );
  }
  const changeText = formatChange(trend, metric, insights.days.length, formatter);
  return (
    <View accessible>
      <View style={styles.average}>
        <Text variant="title">{formatAverage(trend.average, metric, formatter)}</Text>
        <Text variant="caption" color="textMuted" style={styles.averageCaption}>
          a day, on average
        </Text>
      </View>
      {changeText !== null && (
        <Text variant="caption" color="textMuted">
          {changeText}
        </Text>
      )}
    </View>
  );
}

function DailyChart({ insights: { days }, metric }: MetricProps): ReactElement {
  const formatter = useFormatter();
  const { day, index, dateText, selectIndex } = useSelectedDay(days);
  const { title, entryType } = METRIC_HEADINGS[metric];
  const axisUnit = getAxisUnit(metric, formatter.units.volumeUnit);
  const totalText = formatDayTotal(day, metric, formatter);
  return (
    <>
      <View style={styles.chart}>
        <BarChart
          values={days.map(({ [metric]: value }) =>
            value === null ? null : value / axisUnit.size,
          )}
          color={entryType}
          xLabels={getDayLabels(days, formatter)}
          formatTick={(value) => `${value}${axisUnit.suffix}`}
          selection={{
            label: `${title} per day`,
            selectedIndex: index,
            selectedText: `${dateText}: ${totalText}`,
            onSelect: selectIndex,
          }}
        />
      </View>
      <Readout label={dateText} value={totalText} detail={formatDayBreakdown(day, metric)} />
    </>
  );
}

interface MetricCardProps extends MetricProps {
  badgeText?: string;
  /** Further readouts, below the selected day's. */
  children?: ReactNode;
}

export function MetricCard({
  insights,
  metric,
  badgeText,
  children,
}: MetricCardProps): ReactElement {
  return (
    <TitledCard {...METRIC_HEADINGS[metric]} badgeText={badgeText}>
      {hasData(insights, metric) ? (
        <>
          <Average insights={insights} metric={metric} />
          <DailyChart insights={insights} metric={metric} />
          {children}
        </>
      ) : (
        <Text color="textMuted">
          Nothing logged in the last {insights.days.length} days. The chart starts with your next
          entry.
        </Text>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  average: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  averageCaption: { paddingBottom: SPACING.xs },
  chart: { marginTop: SPACING.md },
});
