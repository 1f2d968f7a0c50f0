import { addDays, countDaysBetween, type IsoDate } from './calendar';
import { DAYS_PER_WEEK } from './duration';
import type { Profile } from './profile';
import type { ValidationIssue } from './validation';

export const FIRST_PREGNANCY_WEEK = 4;
export const LAST_PREGNANCY_WEEK = 42;
export const DUE_DATE_WEEK = 40;
/** The first week in which Home offers "Baby is here". */
export const BIRTH_PROMPT_WEEK = 34;

const SECOND_TRIMESTER_WEEK = 14;
const THIRD_TRIMESTER_WEEK = 28;
const MAXIMUM_DAYS_PAST_DUE = 14;
const MAXIMUM_DAYS_UNTIL_DUE = 300;

export type Trimester = 'first' | 'second' | 'third';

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

export function getTrimester(week: number): Trimester {
  if (week >= THIRD_TRIMESTER_WEEK) {
    return 'third';
  }
  return week >= SECOND_TRIMESTER_WEEK ? 'second' : 'first';
}

/** Returns the due date of the pregnancy in progress, or null when there is none. */
export function getCurrentDueDate(profile: Profile | null): IsoDate | null {
  return profile === null || profile.stage === 'newborn' ? null : profile.dueDate;
}

/** Returns the inclusive range in which a new due date must lie. */
export function getDueDateRange(today: IsoDate): { minimumDate: IsoDate; maximumDate: IsoDate } {
  return {
    minimumDate: addDays(today, -MAXIMUM_DAYS_PAST_DUE),
    maximumDate: addDays(today, MAXIMUM_DAYS_UNTIL_DUE),
  };
}

/** A `dueDate` equal to `currentDueDate` passes even when it has since left the range. */
export function validateDueDate(
  dueDate: IsoDate,
  today: IsoDate,
  currentDueDate: IsoDate | null,
): ValidationIssue[] {
  const { minimumDate, maximumDate } = getDueDateRange(today);
  if (dueDate === currentDueDate || (dueDate >= minimumDate && dueDate <= maximumDate)) {
    return [];
  }
  const message = `dueDate must be between ${minimumDate} and ${maximumDate}, received ${dueDate}`;
  return [{ field: 'dueDate', code: 'out-of-range', message }];
}
