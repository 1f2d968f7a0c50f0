import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { EntryType } from '@/domain/entry';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface ChartCardProps {
  title: string;
  /** Gives the title its icon and hue. */
  entryType?: EntryType;
  isSample?: boolean;
  children: ReactNode;
}

export function ChartCard({
  title,
  entryType,
  isSample = false,
  children,
}: ChartCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {entryType && <Icon glyph={ENTRY_GLYPHS[entryType]} color={entryType} size={20} />}
        <Text role="heading" variant="bodyBold" color={entryType} style={styles.title}>
          {title}
        </Text>
        {isSample && (
          <View style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
            <Text variant="footnoteBold">Sample data</Text>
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
  title: { flexGrow: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
