import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan } from '@/commands/import/plan-import';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { IconBadge } from '@/components/icon-badge';
import { Separator } from '@/components/row-group';
import { SummaryCard } from '@/components/step-flow/summary-card';
import { Text } from '@/components/text';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { formatEntryCount } from '@/domain/format/count-text';
import { ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { IMPORT_SOURCE_LABELS } from '@/file-formats/import/import-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { groupItems } from './group-items';
import { formatStartRange } from './import-screen-text';

function TypeCount({ type, count }: { type: EntryType; count: number }): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View
      accessible
      aria-label={`${ENTRY_TYPE_LABELS[type]}, ${formatEntryCount(count)}`}
      style={[styles.typeCount, hasLargeText && styles.fullWidth]}
    >
      <IconBadge glyph={ENTRY_GLYPHS[type]} tone={type} size={40} />
      <View style={styles.typeTexts}>
        <Text variant="bodyBold">{count.toLocaleString()}</Text>
        <Text variant="caption" color="textMuted">
          {ENTRY_TYPE_LABELS[type]}
        </Text>
      </View>
    </View>
  );
}

/** The source, date range and counts by type of the entries that `plan` adds. */
export function PreviewSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const formatter = useFormatter();
  const { source, startRange, newEntries } = plan;
  const entriesByType = groupItems(newEntries, ({ draft }) => draft.type);
  return (
    <SummaryCard
      source={`From ${IMPORT_SOURCE_LABELS[source]}`}
      title={newEntries.length === 0 ? 'Nothing to add' : formatEntryCount(newEntries.length)}
      message={
        startRange
          ? formatStartRange(startRange, formatter)
          : 'This export has no entries that can be imported.'
      }
    >
      {newEntries.length > 0 && (
        <>
          <Separator />
          <View style={styles.typeCounts}>
            {ENTRY_TYPES.filter((type) => entriesByType.has(type)).map((type) => (
              <TypeCount key={type} type={type} count={entriesByType.get(type)?.length ?? 0} />
            ))}
          </View>
        </>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  typeCounts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  typeCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, width: '50%' },
  fullWidth: { width: '100%' },
  typeTexts: { flex: 1 },
});
