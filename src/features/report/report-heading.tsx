import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { REPORT_DAY_COUNTS, type ReportDayCount } from '@/domain/checkup/report';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const PERIOD_CHOICES = REPORT_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

interface ReportHeadingProps {
  childName: string;
  dayCount: ReportDayCount;
  onChange: (dayCount: ReportDayCount) => void;
}

export function ReportHeading({ childName, dayCount, onChange }: ReportHeadingProps): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <Text role="heading" variant="heading" style={styles.name}>
        {childName}
      </Text>
      <SegmentedControl
        label="Period"
        choices={PERIOD_CHOICES}
        value={dayCount}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A long name moves the control to a line of its own, above the name.
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: SPACING.sm },
  column: { flexDirection: 'column-reverse', gap: SPACING.md },
  name: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.xs },
});
