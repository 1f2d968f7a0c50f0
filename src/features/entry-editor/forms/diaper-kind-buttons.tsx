import IconDroplet from '@tabler/icons-react-native/IconDroplet';
import IconPoo from '@tabler/icons-react-native/IconPoo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { DIAPER_KINDS, type DiaperKind } from '@/domain/entry';
import { DIAPER_KIND_LABELS } from '@/domain/format/entry-text';
import { RADIUS, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const KIND_GLYPHS: Record<DiaperKind, Glyph[]> = {
  wet: [IconDroplet],
  dirty: [IconPoo],
  both: [IconDroplet, IconPoo],
};

interface DiaperKindButtonsProps {
  /** Null makes each kind an action instead of a choice. */
  selectedKind: DiaperKind | null;
  onPress: (kind: DiaperKind) => void;
}

export function DiaperKindButtons({ selectedKind, onPress }: DiaperKindButtonsProps): ReactElement {
  const { colors } = useTheme();
  const isChoice = selectedKind !== null;
  return (
    <View role={isChoice ? 'radiogroup' : undefined} aria-label="Kind" style={styles.row}>
      {DIAPER_KINDS.map((kind) => {
        const isSelected = kind === selectedKind;
        const isTinted = isSelected || !isChoice;
        const color = isTinted ? 'diaper' : 'text';
        const backgroundColor = isTinted ? colors.diaperSurface : colors.surfaceMuted;
        const borderColor = isSelected ? colors.diaper : backgroundColor;
        return (
          <Touchable
            key={kind}
            role={isChoice ? 'radio' : 'button'}
            label={DIAPER_KIND_LABELS[kind]}
            aria-checked={isChoice ? isSelected : undefined}
            onPress={() => onPress(kind)}
            style={[styles.button, { backgroundColor, borderColor }]}
          >
            <View style={styles.icons}>
              {KIND_GLYPHS[kind].map((glyph, index) => (
                <Icon key={index} glyph={glyph} color={color} size={30} />
              ))}
            </View>
            <Text variant="button" color={color} align="center">
              {DIAPER_KIND_LABELS[kind]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    minHeight: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
  icons: { flexDirection: 'row' },
});
