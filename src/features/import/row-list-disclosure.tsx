import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatCount } from '@/domain/format/count-text';
import { joinTextParts } from '@/domain/format/entry-text';
import { RADIUS, ROW_HEIGHT, SPACING } from '@/theme/spacing';

import { createRowListLines, type ListedRow } from './row-list-text';

const PAGE_ROW_COUNT = 200;

function RowList({ rows }: { rows: readonly ListedRow[] }): ReactElement {
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <Card color="background" style={styles.list}>
      {createRowListLines(rows.slice(0, visibleRowCount)).map(
        ({ fileName, detail, rowsText }, index) => (
          <View key={index}>
            <Text variant="captionBold">{joinTextParts([detail, fileName])}</Text>
            <Text variant="caption" color="textMuted">
              {rowsText}
            </Text>
          </View>
        ),
      )}
      {visibleRowCount < rows.length && (
        <Button
          label="Show more rows"
          variant="plain"
          size="compact"
          onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

interface RowListDisclosureProps {
  label: string;
  description: string;
  rows: readonly ListedRow[];
}

/** A count of rows that expands to their file names and row numbers. */
export function RowListDisclosure({
  label,
  description,
  rows,
}: RowListDisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={`${label}, ${formatCount(rows.length, 'row')}`}
        accessibilityHint={description}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.texts}>
          <Text>{label}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <Text variant="bodyBold">{rows.length.toLocaleString()}</Text>
        <Icon glyph={isExpanded ? IconChevronUp : IconChevronDown} color="textMuted" size={18} />
      </Touchable>
      {isExpanded && <RowList rows={rows} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  list: {
    gap: SPACING.sm,
    marginBottom: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
  },
});
