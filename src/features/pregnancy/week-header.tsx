import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useFormatter } from '@/components/environment';
import { preventBreaks } from '@/components/line-breaks';
import { Text } from '@/components/text';
import type { IsoDate } from '@/domain/calendar';
import {
  formatCountdown,
  formatGestationalAge,
  formatRelativeWeek,
} from '@/domain/format/pregnancy-text';
import { getTrimester, type PregnancyProgress } from '@/domain/pregnancy';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';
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
  const isPastDue = progress.remainingDayCount < 0;
  const lineStyle = hasLargeText ? styles.stackedLine : styles.line;
  return (
    <View style={styles.header}>
      <View style={[lineStyle, styles.titleLine]}>
        <Text role="heading" variant="hero" style={styles.title}>
          Week {week}
        </Text>
        {isCurrentWeek ? (
          <Text
            variant={isPastDue ? 'bodyBold' : 'button'}
            color="contraction"
            align={hasLargeText ? 'left' : 'right'}
            style={styles.countdown}
          >
            {formatCountdown(progress)}
          </Text>
        ) : (
          <Button
            label={`Back to week ${progress.week}`}
            variant="tinted"
            tone="contraction"
            size="compact"
            onPress={onShowCurrentWeek}
            style={styles.backButton}
          />
        )}
      </View>
      <View style={[lineStyle, styles.captionLine]}>
        <Text variant="caption" color="textMuted">
          {weekText} · {preventBreaks(`${getTrimester(week)} trimester`)}
        </Text>
        {isCurrentWeek && (
          <Text variant="caption" color="textMuted">
            Due {formatDate(dueDate, 'short')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  stackedLine: { alignItems: 'flex-start' },
  titleLine: { minHeight: TOUCH_TARGET_SIZE },
  title: { flexShrink: 0 },
  captionLine: { flexWrap: 'wrap' },
  countdown: { flexShrink: 1, paddingBottom: SPACING.xs },
  backButton: { flexShrink: 1 },
});
