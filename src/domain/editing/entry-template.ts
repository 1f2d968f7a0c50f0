import { getWallClockInstant, isIsoDate } from '../calendar';
import { MINUTES_PER_HOUR, MS_PER_HOUR } from '../duration';
import {
  type BottleFeed,
  type ChildEntry,
  type Entry,
  ENTRY_TYPES,
  type EntryType,
  type PumpSession,
} from '../entry';
import { INSTANT_RANGE } from '../entry-validation';
import type { Stage } from '../profile';

/** The id of a template. Saving assigns a real one. */
const TEMPLATE_ID = '';
const NOON_MINUTE_OF_DAY = 12 * MINUTES_PER_HOUR;

export interface TemplateSource {
  /** The time of the entry, or its end when it has a duration. */
  initialAt: number;
  childId: string | null;
  lastBottleWithAmount: BottleFeed | null;
  lastPumpWithAmount: PumpSession | null;
  /** The name that a medicine reminder supplies, or an empty string. */
  medicineName: string;
}

export function isEntryTemplate({ id }: Entry): boolean {
  return id === TEMPLATE_ID;
}

/** Returns noon on `dateText`, or `now` when that is earlier or `dateText` is not a usable date. */
export function getInitialInstant(dateText: string, now: number, timeZone: string): number {
  if (!isIsoDate(dateText)) {
    return now;
  }
  const noon = getWallClockInstant(dateText, NOON_MINUTE_OF_DAY, timeZone);
  return noon < INSTANT_RANGE.minimum ? now : Math.min(noon, now);
}

function isChildEntryType(type: EntryType): type is ChildEntry['type'] {
  return type !== 'pump' && type !== 'contraction';
}

/** Contractions are offered until the birth, and the other types once there is a child. */
export function getAddableEntryTypes(stage: Stage, hasChild: boolean): EntryType[] {
  return ENTRY_TYPES.filter((type) =>
    type === 'contraction' ? stage !== 'newborn' || !hasChild : hasChild,
  );
}

function createChildTemplate(
  type: ChildEntry['type'],
  childId: string,
  { initialAt, lastBottleWithAmount, medicineName }: TemplateSource,
): ChildEntry {
  const base = { id: TEMPLATE_ID, updatedAt: initialAt, startAt: initialAt, note: null, childId };
  switch (type) {
    case 'nursing':
      return {
        ...base,
        type,
        endAt: initialAt,
        leftSeconds: 0,
        rightSeconds: 0,
        activeSide: 'none',
        activeSince: null,
        firstSide: 'left',
        lastSide: 'right',
      };
    case 'bottle':
      return {
        ...base,
        type,
        amountMl: lastBottleWithAmount?.amountMl ?? null,
        contents: lastBottleWithAmount?.contents ?? null,
      };
    case 'sleep':
      return { ...base, type, startAt: initialAt - MS_PER_HOUR, endAt: initialAt };
    case 'diaper':
      return { ...base, type, kind: 'wet', stoolColor: null };
    case 'growth':
      return { ...base, type, weightGrams: null, lengthCm: null, headCircumferenceCm: null };
    case 'medicine':
      return { ...base, type, name: medicineName, dose: null };
    case 'temperature':
      return { ...base, type, temperatureCelsius: NaN };
  }
}

/** Returns the unsaved entry from which a new form starts, or null when `type` needs a child. */
export function createEntryTemplate(type: EntryType, source: TemplateSource): Entry | null {
  const { initialAt, childId, lastPumpWithAmount } = source;
  if (isChildEntryType(type)) {
    return childId === null ? null : createChildTemplate(type, childId, source);
  }
  const base = {
    id: TEMPLATE_ID,
    updatedAt: initialAt,
    startAt: initialAt,
    note: null,
    childId: null,
  };
  if (type === 'contraction') {
    return { ...base, type, sessionId: TEMPLATE_ID, endAt: initialAt };
  }
  return {
    ...base,
    type,
    leftMl: lastPumpWithAmount?.leftMl ?? null,
    rightMl: lastPumpWithAmount?.rightMl ?? null,
    totalMl: lastPumpWithAmount?.totalMl ?? null,
    durationMinutes: lastPumpWithAmount?.durationMinutes ?? null,
  };
}
