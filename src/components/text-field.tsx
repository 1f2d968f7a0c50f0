import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ErrorText } from './error-text';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'variant'> {
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  /** Such as "min". It follows the value, or the label when the field is stacked. */
  unit?: string;
  /** Replaces `label` for screen readers, when several fields share a label. */
  accessibilityLabel?: string;
}

/** A labelled input for a `RowGroup`. A multiline value moves below its label once it has text. */
export function TextField({
  label,
  accessibilityLabel = label,
  error,
  unit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { hasLargeText } = useTheme();
  const isEmpty = inputProps.value === '';
  const isStacked = hasLargeText || (inputProps.multiline === true && !isEmpty);
  return (
    <View>
      <View style={isStacked ? styles.stackedField : styles.inlineField}>
        <Text aria-hidden>{isStacked && unit !== undefined ? `${label} (${unit})` : label}</Text>
        <View style={[styles.valueRow, !isStacked && styles.inlineValueRow]}>
          <TextInput
            label={accessibilityLabel}
            numberOfLines={isEmpty ? 1 : undefined}
            variant={isEmpty || inputProps.multiline ? 'body' : 'bodyBold'}
            style={[
              styles.input,
              { textAlign: isStacked ? 'left' : 'right' },
              inputProps.multiline && styles.multilineInput,
            ]}
            {...inputProps}
          />
          {!isStacked && unit !== undefined && <Text color="textMuted">{unit}</Text>}
        </View>
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  inlineField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: ROW_HEIGHT,
  },
  stackedField: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inlineValueRow: { flex: 1 },
  input: { flex: 1 },
  multilineInput: { maxHeight: 160, paddingTop: 14, paddingBottom: 14 },
});
