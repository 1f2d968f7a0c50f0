import { type ReactElement, type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/screen';
import type { Child } from '@/domain/child';
import { useChildActivity } from '@/state/app-state-hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';

import { ActionGrid } from './home/action-grid';
import { HomeHeader } from './home/home-header';
import { OtherChildTimers } from './home/other-child-timers';
import { SummaryCard } from './home/summary-card';
import { TimerPrompt } from './timers/timer-prompt';
import { TimerQuestionDialog } from './timers/timer-question-dialog';
import { useTimerControls } from './timers/use-timer-controls';
import { useIsShortWindow } from './use-is-short-window';

/** The switcher and one running timer of another child. */
const SIBLING_ROWS_HEIGHT = 2 * (TOUCH_TARGET_SIZE + SPACING.sm);

interface NewbornHomeScreenProps {
  child: Child;
  /** Null when there is no other child or pregnancy to switch to. */
  switcher: ReactNode;
}

export function NewbornHomeScreen({
  child,
  switcher,
}: NewbornHomeScreenProps): ReactElement | null {
  const { hasLargeText } = useTheme();
  const isShortWindow = useIsShortWindow(switcher === null ? 0 : SIBLING_ROWS_HEIGHT);
  const activity = useChildActivity(child.id);
  const controls = useTimerControls({ confirmsNursingStart: true });
  const scrollViewRef = useRef<ScrollView>(null);
  if (!activity) {
    return null;
  }
  const isCompact = isShortWindow || hasLargeText;
  return (
    <Screen
      hasTabBar
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      header={
        <>
          <HomeHeader child={child} />
          {switcher}
        </>
      }
      footer={
        <ActionGrid key={child.id} activity={activity} controls={controls} isCompact={isCompact} />
      }
    >
      <TimerPrompt
        activity={activity}
        scrollViewRef={scrollViewRef}
        onAskForEnd={(timer) => controls.setQuestion({ field: 'endAt', timer })}
      />
      <OtherChildTimers childId={child.id} />
      <SummaryCard activity={activity} controls={controls} />
      {controls.question && (
        <TimerQuestionDialog
          question={controls.question}
          onClose={() => controls.setQuestion(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
