import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/row-group';
import { Text } from '@/components/text';
import { TitledCard } from '@/components/titled-card';
import type { ReportItem, ReportSection } from '@/domain/checkup/report-sections';
import type { ReportText } from '@/domain/checkup/report-text';
import { SPACING } from '@/theme/spacing';

import { DayTable } from './day-table';

function ItemRow({ time, value, detail, note }: ReportItem): ReactElement {
  return (
    <View accessible style={styles.item}>
      <View style={styles.itemHeader}>
        <Text variant="bodyBold" style={styles.value}>
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </View>
      {detail !== null && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {note !== null && <Text variant="caption">{note}</Text>}
    </View>
  );
}

function SectionCard({ type, title, items, remark }: ReportSection): ReactElement {
  return (
    <TitledCard title={title} entryType={type} style={styles.card}>
      <View>
        {items.map((item, index) => (
          <View key={index}>
            {index > 0 && <Separator />}
            <ItemRow {...item} />
          </View>
        ))}
        {remark !== null && (
          <Text color="textMuted" style={styles.remark}>
            {remark}
          </Text>
        )}
      </View>
    </TitledCard>
  );
}

export function ReportContent({ text }: { text: ReportText }): ReactElement {
  return (
    <>
      <Text variant="caption" color="textMuted" style={[styles.inset, styles.birth]}>
        {text.birthText}
      </Text>
      <TitledCard title="Feeding" entryType="nursing" style={styles.card}>
        <DayTable dayLabels={text.dayLabels} columns={text.feedingColumns} />
      </TitledCard>
      <TitledCard title="Diapers and sleep" entryType="diaper" style={styles.card}>
        <DayTable dayLabels={text.dayLabels} columns={text.diaperAndSleepColumns} />
      </TitledCard>
      {text.sections.map((section) => (
        <SectionCard key={section.type} {...section} />
      ))}
      <Text variant="caption" color="textMuted" style={styles.inset}>
        {text.legend}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  birth: { marginTop: -SPACING.sm },
  // The narrow margin gives the feeding table room for its five columns on a small phone.
  card: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm, gap: 0 },
  item: { paddingVertical: SPACING.sm },
  itemHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
  remark: { paddingVertical: SPACING.sm },
});
