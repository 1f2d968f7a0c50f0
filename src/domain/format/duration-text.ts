import {
  getElapsedMs,
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from '../duration';
import { formatCount } from './count-text';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns whole minutes as "35 min", "2 h" or "1 h 50 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(Math.max(0, durationMs) / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Like `formatDuration`, but "45 s" below one minute, so that a short entry never reads 0 min. */
export function formatShortDuration(durationMs: number): string {
  const seconds = Math.floor(Math.max(0, durationMs) / MS_PER_SECOND);
  return seconds < SECONDS_PER_MINUTE ? `${seconds} s` : formatDuration(durationMs);
}

/** Returns whole seconds as "0:42", "8:14" or "1:08:14". */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / MS_PER_SECOND);
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const seconds = padToTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
  if (hours === 0) {
    return `${totalMinutes}:${seconds}`;
  }
  return `${hours}:${padToTwoDigits(totalMinutes % MINUTES_PER_HOUR)}:${seconds}`;
}

/** Returns "just now", "2 h 55 min ago" or, from 48 hours on, "3 days ago". */
export function formatTimeAgo(instant: number, now: number): string {
  const elapsedMs = getElapsedMs(instant, now);
  if (elapsedMs < MS_PER_MINUTE) {
    return 'just now';
  }
  const dayCount = Math.floor(elapsedMs / MS_PER_DAY);
  return `${dayCount >= 2 ? formatCount(dayCount, 'day') : formatDuration(elapsedMs)} ago`;
}
