import { type AxisLabel, getBandCenter } from '@/components/charts/axis';
import type { IsoDate } from '@/domain/calendar';
import { DAYS_PER_WEEK } from '@/domain/duration';
import type { Formatter } from '@/domain/format/formatter';

/** Labels each day of a week with its weekday, and a longer period with one date a week. */
export function getDayLabels(
  days: readonly { date: IsoDate }[],
  formatter: Formatter,
): AxisLabel[] {
  const isWeek = days.length <= DAYS_PER_WEEK;
  return days.flatMap(({ date }, index) => {
    const daysBeforeLast = days.length - 1 - index;
    if (!isWeek && daysBeforeLast % DAYS_PER_WEEK !== 0) {
      return [];
    }
    const text = formatter.formatDate(date, isWeek ? 'weekday' : 'short');
    return { position: getBandCenter(index, days.length), text };
  });
}
