import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { PRIMARY_BUTTON_HEIGHT, SPACING } from '@/theme/spacing';

import { Card } from './card';
import { ErrorText } from './error-text';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput } from './text-input';

/** Width of one digit in the `display` variant at its largest text size. */
const DIGIT_WIDTH = 40;

interface AmountFieldProps {
  label: string;
  /** The text as typed. Parse it with `parseNumberInput`. */
  value: string;
  unit: string;
  tone: Tone;
  onChangeText: (text: string) => void;
  onStep: (direction: -1 | 1) => void;
  error?: string | null;
}

/** A large number that can be typed or stepped with one thumb. */
export function AmountField({
  label,
  value,
  unit,
  tone,
  onChangeText,
  onStep,
  error,
}: AmountFieldProps): ReactElement {
  const stepperProps = { tone, size: PRIMARY_BUTTON_HEIGHT, allowsRapidTaps: true };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton label="Less" glyph={IconMinus} onPress={() => onStep(-1)} {...stepperProps} />
        <View style={styles.amount}>
          <TextInput
            label={label}
            variant={value.length > 3 ? 'hero' : 'display'}
            value={value}
            onChangeText={onChangeText}
            placeholder="–"
            inputMode="decimal"
            selectTextOnFocus
            style={[styles.input, { width: Math.min(Math.max(value.length, 1), 3) * DIGIT_WIDTH }]}
          />
          <Text variant="button" color="textMuted" maximumScale={1.3} style={styles.unit}>
            {unit}
          </Text>
        </View>
        <IconButton label="More" glyph={IconPlus} onPress={() => onStep(1)} {...stepperProps} />
      </View>
      <ErrorText message={error} align="center" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 116 },
  amount: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  input: { height: 84, textAlign: 'center' },
  unit: { marginTop: SPACING.xl, marginLeft: 2 },
});
