import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { EntryType } from '@/domain/entry';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { Card } from './card';
import { ENTRY_GLYPHS } from './entry-glyphs';
import { Icon } from './icon';
import { Text } from './text';

interface TitledCardProps {
  title: string;
  /** Gives the title its icon and hue. */
  entryType?: EntryType;
  /** Shown in a pill at the end of the title. */
  badgeText?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TitledCard({
  title,
  entryType,
  badgeText,
  style,
  children,
}: TitledCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.title}>
          {entryType && <Icon glyph={ENTRY_GLYPHS[entryType]} color={entryType} size={20} />}
          <Text role="heading" variant="bodyBold" color={entryType} style={styles.titleText}>
            {title}
          </Text>
        </View>
        {badgeText !== undefined && (
          <View style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
            <Text variant="footnoteBold">{badgeText}</Text>
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleText: { flexShrink: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
