import { DateTime } from 'luxon';

import { countDaysBetween, type IsoDate } from '../calendar';
import { DAYS_PER_WEEK } from '../duration';
import { formatCount } from '../format/count-text';

const MONTHS_PER_YEAR = 12;
const FIRST_WEEK_SHOWN_AS_MONTHS = 14;
const FIRST_MONTH_SHOWN_AS_YEARS = 24;

function formatTwoUnits(count: number, unit: string, remainder: number, remainderUnit: string) {
  const countText = formatCount(count, unit);
  return remainder === 0 ? countText : `${countText}, ${formatCount(remainder, remainderUnit)}`;
}

/** Returns "Born today", "5 days old", "3 weeks, 2 days", "4 months, 1 week" or "2 years". */
export function formatChildAge(birthDate: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(birthDate, today);
  if (dayCount <= 0) {
    return 'Born today';
  }
  if (dayCount < DAYS_PER_WEEK) {
    return `${formatCount(dayCount, 'day')} old`;
  }
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (weekCount < FIRST_WEEK_SHOWN_AS_MONTHS) {
    return formatTwoUnits(weekCount, 'week', dayCount % DAYS_PER_WEEK, 'day');
  }
  const { months, days } = DateTime.fromISO(today, { zone: 'utc' }).diff(
    DateTime.fromISO(birthDate, { zone: 'utc' }),
    ['months', 'days'],
  );
  if (months < FIRST_MONTH_SHOWN_AS_YEARS) {
    return formatTwoUnits(months, 'month', Math.floor(days / DAYS_PER_WEEK), 'week');
  }
  const yearCount = Math.floor(months / MONTHS_PER_YEAR);
  return formatTwoUnits(yearCount, 'year', months % MONTHS_PER_YEAR, 'month');
}
