import { MS_PER_HOUR } from '@/domain/duration';
import { formatDuration, formatStopwatch } from '@/domain/format/duration-text';

/** Returns "4:35" or, from one hour on, when seconds no longer matter, "1 h 20 min". */
export function formatElapsed(durationMs: number): string {
  return durationMs < MS_PER_HOUR ? formatStopwatch(durationMs) : formatDuration(durationMs);
}
