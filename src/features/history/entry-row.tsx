import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { useFormatter } from '@/components/environment';
import { IconBadge } from '@/components/icon-badge';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describeEntry, ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { describeContinuedSleep } from '@/domain/history-day';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import type { EntryItem } from './history-items';

/** One row of a day's card. The first and last rows draw the card's corners. */
export function EntryRow({ item }: { item: EntryItem }): ReactElement {
  const { entry, isContinued, isFirstOfDay, isLastOfDay } = item;
  const { colors, hasLargeText } = useTheme();
  const formatter = useFormatter();
  const title = ENTRY_TYPE_LABELS[entry.type];
  const description =
    isContinued && entry.type === 'sleep'
      ? describeContinuedSleep(entry, item.date, formatter)
      : describeEntry(entry, formatter);
  const time = isContinued ? null : formatter.formatTime(entry.startAt);
  const timeText = time !== null && (
    <Text variant="caption" color="textMuted">
      {time}
    </Text>
  );
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFirstOfDay && styles.firstRow,
        isLastOfDay && styles.lastRow,
      ]}
    >
      <Touchable
        label={[title, description, time].filter((part) => part !== null).join(', ')}
        accessibilityHint={entry.note ?? undefined}
        onPress={() => router.push({ pathname: '/edit-entry', params: { id: entry.id } })}
        style={styles.row}
      >
        <IconBadge glyph={ENTRY_GLYPHS[entry.type]} tone={entry.type} size={42} />
        <View
          style={[
            styles.content,
            !isLastOfDay && [styles.separator, { borderColor: colors.border }],
          ]}
        >
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="bodyBold">{title}</Text>
              {hasLargeText && timeText}
            </View>
            <Text variant="caption" color="textMuted">
              {preventBreaksAroundNumbers(description)}
            </Text>
            {entry.note !== null && (
              <Text variant="caption" numberOfLines={2}>
                {entry.note}
              </Text>
            )}
          </View>
          {!hasLargeText && timeText}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  separator: { borderBottomWidth: 1 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
