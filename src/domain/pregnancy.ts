import { countDaysBetween, type IsoDate } from './calendar';
import { DAYS_PER_WEEK } from './duration';

export const FIRST_PREGNANCY_WEEK = 4;
export const LAST_PREGNANCY_WEEK = 42;
export const DUE_DATE_WEEK = 40;

export interface PregnancyProgress {
  /** Completed weeks, clamped to the weeks that have content. */
  week: number;
  /** Days beyond the completed weeks, or null when `week` is clamped. */
  extraDayCount: number | null;
  /** Negative after the due date. */
  remainingDayCount: number;
}

export function getPregnancyProgress(dueDate: IsoDate, today: IsoDate): PregnancyProgress {
  const remainingDayCount = countDaysBetween(today, dueDate);
  const elapsedDayCount = DUE_DATE_WEEK * DAYS_PER_WEEK - remainingDayCount;
  const completedWeekCount = Math.floor(elapsedDayCount / DAYS_PER_WEEK);
  const week = Math.min(LAST_PREGNANCY_WEEK, Math.max(FIRST_PREGNANCY_WEEK, completedWeekCount));
  return {
    week,
    extraDayCount: week === completedWeekCount ? elapsedDayCount % DAYS_PER_WEEK : null,
    remainingDayCount,
  };
}
