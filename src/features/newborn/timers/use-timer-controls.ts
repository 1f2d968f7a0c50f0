import { useState } from 'react';

import { endNursing, toggleNursingSide } from '@/commands/newborn/nursing';
import { endSleep, startSleep } from '@/commands/newborn/sleep';
import { useConfirmation } from '@/components/confirmation-context';
import { usePerformAction } from '@/components/use-perform-action';
import type { NursingSide } from '@/domain/entry';
import { type ChildTimer, isTimerForgotten } from '@/domain/newborn/timer-prompts';
import { useRunCommand, useServices } from '@/state/app-context';

import { openNursingScreen } from '../routes';
import { useLogConfirmations } from '../use-log-confirmations';

export interface TimerQuestion {
  field: 'startAt' | 'endAt';
  timer: ChildTimer;
}

export interface TimerControls {
  /** The question that `TimerQuestionDialog` shows, if any. */
  question: TimerQuestion | null;
  setQuestion: (question: TimerQuestion | null) => void;
  toggleSide: (childId: string, side: NursingSide) => void;
  startSleepTimer: (childId: string) => void;
  /** Ends `timer` now, or asks for its real end when it was forgotten. */
  stopTimer: (timer: ChildTimer) => void;
}

/**
 * Returns the timer actions of Home and the Nursing screen. Each reads the clock at the tap, so
 * that a retry after a failed write stores the same time.
 */
export function useTimerControls({
  confirmsNursingStart = false,
  onNursingEnded,
}: {
  confirmsNursingStart?: boolean;
  onNursingEnded?: () => void;
}): TimerControls {
  const { clock } = useServices();
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { dismissConfirmation } = useConfirmation();
  const { describeStart, describeEnd } = useLogConfirmations();
  const [question, setQuestion] = useState<TimerQuestion | null>(null);

  function toggleSide(childId: string, side: NursingSide): void {
    const tappedAt = clock.getNow();
    // An earlier Undo or retry no longer applies once the feed has changed.
    dismissConfirmation();
    performAction(async () => {
      const { feed, isNewFeed } = await runCommand((context) =>
        toggleNursingSide(context, childId, side, tappedAt),
      );
      const isConfirmed = isNewFeed && confirmsNursingStart;
      return isConfirmed ? describeStart(feed, () => openNursingScreen(childId)) : undefined;
    });
  }

  function startSleepTimer(childId: string): void {
    const tappedAt = clock.getNow();
    performAction(async () => {
      const sleep = await runCommand((context) => startSleep(context, childId, tappedAt));
      return describeStart(sleep, () => setQuestion({ field: 'startAt', timer: sleep }));
    });
  }

  function stopTimer(timer: ChildTimer): void {
    const tappedAt = clock.getNow();
    if (isTimerForgotten(timer, tappedAt)) {
      setQuestion({ field: 'endAt', timer });
      return;
    }
    performAction(async () => {
      if (timer.type === 'sleep') {
        return describeEnd(
          await runCommand((context) => endSleep(context, timer.childId, tappedAt)),
        );
      }
      const endedFeed = await runCommand((context) => endNursing(context, timer.childId, tappedAt));
      onNursingEnded?.();
      return describeEnd(endedFeed);
    });
  }

  return { question, setQuestion, toggleSide, startSleepTimer, stopTimer };
}
