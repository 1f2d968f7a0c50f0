import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type Diaper, STOOL_COLORS } from '@/domain/entry';
import { STOOL_COLOR_LABELS } from '@/domain/format/entry-text';
import { RADIUS, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { STOOL_SWATCH_COLORS } from '@/theme/stool-colors';
import { useTheme } from '@/theme/theme';

import type { EntryFormProps } from '../entry-form-state';

/** Tapping the selected color clears it. */
export function StoolColorField({
  label,
  entry,
  form,
}: EntryFormProps<Diaper> & { label: string }): ReactElement {
  const { colors, hasLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {STOOL_COLORS.map((stoolColor) => {
          const isSelected = stoolColor === entry.stoolColor;
          const backgroundColor = isSelected ? colors.diaperSurface : colors.surface;
          const borderColor = isSelected ? colors.diaper : backgroundColor;
          const swatchStyle = {
            backgroundColor: STOOL_SWATCH_COLORS[stoolColor],
            borderColor: colors.textMuted,
          };
          return (
            <Touchable
              key={stoolColor}
              role="radio"
              label={STOOL_COLOR_LABELS[stoolColor]}
              aria-checked={isSelected}
              onPress={() => form.addChanges({ stoolColor: isSelected ? null : stoolColor })}
              style={[
                styles.choice,
                hasLargeText && styles.wideChoice,
                { backgroundColor, borderColor },
              ]}
            >
              <View style={[styles.swatch, swatchStyle]} />
              <Text variant="footnoteBold" color={isSelected ? 'diaper' : 'textMuted'}>
                {STOOL_COLOR_LABELS[stoolColor]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  label: { paddingHorizontal: SPACING.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.small,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
  wideChoice: { flexBasis: '33%' },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
