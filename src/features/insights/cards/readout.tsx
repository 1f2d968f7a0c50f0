import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface ReadoutProps {
  label: string;
  value: string;
  /** Shown quietly before `value`. */
  detail?: string | null;
}

/** One labelled figure below a chart. */
export function Readout({ label, value, detail }: ReadoutProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  return (
    <View
      accessible
      style={[styles.readout, !hasLargeText && styles.row, { borderTopColor: colors.border }]}
    >
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
      <Text variant="captionBold">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1 },
});
