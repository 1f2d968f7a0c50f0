import { addDays, getDaysEndingOn, getStartOfDay, type IsoDate } from '../calendar';
import { MS_PER_MINUTE } from '../duration';
import type { Entry } from '../entry';
import { calculateInsights, type Insights } from './insights';

const SAMPLE_DAY_COUNT = 7;
/** Each cycle is a feed, then a sleep: its start in minutes after midnight, and the sleep's length. */
const DAILY_CYCLES = [
  [25, 150],
  [235, 140],
  [435, 85],
  [600, 95],
  [775, 90],
  [945, 60],
  [1090, 55],
  [1230, 165],
] as const;
const FEED_TO_SLEEP_MINUTES = 30;
const BOTTLE_INTERVAL = 5;
/** Its length shares no factor with the number of cycles, so that consecutive days differ. */
const VARIATION_MINUTES = [0, 14, -12, 6, -18, 10, -4, 16, -9];

function createCycle(index: number, feedAt: number, sleepMinutes: number): Entry[] {
  const fields = { childId: 'sample', note: null, updatedAt: feedAt };
  const feedFields = { ...fields, id: `feed-${index}`, startAt: feedAt };
  const sleepAt = feedAt + FEED_TO_SLEEP_MINUTES * MS_PER_MINUTE;
  const sleepEndAt = sleepAt + sleepMinutes * MS_PER_MINUTE;
  const feed: Entry =
    index % BOTTLE_INTERVAL === 0
      ? { ...feedFields, type: 'bottle', amountMl: null, contents: null }
      : {
          ...feedFields,
          type: 'nursing',
          endAt: sleepAt,
          leftSeconds: 0,
          rightSeconds: 0,
          activeSide: 'none',
          activeSince: null,
          firstSide: null,
          lastSide: null,
        };
  return [
    feed,
    { ...fields, id: `sleep-${index}`, type: 'sleep', startAt: sleepAt, endAt: sleepEndAt },
  ];
}

/** Returns an invented week that ends yesterday, for the paywall's preview. It is never stored. */
export function createSampleInsights(today: IsoDate, timeZone: string): Insights {
  const lastDate = addDays(today, -1);
  const days = getDaysEndingOn(lastDate, 2 * SAMPLE_DAY_COUNT, timeZone);
  const entries = days.flatMap((day, dayIndex) =>
    DAILY_CYCLES.flatMap(([startMinute, sleepMinutes], cycleIndex) => {
      const index = dayIndex * DAILY_CYCLES.length + cycleIndex;
      const shiftMinutes = VARIATION_MINUTES[index % VARIATION_MINUTES.length] ?? 0;
      const extraMinutes = (VARIATION_MINUTES[dayIndex % VARIATION_MINUTES.length] ?? 0) / 2;
      const feedAt = day.startAt + (startMinute + shiftMinutes) * MS_PER_MINUTE;
      return createCycle(index, feedAt, sleepMinutes + extraMinutes);
    }),
  );
  return calculateInsights(entries, {
    dayCount: SAMPLE_DAY_COUNT,
    birthDate: addDays(lastDate, -days.length),
    now: getStartOfDay(today, timeZone) - 1,
    timeZone,
  });
}
