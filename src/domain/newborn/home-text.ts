import type { ChildActivity } from '../child-activity';
import { getElapsedMs, MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../duration';
import type { BottleFeed, Feed, NursingFeed, NursingSide, PumpSession, Sleep } from '../entry';
import { formatCount } from '../format/count-text';
import {
  formatDuration,
  formatShortDuration,
  formatStopwatch,
  formatTimeAgo,
} from '../format/duration-text';
import { ENTRY_TYPE_LABELS, joinTextParts } from '../format/entry-text';
import type { Formatter } from '../format/formatter';
import { getNursingSeconds, getOppositeSide, getSideSeconds } from '../nursing-sides';
import type { Rhythm } from './home-summary';

export function formatAsleepStatus(openSleep: Sleep, now: number): string {
  return `Asleep · ${formatDuration(now - openSleep.startAt)}`;
}

/** Returns "Asleep · 42 min", "Awake · 35 min", or "Awake" when no sleep ended within a day. */
export function formatSleepStatus(activity: ChildActivity, now: number): string {
  if (activity.openSleep) {
    return formatAsleepStatus(activity.openSleep, now);
  }
  const wokeAt = activity.lastCompletedSleep?.endAt ?? null;
  if (wokeAt === null || getElapsedMs(wokeAt, now) >= MS_PER_DAY) {
    return 'Awake';
  }
  return `Awake · ${formatDuration(now - wokeAt)}`;
}

/** Returns "Slept 1 h 50 min, until 1:30 PM", or the sleep's age once it is a day old. */
export function describeLastSleep(
  { lastCompletedSleep }: ChildActivity,
  now: number,
  formatter: Formatter,
): string {
  if (!lastCompletedSleep || lastCompletedSleep.endAt === null) {
    return 'No sleep logged yet';
  }
  const { startAt, endAt } = lastCompletedSleep;
  if (getElapsedMs(endAt, now) >= MS_PER_DAY) {
    return `Last sleep logged ${formatTimeAgo(endAt, now)}`;
  }
  return `Slept ${formatShortDuration(endAt - startAt)}, until ${formatter.formatTime(endAt)}`;
}

/** Returns "2:30 AM" or, for another day, "yesterday, 10:45 PM", to follow a word such as "Since". */
export function formatRecentTime(instant: number, now: number, formatter: Formatter): string {
  return formatter.formatRecentTime(instant, now).replace('Yesterday', 'yesterday');
}

/** Returns "90 ml", or null when `entry` has no amount. */
export function describeVolume(
  entry: BottleFeed | PumpSession,
  formatter: Formatter,
): string | null {
  const amountMl = entry.type === 'bottle' ? entry.amountMl : entry.totalMl;
  return amountMl === null ? null : formatter.formatVolume(amountMl);
}

/** Returns "Nursing · 18 min" or "Bottle · 90 ml" for a completed `feed`. */
export function describeFeed(feed: Feed, formatter: Formatter): string {
  const label = ENTRY_TYPE_LABELS[feed.type];
  if (feed.type === 'bottle') {
    return joinTextParts([label, describeVolume(feed, formatter)]);
  }
  const durationMs = getNursingSeconds(feed, feed.startAt) * MS_PER_SECOND;
  return joinTextParts([label, durationMs > 0 ? formatShortDuration(durationMs) : null]);
}

/** Returns "left 9 min, then right 7 min" for a completed `feed`, or null if no side has time. */
export function describeSideOrder(feed: NursingFeed): string | null {
  const firstSide = feed.firstSide ?? 'left';
  const sideTexts = [firstSide, getOppositeSide(firstSide)]
    .map((side) => ({ side, seconds: getSideSeconds(feed, side, feed.startAt) }))
    .filter(({ seconds }) => seconds > 0)
    .map(({ side, seconds }) => `${side} ${formatShortDuration(seconds * MS_PER_SECOND)}`);
  return sideTexts.join(feed.firstSide === null ? ', ' : ', then ') || null;
}

/** Returns "9 h 20", "9 h" or "35 min": short enough for a third of the summary card. */
export function formatCompactDuration(durationMs: number): string {
  const text = formatDuration(durationMs);
  return durationMs < MS_PER_HOUR ? text : text.replace(' min', '');
}

/** Returns the text equivalent of the 24-hour strip. */
export function describeRhythm({ sleepRanges, feeds }: Rhythm): string {
  const feedText = `Last 24 hours: ${formatCount(feeds.length, 'feed')}`;
  if (sleepRanges.length === 0) {
    return `${feedText} and no sleep logged.`;
  }
  const durationsMs = sleepRanges.map(({ startAt, endAt }) => endAt - startAt);
  const total = formatDuration(durationsMs.reduce((totalMs, durationMs) => totalMs + durationMs));
  const longest = formatDuration(Math.max(...durationsMs));
  const sleepText = formatCount(sleepRanges.length, 'sleep');
  return `${feedText} and ${sleepText}, ${total} in all. Longest sleep ${longest}.`;
}

/** Returns the time of both sides of `feed`, or of `side` only, as "8:14"; "0:00" without a feed. */
export function formatNursingStopwatch(
  feed: NursingFeed | null,
  now: number,
  side?: NursingSide,
): string {
  if (!feed) {
    return formatStopwatch(0);
  }
  const seconds = side ? getSideSeconds(feed, side, now) : getNursingSeconds(feed, now);
  return formatStopwatch(seconds * MS_PER_SECOND);
}

/** Returns "Nursing · 8:14" or "Paused · 8:14" for an open `feed`. */
export function formatNursingStatus(feed: NursingFeed, now: number): string {
  const status = feed.activeSide === 'none' ? 'Paused' : 'Nursing';
  return joinTextParts([status, formatNursingStopwatch(feed, now)]);
}
