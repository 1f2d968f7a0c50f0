import IconPlus from '@tabler/icons-react-native/IconPlus';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/components/clock-hooks';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { type Child, getChildDisplayName } from '@/domain/child';
import { formatChildAge } from '@/domain/newborn/child-age';
import { useChildren } from '@/state/app-state-hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';

export const HomeHeader = memo(function HomeHeader({ child }: { child: Child }): ReactElement {
  const children = useChildren();
  const today = useToday();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          maximumScale={1.3}
          numberOfLines={1}
          style={styles.name}
        >
          {getChildDisplayName(child, children)}
        </Text>
        <Text variant="caption" color="textMuted" maximumScale={1.5} style={styles.age}>
          {formatChildAge(child.birthDate, today)}
        </Text>
      </View>
      <IconButton label="Add entry" glyph={IconPlus} onPress={() => router.push('/add-entry')} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE + SPACING.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  name: { flexShrink: 1 },
  // Aligns the age with the name's baseline.
  age: { paddingBottom: SPACING.xs },
});
