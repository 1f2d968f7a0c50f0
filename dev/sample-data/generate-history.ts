import {
  DAYS_PER_WEEK,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@/domain/duration';
import type { Entry, EntryDraft, GrowthMeasurement } from '@/domain/entry';
import { getZone } from '@/domain/time-zone';

import { createSeededRandom, type SeededRandom } from './seeded-random';

export interface HistoryOptions {
  childId: string;
  entryCount: number;
  /** No entry starts or ends after this instant. */
  endAt: number;
  timeZone: string;
  seed: number;
}

/** One round of diaper, feed and sleep. */
interface Cycle {
  childId: string;
  startAt: number;
  endAt: number;
  isNight: boolean;
}

const NOTES = [
  'Spat up a little',
  'Fussy at first, then settled',
  'Very sleepy',
  'With Grandma',
] as const;
const NIGHT_START_HOUR = 23;
const NIGHT_END_HOUR = 7;
const MORNING_END_HOUR = 12;

function addRandomMinutes(random: SeededRandom, instant: number, minimum: number, maximum: number) {
  return instant + random.getInteger(minimum * 60, maximum * 60) * MS_PER_SECOND;
}

function createDiaper(random: SeededRandom, childId: string, startAt: number): EntryDraft {
  const kind = random.pickItem(['wet', 'wet', 'wet', 'dirty', 'both'] as const);
  const stoolColor = kind !== 'wet' && random.getBoolean(0.3) ? 'yellow' : null;
  return { type: 'diaper', childId, startAt, kind, stoolColor, note: null };
}

function createFeed(random: SeededRandom, childId: string, startAt: number): EntryDraft {
  const fields = {
    childId,
    startAt,
    note: random.getBoolean(0.06) ? random.pickItem(NOTES) : null,
  };
  if (random.getBoolean(0.3)) {
    const contents = random.pickItem(['breastmilk', 'breastmilk', 'formula', 'mixed'] as const);
    return { type: 'bottle', ...fields, amountMl: random.getInteger(6, 12) * 10, contents };
  }
  const leftSeconds = random.getInteger(300, 840);
  const rightSeconds = random.getInteger(300, 840);
  const startsLeft = random.getBoolean(0.5);
  return {
    type: 'nursing',
    ...fields,
    endAt: startAt + (leftSeconds + rightSeconds) * MS_PER_SECOND,
    leftSeconds,
    rightSeconds,
    activeSide: 'none',
    activeSince: null,
    firstSide: startsLeft ? 'left' : 'right',
    lastSide: startsLeft ? 'right' : 'left',
  };
}

function createPumpSession(random: SeededRandom, startAt: number): EntryDraft {
  const leftMl = random.getInteger(6, 16) * 5;
  const rightMl = random.getInteger(6, 16) * 5;
  const durationMinutes = random.getInteger(12, 20);
  const amounts = { leftMl, rightMl, totalMl: leftMl + rightMl };
  return { type: 'pump', childId: null, startAt, ...amounts, durationMinutes, note: null };
}

function createRoutineDrafts(random: SeededRandom, cycle: Cycle): EntryDraft[] {
  const { childId, startAt, endAt, isNight } = cycle;
  const sleepStartAt = addRandomMinutes(random, startAt, isNight ? 38 : 55, isNight ? 48 : 75);
  const drafts: EntryDraft[] = [
    createDiaper(random, childId, addRandomMinutes(random, startAt, 1, 3)),
    createFeed(random, childId, addRandomMinutes(random, startAt, 4, 8)),
    { type: 'sleep', childId, startAt: sleepStartAt, endAt, note: null },
  ];
  if (!isNight && random.getBoolean(0.3)) {
    drafts.push(createDiaper(random, childId, addRandomMinutes(random, startAt, 38, 44)));
  }
  if (random.getBoolean(0.4)) {
    drafts.push(createPumpSession(random, addRandomMinutes(random, sleepStartAt, 5, 15)));
  }
  return drafts;
}

/** Vitamin D every day, a growth measurement every week and a temperature now and then. */
function createDailyDrafts(random: SeededRandom, cycle: Cycle, dayIndex: number): EntryDraft[] {
  const fields = { childId: cycle.childId, note: null };
  const startAt = addRandomMinutes(random, cycle.startAt, 45, 50);
  const drafts: EntryDraft[] = [
    { type: 'medicine', ...fields, startAt, name: 'Vitamin D', dose: '1 drop' },
  ];
  if (dayIndex % DAYS_PER_WEEK === 0) {
    const values = { weightGrams: null, lengthCm: null, headCircumferenceCm: null };
    drafts.push({ type: 'growth', ...fields, startAt: startAt + MS_PER_MINUTE, ...values });
  }
  if (dayIndex % 5 === 0) {
    drafts.push({
      type: 'temperature',
      ...fields,
      startAt: startAt + 2 * MS_PER_MINUTE,
      temperatureCelsius: random.getInteger(365, 374) / 10,
    });
  }
  return drafts;
}

/** Sets plausible values for the age, which is known only once the oldest entry exists. */
function setGrowthValues(growth: GrowthMeasurement, birthAt: number): GrowthMeasurement {
  const ageDays = (growth.startAt - birthAt) / MS_PER_DAY;
  return {
    ...growth,
    weightGrams: Math.round(330 + 480 * Math.log1p(ageDays / 150)) * 10,
    lengthCm: Math.round(500 + 200 * Math.log1p(ageDays / 140)) / 10,
    headCircumferenceCm: Math.round(345 + 40 * Math.log1p(ageDays / 30)) / 10,
  };
}

/**
 * Returns `entryCount` entries, oldest first, at about 33 a day and with no open timer. It works
 * backward from `endAt`, so histories that differ only in `entryCount` end with the same days.
 */
export function generateHistory(options: HistoryOptions): Entry[] {
  const { childId, entryCount, timeZone, seed } = options;
  const random = createSeededRandom(`${seed}:${childId}`);
  const zone = getZone(timeZone);
  const entries: Entry[] = [];
  let endAt = options.endAt;
  let lastMedicineDayIndex = Infinity;

  while (entries.length < entryCount) {
    const localEndAt = endAt + zone.offset(endAt) * MS_PER_MINUTE;
    const hour = (localEndAt % MS_PER_DAY) / MS_PER_HOUR;
    const dayIndex = Math.floor(localEndAt / MS_PER_DAY);
    const isNight = hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
    const startAt = addRandomMinutes(random, endAt, isNight ? -200 : -160, isNight ? -160 : -125);
    const cycle = { childId, startAt, endAt, isNight };
    const drafts = createRoutineDrafts(random, cycle);
    if (!isNight && hour < MORNING_END_HOUR && dayIndex < lastMedicineDayIndex) {
      drafts.push(...createDailyDrafts(random, cycle, dayIndex));
      lastMedicineDayIndex = dayIndex;
    }
    for (const draft of drafts.sort((first, second) => second.startAt - first.startAt)) {
      const updatedAt = ('endAt' in draft ? draft.endAt : null) ?? draft.startAt;
      entries.push(Object.assign(draft, { id: random.createId(), updatedAt }));
    }
    endAt = startAt;
  }

  const history = entries.slice(0, entryCount).reverse();
  const birthAt = history[0]?.startAt ?? options.endAt;
  return history.map((entry) =>
    entry.type === 'growth' ? setGrowthValues(entry, birthAt) : entry,
  );
}
