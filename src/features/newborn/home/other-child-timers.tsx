import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_GLYPHS } from '@/components/entry-glyphs';
import { Icon } from '@/components/icon';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { usePerformAction } from '@/components/use-perform-action';
import { formatAsleepStatus, formatNursingStatus } from '@/domain/newborn/home-text';
import type { ChildTimer } from '@/domain/newborn/timer-prompts';
import { useAppState } from '@/state/app-state-hooks';
import { useChildSwitcher } from '@/state/use-child-switcher';
import { getSurfaceName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { openNursingScreen } from '../routes';
import { useDistinguishingName } from '../use-distinguishing-name';

function TimerLink({ timer }: { timer: ChildTimer }): ReactElement {
  const { colors } = useTheme();
  const performAction = usePerformAction();
  const { onChange: switchToChild } = useChildSwitcher();
  const name = useDistinguishingName()(timer.childId);

  function openTimer(): void {
    if (timer.type === 'nursing') {
      openNursingScreen(timer.childId);
    } else {
      performAction(() => switchToChild(timer.childId), 'Couldn’t switch');
    }
  }

  return (
    <Touchable
      label={`${name} is ${timer.type === 'sleep' ? 'asleep' : 'nursing'}`}
      onPress={openTimer}
      style={[styles.link, { backgroundColor: colors[getSurfaceName(timer.type)] }]}
    >
      <Icon glyph={ENTRY_GLYPHS[timer.type]} color={timer.type} size={20} />
      <Text
        variant="bodyBold"
        color={timer.type}
        maximumScale={1.3}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      <LiveText
        variant="caption"
        color={timer.type}
        maximumScale={1.3}
        style={styles.status}
        getText={(now) =>
          timer.type === 'sleep' ? formatAsleepStatus(timer, now) : formatNursingStatus(timer, now)
        }
      />
    </Touchable>
  );
}

/** The running timers of every child but `childId`. Renders nothing when there is none. */
export function OtherChildTimers({ childId }: { childId: string }): ReactElement | null {
  const timers = useAppState(({ activities }) =>
    activities
      .filter((activity) => activity.childId !== childId)
      .flatMap(({ openNursing, openSleep }) => [openNursing, openSleep])
      .filter((timer) => timer !== null),
  );
  if (timers.length === 0) {
    return null;
  }
  return (
    <View style={styles.links}>
      {timers.map((timer) => (
        <TimerLink key={timer.id} timer={timer} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: SPACING.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  name: { flex: 1 },
  status: { fontVariant: ['tabular-nums'] },
});
