import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { Card } from './card';
import { Text } from './text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Separator(): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useTheme().colors.border }]} />;
}

/** A card of rows and fields, with a separator between its direct children. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="captionBold" color="textMuted" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>
          {Children.map(children, (child) =>
            child ? (
              <>
                <Separator />
                {child}
              </>
            ) : null,
          )}
        </View>
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Clips the separator above the first row.
  rows: { marginTop: -1 },
  separator: { height: 1 },
});
