import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import type { Choice } from './choice-group';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A compact switch between two or three short choices. */
export function SegmentedControl<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedColor = isDark ? colors.primary : colors.surface;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: selectedColor }]}>
              <Text
                variant="captionBold"
                color={isSelected ? 'text' : 'textMuted'}
                maximumScale={1.5}
                align="center"
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.pill },
  segment: { flexGrow: 1, paddingVertical: SPACING.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
