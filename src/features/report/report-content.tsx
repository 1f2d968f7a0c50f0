import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import type { ReportItem } from '@/domain/checkup/report-sections';
import type { ReportText } from '@/domain/checkup/report-text';
import { joinTextParts } from '@/domain/format/entry-text';
import { SPACING } from '@/theme/spacing';

import { DayTable } from './day-table';

function ItemRow({ time, value, detail, note }: ReportItem): ReactElement {
  return (
    <View accessible style={styles.item}>
      <Text variant="bodyBold">{value}</Text>
      <Text variant="caption" color="textMuted">
        {joinTextParts([time, detail])}
      </Text>
      {note !== null && <Text variant="caption">{note}</Text>}
    </View>
  );
}

export function ReportContent({ text }: { text: ReportText }): ReactElement {
  return (
    <>
      <View style={styles.inset}>
        <Text role="heading" variant="title">
          {text.childName}
        </Text>
        <Text variant="caption" color="textMuted">
          {text.birthText}
        </Text>
      </View>
      <DayTable
        title="Feeding"
        glyph={ENTRY_GLYPHS.nursing}
        tone="nursing"
        dayLabels={text.dayLabels}
        columns={text.feedingColumns}
      />
      <DayTable
        title="Diapers and sleep"
        glyph={ENTRY_GLYPHS.diaper}
        tone="diaper"
        dayLabels={text.dayLabels}
        columns={text.diaperAndSleepColumns}
      />
      <Text variant="caption" color="textMuted" style={styles.inset}>
        {text.legend}
      </Text>
      {text.sections.map(({ title, items, remark }) => (
        <RowGroup key={title} title={title}>
          {items.map((item, index) => (
            <ItemRow key={index} {...item} />
          ))}
          {remark !== null && (
            <Text color="textMuted" style={styles.item}>
              {remark}
            </Text>
          )}
        </RowGroup>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  item: { paddingVertical: SPACING.md },
});
