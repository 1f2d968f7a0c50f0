import type { PregnancyProgress } from '../pregnancy';
import { formatCount } from './count-text';

export function formatCountdown({ remainingDayCount }: PregnancyProgress): string {
  if (remainingDayCount === 0) {
    return 'Due today';
  }
  const days = formatCount(Math.abs(remainingDayCount), 'day');
  return remainingDayCount > 0 ? `${days} to go` : `${days} past due date`;
}

/** Returns "28 weeks, 3 days", or "4 weeks" when the week is clamped. */
export function formatGestationalAge({ week, extraDayCount }: PregnancyProgress): string {
  const weeks = formatCount(week, 'week');
  return extraDayCount === null ? weeks : `${weeks}, ${formatCount(extraDayCount, 'day')}`;
}

/** Returns "Next week", "In 3 weeks", "Last week" or "3 weeks ago". The two weeks must differ. */
export function formatRelativeWeek(week: number, currentWeek: number): string {
  const weekCount = Math.abs(week - currentWeek);
  if (week > currentWeek) {
    return weekCount === 1 ? 'Next week' : `In ${weekCount} weeks`;
  }
  return weekCount === 1 ? 'Last week' : `${weekCount} weeks ago`;
}
