import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { type Glyph, Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { NOT_LOGGED_TEXT, type ReportColumn } from '@/domain/checkup/report-text';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const ROW_HEIGHT = 36;

interface DayTableProps {
  title: string;
  glyph: Glyph;
  tone: Tone;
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

/** Each column is as wide as its longest cell. With large text the values scroll sideways. */
export function DayTable({ title, glyph, tone, dayLabels, columns }: DayTableProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const headerStyle = [styles.cell, { height: ROW_HEIGHT * Math.max(fontScale * 0.75, 1) }];
  const cellStyle = [...headerStyle, styles.bodyCell, { borderColor: colors.border }];
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <Icon glyph={glyph} color={tone} size={20} />
        <Text role="heading" variant="bodyBold" color={tone} style={styles.titleText}>
          {title}
        </Text>
      </View>
      <View style={styles.table}>
        <View>
          <View style={headerStyle} />
          {dayLabels.map((label, dayIndex) => (
            <View
              key={label}
              accessible
              role="img"
              aria-label={describeDay(label, dayIndex, columns)}
              style={cellStyle}
            >
              <Text variant="footnote" color="textMuted" maximumScale={1.5}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView aria-hidden horizontal contentContainerStyle={styles.column}>
          {columns.map(({ title: columnTitle, cells }) => (
            <View key={columnTitle} style={styles.column}>
              <View style={[headerStyle, styles.valueCell]}>
                <Text variant="footnote" color="textMuted">
                  {columnTitle}
                </Text>
              </View>
              {cells.map((cell, dayIndex) => (
                <View key={dayIndex} style={[cellStyle, styles.valueCell]}>
                  <Text
                    variant="captionBold"
                    color={cell === NOT_LOGGED_TEXT ? 'textMuted' : 'text'}
                  >
                    {cell}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleText: { flex: 1 },
  table: { flexDirection: 'row' },
  column: { flexGrow: 1 },
  cell: { justifyContent: 'center' },
  bodyCell: { borderTopWidth: 1 },
  valueCell: { alignItems: 'flex-end', paddingLeft: 6 },
});
