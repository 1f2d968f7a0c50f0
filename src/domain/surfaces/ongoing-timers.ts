import type { AppData } from '../app-data';
import type { IsoDate } from '../calendar';
import type { ContractionSession } from '../contraction-session';
import { MS_PER_SECOND } from '../duration';
import type { Contraction, NursingFeed, Sleep } from '../entry';
import { formatStopwatch } from '../format/duration-text';
import { joinTextParts, NURSING_SIDE_LABELS } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { formatAppLink } from './app-link';
import { formatClockTime } from './clock-time-text';
import { getNamedActivities, type NamedActivity } from './named-activity';

export type TimerClock =
  /** Counts up from `zeroAt`, the instant at which it would have read 0:00. */
  { status: 'running'; zeroAt: number } | { status: 'paused'; text: string };

interface TimerDescription {
  /** The id of the session or entry. It is constant while the timer is open. */
  id: string;
  activity: 'contraction' | 'nursing' | 'sleep';
  title: string;
  /** Has clock times only, because a notification cannot update it while the app is closed. */
  detail: string;
  clock: TimerClock;
  url: string;
}

/** The content of one ongoing notification or Live Activity. */
export interface OngoingTimer extends TimerDescription {
  isAlwaysDark: boolean;
}

type TimeFormatter = (instant: number) => string;

function describeSession(
  session: ContractionSession,
  lastContraction: Contraction | undefined,
  formatTime: TimeFormatter,
): TimerDescription {
  const zeroAt = lastContraction?.startAt ?? session.startedAt;
  const timer = {
    id: session.id,
    activity: 'contraction',
    clock: { status: 'running', zeroAt },
    url: formatAppLink({ target: 'labor' }),
  } as const;
  if (!lastContraction) {
    return { ...timer, title: 'Timing contractions', detail: `Since ${formatTime(zeroAt)}` };
  }
  if (lastContraction.endAt === null) {
    return { ...timer, title: 'Contraction', detail: `Since ${formatTime(zeroAt)}` };
  }
  const length = formatStopwatch(lastContraction.endAt - zeroAt);
  return {
    ...timer,
    title: 'Between contractions',
    detail: joinTextParts([`Last at ${formatTime(zeroAt)}`, `${length} long`]),
  };
}

function describeNursing(
  feed: NursingFeed,
  childName: string,
  formatTime: TimeFormatter,
): TimerDescription {
  const { activeSide, activeSince } = feed;
  const accumulatedMs = (feed.leftSeconds + feed.rightSeconds) * MS_PER_SECOND;
  const isRunning = activeSide !== 'none' && activeSince !== null;
  return {
    id: feed.id,
    activity: 'nursing',
    title: `${childName} is nursing`,
    detail: joinTextParts([
      isRunning ? `${NURSING_SIDE_LABELS[activeSide]} side` : 'Paused',
      `Started ${formatTime(feed.startAt)}`,
    ]),
    clock: isRunning
      ? { status: 'running', zeroAt: activeSince - accumulatedMs }
      : { status: 'paused', text: formatStopwatch(accumulatedMs) },
    url: formatAppLink({ target: 'nursing', childId: feed.childId }),
  };
}

function describeSleep(
  sleep: Sleep,
  childName: string,
  formatTime: TimeFormatter,
): TimerDescription {
  return {
    id: sleep.id,
    activity: 'sleep',
    title: `${childName} is asleep`,
    detail: `Since ${formatTime(sleep.startAt)}`,
    clock: { status: 'running', zeroAt: sleep.startAt },
    url: formatAppLink({ target: 'child', childId: sleep.childId }),
  };
}

function describeChildTimers(
  { childName, openNursing, openSleep }: NamedActivity,
  formatTime: TimeFormatter,
): TimerDescription[] {
  return [
    ...(openNursing ? [describeNursing(openNursing, childName, formatTime)] : []),
    ...(openSleep ? [describeSleep(openSleep, childName, formatTime)] : []),
  ];
}

/** Returns the active contraction session, followed by each child's open nursing feed and sleep. */
export function deriveOngoingTimers(
  data: AppData,
  formatter: Formatter,
  today: IsoDate,
): OngoingTimer[] {
  const { currentSession, contractions } = data;
  const formatTime: TimeFormatter = (instant) => formatClockTime(instant, today, formatter);
  const currentContraction =
    contractions.find(({ endAt }) => endAt === null) ?? contractions.at(-1);
  const descriptions = [
    ...(currentSession?.status === 'active'
      ? [describeSession(currentSession, currentContraction, formatTime)]
      : []),
    ...getNamedActivities(data).flatMap((activity) => describeChildTimers(activity, formatTime)),
  ];
  const isAlwaysDark = data.profile?.theme === 'dark';
  return descriptions.map((description) => ({ ...description, isAlwaysDark }));
}
