import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { formatEntryCount } from '@/domain/format/count-text';
import { ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ENTRY_GLYPHS } from '../entry-glyphs';
import { IconBadge } from '../icon-badge';
import { Text } from '../text';

/** Shows how many of `entries` have each type, leaving out types without any. */
export function TypeCounts({ entries }: { entries: readonly { type: EntryType }[] }): ReactElement {
  const { hasLargeText } = useTheme();
  const typeCounts = ENTRY_TYPES.map((type) => ({
    type,
    count: entries.filter((entry) => entry.type === type).length,
  })).filter(({ count }) => count > 0);
  return (
    <View style={styles.typeCounts}>
      {typeCounts.map(({ type, count }) => (
        <View
          key={type}
          accessible
          aria-label={`${ENTRY_TYPE_LABELS[type]}, ${formatEntryCount(count)}`}
          style={[styles.typeCount, hasLargeText && styles.fullWidth]}
        >
          <IconBadge glyph={ENTRY_GLYPHS[type]} tone={type} size={40} />
          <View style={styles.texts}>
            <Text variant="bodyBold">{count.toLocaleString()}</Text>
            <Text variant="caption" color="textMuted">
              {ENTRY_TYPE_LABELS[type]}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  typeCounts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  typeCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, width: '50%' },
  fullWidth: { width: '100%' },
  texts: { flex: 1 },
});
