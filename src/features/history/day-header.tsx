import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/environment';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import type { EntryType } from '@/domain/entry';
import { describeDayTotals, describeTypeTotal, type HistoryDay } from '@/domain/history-day';
import { SPACING } from '@/theme/spacing';

interface DayHeaderProps {
  day: HistoryDay;
  listedType: EntryType | null;
}

export function DayHeader({ day, listedType }: DayHeaderProps): ReactElement {
  const formatter = useFormatter();
  const typeTotal = describeTypeTotal(day, listedType, formatter);
  return (
    <View style={styles.header}>
      <LiveText
        role="heading"
        variant="heading"
        getText={(now) => formatter.formatRelativeDate(day.date, now)}
      />
      <Text variant="caption" color="textMuted">
        {preventBreaksAroundNumbers(describeDayTotals(day, formatter))}
      </Text>
      {typeTotal !== null && listedType !== null && (
        <Text variant="captionBold" color={listedType} style={styles.typeTotal}>
          {typeTotal}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  typeTotal: { width: '100%' },
});
