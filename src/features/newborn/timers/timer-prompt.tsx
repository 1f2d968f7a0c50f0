import { type ReactElement, type RefObject, useCallback, useState } from 'react';
import type { ScrollView } from 'react-native';

import { confirmSleepContinues, endSleepAt } from '@/commands/newborn/sleep';
import { useClockValue } from '@/components/clock-hooks';
import { useFormatter } from '@/components/environment';
import { usePerformAction } from '@/components/use-perform-action';
import type { ChildActivity } from '@/domain/child-activity';
import type { Feed } from '@/domain/entry';
import {
  type ChildTimer,
  findFeedDuringSleep,
  FORGOTTEN_THRESHOLD_HOURS,
  isTimerForgotten,
} from '@/domain/newborn/timer-prompts';
import { useRunCommand } from '@/state/app-context';
import { useAppState } from '@/state/app-state-hooks';

import { useDistinguishingName } from '../use-distinguishing-name';
import { useLogConfirmations } from '../use-log-confirmations';
import { PromptCard } from './prompt-card';

const TIMER_STATES = { nursing: 'nursing', sleep: 'asleep' };

interface TimerPromptProps {
  activity: ChildActivity;
  /** The scroll view at whose top the prompt is placed. */
  scrollViewRef: RefObject<ScrollView | null>;
  onAskForEnd: (timer: ChildTimer) => void;
}

/** Asks about any child's forgotten timer, or else about a feed during this child's sleep. */
export function TimerPrompt({
  activity,
  scrollViewRef,
  onAskForEnd,
}: TimerPromptProps): ReactElement | null {
  const runCommand = useRunCommand();
  const performAction = usePerformAction();
  const { formatTime } = useFormatter();
  const { describeEnd } = useLogConfirmations();
  const getDistinguishingName = useDistinguishingName();
  const activities = useAppState((state) => state.activities);
  const { childId, lastFeed } = activity;
  const [declinedTimerIds, setDeclinedTimerIds] = useState<readonly string[]>([]);
  const timers = activities
    .flatMap(({ openNursing, openSleep }) => [openNursing, openSleep])
    .filter((timer) => timer !== null)
    .filter(({ id }) => !declinedTimerIds.includes(id));
  const forgottenIndex = useClockValue((now) =>
    timers.findIndex((timer) => isTimerForgotten(timer, now)),
  );
  const hasFeedDuringSleep = useClockValue((now) => findFeedDuringSleep(activity, now) !== null);
  const forgottenTimer = timers[forgottenIndex];
  const scrollToTop = useCallback(() => scrollViewRef.current?.scrollTo({ y: 0 }), [scrollViewRef]);

  function endSleepAtFeed({ startAt }: Feed): void {
    performAction(async () =>
      describeEnd(await runCommand((context) => endSleepAt(context, childId, startAt))),
    );
  }

  function keepSleepOpen(): void {
    performAction(() => runCommand((context) => confirmSleepContinues(context, childId)));
  }

  if (forgottenTimer) {
    const { id, type } = forgottenTimer;
    const name = getDistinguishingName(forgottenTimer.childId);
    const subject = name === null ? 'Still' : `Is ${name} still`;
    const hours = FORGOTTEN_THRESHOLD_HOURS[type];
    return (
      <PromptCard
        key={id}
        timerType={type}
        question={`${subject} ${TIMER_STATES[type]}? It’s been over ${hours} hours.`}
        acceptLabel="Set end time"
        declineLabel={`Still ${TIMER_STATES[type]}`}
        onAccept={() => onAskForEnd(forgottenTimer)}
        onDecline={() => setDeclinedTimerIds([...declinedTimerIds, id])}
        onAppear={scrollToTop}
      />
    );
  }
  if (hasFeedDuringSleep && lastFeed) {
    const name = getDistinguishingName(childId);
    const owner = name === null ? 'the' : `${name}’s`;
    return (
      <PromptCard
        key={lastFeed.id}
        timerType="sleep"
        question={`Fed at ${formatTime(lastFeed.startAt)}. End ${owner} sleep?`}
        acceptLabel="End sleep"
        declineLabel="Still asleep"
        onAccept={() => endSleepAtFeed(lastFeed)}
        onDecline={keepSleepOpen}
        onAppear={scrollToTop}
      />
    );
  }
  return null;
}
