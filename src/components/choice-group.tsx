import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSurfaceName, type Tone } from '@/theme/colors';
import { RADIUS, ROW_HEIGHT, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  tone?: Tone;
}

/** Returns one choice per item of `values`, labelled from `labels`. */
export function createChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** Large radio buttons that fill the width and wrap when they do not fit. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  tone = 'accent',
}: ChoiceGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const backgroundColor = colors[isSelected ? getSurfaceName(tone) : 'surfaceMuted'];
        const borderColor = isSelected ? colors[tone] : backgroundColor;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, { backgroundColor, borderColor }]}
          >
            <Text variant="bodyBold" color={isSelected ? tone : 'text'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 96,
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
});
