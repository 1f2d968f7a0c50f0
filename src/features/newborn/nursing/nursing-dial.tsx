import IconClockEdit from '@tabler/icons-react-native/IconClockEdit';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { useClockValue } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { NursingFeed } from '@/domain/entry';
import { formatNursingStopwatch, formatRecentTime } from '@/domain/newborn/home-text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

const MAXIMUM_DIAMETER = 340;
/** Below this diameter the text would overflow the discs, so they are not drawn. */
const MINIMUM_DIAMETER = 240;
const DISC_SPACING = 56;

function StartButton({ feed, onPress }: { feed: NursingFeed; onPress: () => void }): ReactElement {
  const { colors, isDark } = useTheme();
  const formatter = useFormatter();
  const text = useClockValue((now) => `Started ${formatRecentTime(feed.startAt, now, formatter)}`);
  return (
    <Touchable
      label={`${text}, change start`}
      onPress={onPress}
      style={[
        styles.startButton,
        { backgroundColor: isDark ? colors.surfaceMuted : colors.surface },
      ]}
    >
      <Icon glyph={IconClockEdit} size={18} />
      <Text variant="captionBold" maximumScale={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

interface NursingDialProps {
  feed: NursingFeed | null;
  onMoveStart: (feed: NursingFeed) => void;
}

/** The feed's total time on two discs that are sized to the spare height. */
export function NursingDial({ feed, onMoveStart }: NursingDialProps): ReactElement {
  const backgroundColor = useTheme().colors.nursingSurface;
  const [diameter, setDiameter] = useState(0);
  const innerDiameter = Math.max(MINIMUM_DIAMETER - SPACING.xl, diameter - DISC_SPACING);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.min(layout.width, layout.height, MAXIMUM_DIAMETER));
  }

  return (
    <View onLayout={handleLayout} style={styles.dial}>
      {diameter >= MINIMUM_DIAMETER &&
        [diameter, innerDiameter].map((size) => (
          <View key={size} style={[styles.disc, { width: size, height: size, backgroundColor }]} />
        ))}
      <Text variant="caption" color="textMuted" maximumScale={1.4}>
        {feed?.activeSide === 'none' ? 'Paused' : 'This feed'}
      </Text>
      <LiveText
        role="timer"
        variant="stopwatch"
        numberOfLines={1}
        adjustsFontSizeToFit
        getText={(now) => formatNursingStopwatch(feed, now)}
      />
      <View style={styles.startArea}>
        {feed ? (
          <StartButton feed={feed} onPress={() => onMoveStart(feed)} />
        ) : (
          <Text variant="caption" color="textMuted" maximumScale={1.4}>
            Tap a side to start
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.42 },
  startArea: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  startButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
