import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ENTRY_TYPE_LABELS } from '@/domain/format/entry-text';
import { getSurfaceName } from '@/theme/colors';
import { RADIUS, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ACTION_TEXT_MAXIMUM_SCALE } from './action-layout';

interface ActionTileProps {
  type: 'bottle' | 'pump' | 'sleep';
  detail: string;
  isActive?: boolean;
  /** Puts the icon beside the title, to save height. */
  isCompact: boolean;
  onPress: () => void;
}

export function ActionTile({
  type,
  detail,
  isActive = false,
  isCompact,
  onPress,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const title = ENTRY_TYPE_LABELS[type];
  const backgroundColor = colors[getSurfaceName(type)];
  return (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact ? styles.compactTile : styles.regularTile,
        { backgroundColor, borderColor: isActive ? colors[type] : backgroundColor },
      ]}
    >
      <View style={isCompact ? styles.inlineHeading : styles.stackedHeading}>
        <Icon glyph={ENTRY_GLYPHS[type]} color={type} size={isCompact ? 22 : 28} />
        <Text
          variant={isCompact ? 'bodyBold' : 'button'}
          color={type}
          maximumScale={ACTION_TEXT_MAXIMUM_SCALE}
        >
          {title}
        </Text>
      </View>
      <Text variant="footnote" color={type} maximumScale={ACTION_TEXT_MAXIMUM_SCALE}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
  regularTile: { minHeight: 104, paddingLeft: SPACING.md },
  compactTile: { minHeight: 68, alignItems: 'center', gap: 2 },
  stackedHeading: { gap: SPACING.sm },
  inlineHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
