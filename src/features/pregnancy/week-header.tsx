import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useFormatter } from '@/components/environment';
import { Text } from '@/components/text';
import type { IsoDate } from '@/domain/calendar';
import {
  formatCountdown,
  formatGestationalAge,
  formatRelativeWeek,
} from '@/domain/format/pregnancy-text';
import { getTrimester, type PregnancyProgress } from '@/domain/pregnancy';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface WeekHeaderProps {
  /** The week on display, which differs from `progress.week` while the user browses. */
  week: number;
  progress: PregnancyProgress;
  dueDate: IsoDate;
  onShowCurrentWeek: () => void;
}

export function WeekHeader({
  week,
  progress,
  dueDate,
  onShowCurrentWeek,
}: WeekHeaderProps): ReactElement {
  const { formatDate } = useFormatter();
  const { hasLargeText } = useTheme();
  const isCurrentWeek = week === progress.week;
  const weekText = isCurrentWeek
    ? formatGestationalAge(progress)
    : formatRelativeWeek(week, progress.week);
  const countdownAlignment = hasLargeText ? 'left' : 'right';
  return (
    <View style={[styles.header, !hasLargeText && styles.row]}>
      <View style={!hasLargeText && styles.titles}>
        <Text role="heading" variant="hero">
          Week {week}
        </Text>
        <Text variant="caption" color="textMuted">
          {weekText} · {getTrimester(week)} trimester
        </Text>
      </View>
      {isCurrentWeek ? (
        <View style={!hasLargeText && styles.countdown}>
          <Text variant="button" color="contraction" align={countdownAlignment}>
            {formatCountdown(progress)}
          </Text>
          <Text variant="caption" color="textMuted" align={countdownAlignment}>
            Due {formatDate(dueDate, 'long')}
          </Text>
        </View>
      ) : (
        <Button
          label="This week"
          accessibilityLabel={`Back to this week, week ${progress.week}`}
          variant="tinted"
          tone="contraction"
          size="compact"
          onPress={onShowCurrentWeek}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexGrow: 1 },
  countdown: { flexShrink: 1, alignSelf: 'flex-end' },
});
