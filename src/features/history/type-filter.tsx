import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ENTRY_TYPES, type EntryType } from '@/domain/entry';
import { ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { type ColorName, getSurfaceName } from '@/theme/colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

interface FilterChipProps {
  /** Null is the chip that lists every type. */
  type: EntryType | null;
  isSelected: boolean;
  onPress: () => void;
}

function getChipColors(
  type: EntryType | null,
  isSelected: boolean,
): { background: ColorName; foreground: ColorName } {
  if (isSelected) {
    return { background: 'primary', foreground: 'onPrimary' };
  }
  return type === null
    ? { background: 'surfaceMuted', foreground: 'text' }
    : { background: getSurfaceName(type), foreground: type };
}

function FilterChip({ type, isSelected, onPress }: FilterChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getChipColors(type, isSelected);
  const label = type === null ? 'All' : ENTRY_TYPE_LABELS[type];
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {type !== null && <Icon glyph={ENTRY_GLYPHS[type]} color={foreground} size={18} />}
      <Text variant="bodyBold" color={foreground} maximumScale={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TypeFilterProps {
  value: EntryType | null;
  onChange: (type: EntryType | null) => void;
}

export function TypeFilter({ value, onChange }: TypeFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by type"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...ENTRY_TYPES].map((type) => (
        <FilterChip
          key={type}
          type={type}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
  },
});
