import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowEachMinute } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { RhythmStrip } from '@/components/rhythm-strip';
import { Text } from '@/components/text';
import type { ChildActivity } from '@/domain/child-activity';
import { formatCount } from '@/domain/format/count-text';
import { formatDuration } from '@/domain/format/duration-text';
import { summarizeHome } from '@/domain/newborn/home-summary';
import { formatCompactDuration } from '@/domain/newborn/home-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface TotalProps {
  value: string;
  caption: string;
  accessibilityLabel: string;
}

function Total({ value, caption, accessibilityLabel }: TotalProps): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View
      accessible
      role="summary"
      aria-label={accessibilityLabel}
      style={hasLargeText ? styles.inlineTotal : styles.total}
    >
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  );
}

/** The 24-hour strip and today's totals. Both advance once a minute, and so at midnight. */
export function DayOverview({ activity }: { activity: ChildActivity }): ReactElement {
  const { hasLargeText } = useTheme();
  const { timeZone } = useFormatter();
  const { today, rhythm } = summarizeHome(activity, useNowEachMinute(), timeZone);
  return (
    <View style={styles.overview}>
      <RhythmStrip rhythm={rhythm} />
      <View style={!hasLargeText && styles.totals}>
        <Total
          value={String(today.feedCount)}
          caption={today.feedCount === 1 ? 'feed today' : 'feeds today'}
          accessibilityLabel={`${formatCount(today.feedCount, 'feed')} today`}
        />
        <Total
          value={formatCompactDuration(today.sleepMs)}
          caption="asleep"
          accessibilityLabel={`${formatDuration(today.sleepMs)} asleep today`}
        />
        <Total
          value={String(today.wetCount)}
          caption={`wet · ${today.dirtyCount} dirty`}
          accessibilityLabel={`${today.wetCount} wet and ${today.dirtyCount} dirty today`}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.sm, paddingBottom: SPACING.md },
  totals: { flexDirection: 'row', gap: SPACING.sm },
  total: { flex: 1 },
  inlineTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
