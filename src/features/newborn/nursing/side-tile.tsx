import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { ChildActivity } from '@/domain/child-activity';
import type { NursingSide } from '@/domain/entry';
import { NURSING_SIDE_LABELS } from '@/domain/format/entry-text';
import { formatNursingStopwatch } from '@/domain/newborn/home-text';
import {
  describeSideStatus,
  getSideStatus,
  isSideHighlighted,
  SIDE_HINTS,
} from '@/domain/newborn/side-status';
import { RADIUS, SELECTION_BORDER_WIDTH, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { useIsShortWindow } from '../use-is-short-window';

interface SideTileProps {
  activity: ChildActivity;
  side: NursingSide;
  onPress: () => void;
}

export function SideTile({ activity, side, onPress }: SideTileProps): ReactElement {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const status = getSideStatus(activity, side);
  const isHighlighted = isSideHighlighted(status);
  const color = isHighlighted ? 'nursing' : 'textMuted';
  const tileStyle = {
    minHeight: isShortWindow ? 168 : 240,
    backgroundColor: isHighlighted ? colors.nursingSurface : colors.surface,
    borderColor: isHighlighted ? colors.nursing : colors.surface,
  };
  const badgeSize = isShortWindow ? 44 : 64;
  const badgeStyle = {
    width: badgeSize,
    height: badgeSize,
    backgroundColor: isHighlighted ? colors.background : colors.surfaceMuted,
  };
  return (
    <Touchable
      label={describeSideStatus(side, status)}
      accessibilityHint={SIDE_HINTS[status]}
      onPress={onPress}
      style={[styles.tile, tileStyle]}
    >
      <View style={[styles.badge, badgeStyle]}>
        <Icon
          glyph={status === 'running' ? IconPlayerPause : IconPlayerPlay}
          color={color}
          size={badgeSize / 2 - 2}
        />
      </View>
      <Text variant="button" color={color} maximumScale={1.4}>
        {NURSING_SIDE_LABELS[side]}
      </Text>
      <LiveText
        variant="hero"
        numberOfLines={1}
        adjustsFontSizeToFit
        color={color}
        maximumScale={1}
        getText={(now) => formatNursingStopwatch(activity.openNursing, now, side)}
      />
      <Text variant="caption" color={color} align="center" maximumScale={1.25}>
        {SIDE_HINTS[status]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: SELECTION_BORDER_WIDTH,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
