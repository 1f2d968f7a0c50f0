import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/environment';
import { Text } from '@/components/text';
import { TitledCard } from '@/components/titled-card';
import { formatCount } from '@/domain/format/count-text';
import type { RhythmDay } from '@/domain/insights/daily-rhythm';
import { formatRhythmTimes, NO_DATA_TEXT } from '@/domain/insights/insights-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { Readout } from './readout';
import { RhythmChart } from './rhythm-chart';
import { useSelectedDay } from './use-selected-day';

const LEGEND_ITEMS = [
  { label: 'Asleep', color: 'sleep', width: 16 },
  { label: 'Nursing', color: 'nursing', width: 8 },
  { label: 'Bottle', color: 'bottle', width: 8 },
] as const;

function formatRhythmCounts({ sleeps, feeds }: RhythmDay): string {
  const counts = [
    ...(sleeps.length > 0 ? [formatCount(sleeps.length, 'sleep')] : []),
    ...(feeds.length > 0 ? [formatCount(feeds.length, 'feed')] : []),
  ];
  return counts.length > 0 ? counts.join(' · ') : NO_DATA_TEXT;
}

interface RhythmCardProps {
  days: readonly RhythmDay[];
  badgeText?: string;
}

export function RhythmCard({ days, badgeText }: RhythmCardProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { day, index, dateText, selectIndex } = useSelectedDay(days);
  return (
    <TitledCard title="Daily rhythm" badgeText={badgeText}>
      <View aria-hidden style={styles.legend}>
        {LEGEND_ITEMS.map(({ label, color, width }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { width, backgroundColor: colors[color] }]} />
            <Text variant="footnote" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <RhythmChart
        days={days}
        selection={{
          label: 'Daily rhythm',
          selectedIndex: index,
          selectedText: `${dateText}: ${formatRhythmTimes(day, formatter)}`,
          onSelect: selectIndex,
        }}
      />
      <Readout label={dateText} value={formatRhythmCounts(day)} />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginBottom: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { height: 8, borderRadius: 4 },
});
