import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ErrorText } from '@/components/error-text';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import type { QuantityText } from './use-quantity-text';

interface NumberCardProps extends QuantityText {
  label: string;
  tone: Tone;
}

/** A large number that is typed. It shares a `NumberCardRow` with its counterpart. */
export function NumberCard({ label, tone, unit, ...inputProps }: NumberCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="captionBold" color={tone} align="center">
        {label}
      </Text>
      <TextInput
        {...inputProps}
        label={label}
        variant="hero"
        placeholder="–"
        inputMode="decimal"
        selectTextOnFocus
        style={[styles.input, { backgroundColor: colors.background }]}
      />
      <Text variant="caption" color="textMuted" align="center">
        {unit}
      </Text>
    </Card>
  );
}

interface NumberCardRowProps {
  error: string | null;
  children: ReactNode;
}

export function NumberCardRow({ error, children }: NumberCardRowProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.row}>{children}</View>
      <ErrorText message={error} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
  // The serif's baseline offset is applied as padding, so that it does not move the background.
  input: {
    height: 58,
    top: 0,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.small,
    textAlign: 'center',
  },
});
