import { type ReactElement, useState } from 'react';

import { endNursingAt } from '@/commands/newborn/nursing';
import { type EndedTimer, moveTimerStart } from '@/commands/newborn/open-timers';
import { endSleepAt } from '@/commands/newborn/sleep';
import { useConfirmation } from '@/components/confirmation-context';
import { useFormatter } from '@/components/environment';
import { MoveStartDialog } from '@/components/move-start-dialog';
import { TimeDialog } from '@/components/time-dialog';
import { MS_PER_MINUTE } from '@/domain/duration';
import { formatDuration } from '@/domain/format/duration-text';
import { formatRecentTime } from '@/domain/newborn/home-text';
import type { ChildTimer } from '@/domain/newborn/timer-prompts';
import { useRunCommand, useServices } from '@/state/app-context';

import { useDistinguishingName } from '../use-distinguishing-name';
import { useLogConfirmations } from '../use-log-confirmations';
import type { TimerQuestion } from './use-timer-controls';

const TIMER_NOUNS = { nursing: 'feed', sleep: 'sleep' };
const QUICK_DURATIONS_MINUTES = { nursing: [15, 30], sleep: [60, 180] };

interface TimerQuestionDialogProps {
  question: TimerQuestion;
  onClose: () => void;
  onNursingEnded?: () => void;
}

/** Asks when a running timer really started, or when a forgotten one really ended. */
export function TimerQuestionDialog({
  question: { field, timer },
  onClose,
  onNursingEnded,
}: TimerQuestionDialogProps): ReactElement {
  const { clock } = useServices();
  const runCommand = useRunCommand();
  const formatter = useFormatter();
  const { showConfirmation } = useConfirmation();
  const { describeEnd } = useLogConfirmations();
  const name = useDistinguishingName()(timer.childId);
  const [openedAt] = useState(clock.getNow);
  const { childId, type, startAt } = timer;
  const subject = `${name === null ? 'the' : `${name}’s`} ${TIMER_NOUNS[type]}`;

  async function saveEnd(endAt: number): Promise<void> {
    const endTimerAt = type === 'sleep' ? endSleepAt : endNursingAt;
    const endedTimer = await runCommand<EndedTimer<ChildTimer>>((context) =>
      endTimerAt(context, childId, endAt),
    );
    showConfirmation(describeEnd(endedTimer));
    if (type === 'nursing') {
      onNursingEnded?.();
    }
  }

  if (field === 'startAt') {
    return (
      <MoveStartDialog
        title={`When did ${subject} start?`}
        startAt={startAt}
        tone={type}
        onMove={(instant) =>
          runCommand((context) => moveTimerStart(context, childId, type, instant))
        }
        onClose={onClose}
      />
    );
  }
  const durationChoices = QUICK_DURATIONS_MINUTES[type].map((minutes) => ({
    label: `After ${formatDuration(minutes * MS_PER_MINUTE)}`,
    instant: startAt + minutes * MS_PER_MINUTE,
  }));
  return (
    <TimeDialog
      title={`When did ${subject} end?`}
      message={`Started ${formatRecentTime(startAt, openedAt, formatter)}`}
      fieldLabel="End"
      initialInstant={openedAt}
      quickChoices={[...durationChoices, { label: 'Just now', instant: openedAt }]}
      tone={type}
      onSave={saveEnd}
      onClose={onClose}
    />
  );
}
