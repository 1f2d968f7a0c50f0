import { MS_PER_MINUTE } from '../duration';
import { formatCount } from '../format/count-text';
import { formatDuration } from '../format/duration-text';
import type { Formatter } from '../format/formatter';
import { convertFromMl, convertToMl, roundToDecimals } from '../units';
import type { RhythmDay } from './daily-rhythm';
import type { Trend } from './insights';
import type { DayMetrics, Metric } from './metrics';

export const NO_DATA_TEXT = 'No data';

/** Returns `average` at the precision with which it is shown, in the unit of `metric`. */
function roundAverage(average: number, metric: Metric, { units }: Formatter): number {
  switch (metric) {
    case 'sleepMs':
      return Math.round(average / MS_PER_MINUTE) * MS_PER_MINUTE;
    case 'feedCount':
    case 'diaperCount':
      return roundToDecimals(average, 1);
    case 'bottleMl':
    case 'pumpMl': {
      const { volumeUnit } = units;
      const decimalCount = volumeUnit === 'oz' ? 1 : 0;
      return convertToMl(
        roundToDecimals(convertFromMl(average, volumeUnit), decimalCount),
        volumeUnit,
      );
    }
  }
}

/** Returns "14 h 53 min", "8.6" or "210 ml". */
function formatMetricValue(value: number, metric: Metric, formatter: Formatter): string {
  switch (metric) {
    case 'sleepMs':
      return formatDuration(value);
    case 'feedCount':
    case 'diaperCount':
      return formatter.formatNumber(value, 1);
    case 'bottleMl':
    case 'pumpMl':
      return formatter.formatVolume(value);
  }
}

export function formatAverage(average: number, metric: Metric, formatter: Formatter): string {
  return formatMetricValue(roundAverage(average, metric, formatter), metric, formatter);
}

/** Compares the rounded averages, without judgment. Returns null unless both periods have one. */
export function formatChange(
  { average, previousAverage }: Trend,
  metric: Metric,
  dayCount: number,
  formatter: Formatter,
): string | null {
  if (average === null || previousAverage === null) {
    return null;
  }
  const change =
    roundAverage(average, metric, formatter) - roundAverage(previousAverage, metric, formatter);
  const previousPeriod = `the previous ${dayCount} days`;
  if (change === 0) {
    return `The same as ${previousPeriod}`;
  }
  const amount = formatAverage(Math.abs(change), metric, formatter);
  const decreaseWord = metric === 'feedCount' || metric === 'diaperCount' ? 'fewer' : 'less';
  return `${amount} ${change > 0 ? 'more' : decreaseWord} than ${previousPeriod}`;
}

/** Returns a day's total, such as "9 feeds". */
export function formatDayTotal(day: DayMetrics, metric: Metric, formatter: Formatter): string {
  const value = day[metric];
  if (value === null) {
    return NO_DATA_TEXT;
  }
  switch (metric) {
    case 'feedCount':
      return formatCount(value, 'feed');
    case 'diaperCount':
      return formatCount(value, 'diaper');
    default:
      return formatMetricValue(value, metric, formatter);
  }
}

/** Returns the parts of a day's total, such as "6 wet, 3 dirty", or null when it has none. */
export function formatDayBreakdown(day: DayMetrics, metric: Metric): string | null {
  if (metric === 'feedCount') {
    const hasBothKinds = day.nursingCount > 0 && day.bottleCount > 0;
    return hasBothKinds ? `${day.nursingCount} nursing, ${day.bottleCount} bottle` : null;
  }
  if (metric === 'diaperCount' && day.diaperCount !== null) {
    return `${day.wetCount} wet, ${day.dirtyCount} dirty`;
  }
  return null;
}

/** Returns the text equivalent of one row of the rhythm chart. */
export function formatRhythmTimes({ sleeps, feeds }: RhythmDay, { formatTime }: Formatter): string {
  const sleepTimes = sleeps.map(
    ({ startAt, endAt }) => `${formatTime(startAt)} to ${formatTime(endAt)}`,
  );
  const feedTimes = feeds.map(({ startAt }) => formatTime(startAt));
  const sleepText = sleeps.length > 0 ? `Asleep ${sleepTimes.join(', ')}` : 'No sleep logged';
  const feedText = feeds.length > 0 ? `Fed at ${feedTimes.join(', ')}` : 'No feeds logged';
  return `${sleepText}. ${feedText}.`;
}
