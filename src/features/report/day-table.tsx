import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { NOT_LOGGED_TEXT, type ReportColumn } from '@/domain/checkup/report-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const ROW_HEIGHT = 36;

interface DayTableProps {
  dayLabels: readonly string[];
  columns: readonly ReportColumn[];
}

function describeDay(label: string, dayIndex: number, columns: readonly ReportColumn[]): string {
  const values = columns.map(({ title, cells }) => {
    const cell = cells[dayIndex];
    return `${title} ${cell === NOT_LOGGED_TEXT ? 'not logged' : cell}`;
  });
  return `${label}: ${values.join(', ')}`;
}

function CellText({ text }: { text: string | undefined }): ReactElement {
  return (
    <Text variant="captionBold" color={text === NOT_LOGGED_TEXT ? 'textMuted' : 'text'}>
      {text}
    </Text>
  );
}

/** Each column is as wide as its longest cell. The values scroll sideways if they do not fit. */
function DayGrid({ dayLabels, columns }: DayTableProps): ReactElement {
  const { colors } = useTheme();
  const bodyCellStyle = [styles.cell, styles.topBorder, { borderColor: colors.border }];
  return (
    <View style={styles.grid}>
      <View>
        <View style={styles.cell} />
        {dayLabels.map((label, dayIndex) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={describeDay(label, dayIndex, columns)}
            style={bodyCellStyle}
          >
            <Text variant="footnote" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView aria-hidden horizontal contentContainerStyle={styles.column}>
        {columns.map(({ title, cells }) => (
          <View key={title} style={styles.column}>
            <View style={[styles.cell, styles.valueCell]}>
              <Text variant="footnote" color="textMuted">
                {title}
              </Text>
            </View>
            {cells.map((cell, dayIndex) => (
              <View key={dayIndex} style={[bodyCellStyle, styles.valueCell]}>
                <CellText text={cell} />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function DayList({ dayLabels, columns }: DayTableProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {dayLabels.map((label, dayIndex) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={describeDay(label, dayIndex, columns)}
          style={[styles.day, styles.topBorder, { borderColor: colors.border }]}
        >
          <Text variant="captionBold">{label}</Text>
          {columns.map(({ title, cells }) => (
            <View key={title} style={styles.figure}>
              <Text variant="caption" color="textMuted">
                {title}
              </Text>
              <CellText text={cells[dayIndex]} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** One row per day or, with large text, one block per day. */
export function DayTable(props: DayTableProps): ReactElement {
  return useTheme().hasLargeText ? <DayList {...props} /> : <DayGrid {...props} />;
}

const styles = StyleSheet.create({
  topBorder: { borderTopWidth: 1 },
  grid: { flexDirection: 'row' },
  column: { flexGrow: 1 },
  cell: { height: ROW_HEIGHT, justifyContent: 'center' },
  valueCell: { alignItems: 'flex-end', paddingLeft: SPACING.sm },
  list: { marginTop: SPACING.sm },
  day: { paddingVertical: SPACING.md },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
