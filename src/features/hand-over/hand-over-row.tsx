import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { IconBadge } from '@/components/icon-badge';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import { Text } from '@/components/text';
import type { HandOverLine } from '@/domain/checkup/hand-over';
import { ROW_HEIGHT, SPACING } from '@/theme/spacing';

export function HandOverRow({ type, label, value }: HandOverLine): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconBadge glyph={ENTRY_GLYPHS[type]} tone={type} size={36} />
      <View style={styles.texts}>
        <Text variant="captionBold" color={type}>
          {label}
        </Text>
        <Text>{preventBreaksAroundNumbers(value)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
