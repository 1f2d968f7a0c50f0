import IconClockEdit from '@tabler/icons-react-native/IconClockEdit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useClockValue } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { Icon } from '@/components/icon';
import { preventBreaksAroundNumbers } from '@/components/line-breaks';
import { LiveText } from '@/components/live-text';
import { Scene } from '@/components/scene';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { ChildActivity } from '@/domain/child-activity';
import type { Sleep } from '@/domain/entry';
import { describeLastSleep, formatRecentTime, formatSleepStatus } from '@/domain/newborn/home-text';
import { SPACING } from '@/theme/spacing';

const SKY_TRANSITION_MS = 450;
const MINIMUM_HEIGHT = 116;

function SleepStartButton({ sleep, onPress }: { sleep: Sleep; onPress: () => void }): ReactElement {
  const formatter = useFormatter();
  const text = useClockValue((now) => `Since ${formatRecentTime(sleep.startAt, now, formatter)}`);
  return (
    <Touchable label={`${text}, change start`} onPress={onPress} style={styles.startButton}>
      <Text maximumScale={1.5} style={styles.startText}>
        {text}
      </Text>
      <Icon glyph={IconClockEdit} size={18} />
    </Touchable>
  );
}

interface SkyPanelProps {
  activity: ChildActivity;
  onMoveSleepStart: (sleep: Sleep) => void;
}

/** The sleep status on a sky that fades between day and night. It takes the card's spare height. */
export function SkyPanel({ activity, onMoveSleepStart }: SkyPanelProps): ReactElement {
  const formatter = useFormatter();
  const { openSleep } = activity;
  const nightOpacity = openSleep ? 1 : 0;
  const nightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(nightOpacity, { duration: SKY_TRANSITION_MS }),
  }));
  return (
    <View style={styles.panel}>
      <Scene variant="day" composition="corner" />
      <Animated.View style={[styles.night, nightStyle]}>
        <Scene variant="night" composition="corner" />
      </Animated.View>
      <LiveText
        role="heading"
        variant="title"
        maximumScale={1}
        getText={(now) => formatSleepStatus(activity, now)}
      />
      {openSleep ? (
        <SleepStartButton sleep={openSleep} onPress={() => onMoveSleepStart(openSleep)} />
      ) : (
        <LiveText
          maximumScale={1.5}
          style={styles.lastSleep}
          getText={(now) => preventBreaksAroundNumbers(describeLastSleep(activity, now, formatter))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: MINIMUM_HEIGHT,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  night: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  lastSleep: { marginTop: 2 },
  // The negative margins keep the 48-point target's text where the awake text is.
  startButton: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -11,
    marginBottom: -13,
    paddingVertical: 13,
  },
  startText: { flexShrink: 1 },
});
