import { MS_PER_HOUR } from '../duration';
import {
  type BottleFeed,
  type ChildEntry,
  type Entry,
  ENTRY_TYPES,
  type EntryType,
  type PumpSession,
} from '../entry';
import type { Stage } from '../profile';

/** The id of a template. Saving assigns a real one. */
const TEMPLATE_ID = '';

export interface TemplateSource {
  now: number;
  childId: string | null;
  lastBottleWithAmount: BottleFeed | null;
  lastPumpWithAmount: PumpSession | null;
  /** The name that a medicine reminder supplies, or an empty string. */
  medicineName: string;
}

export function isEntryTemplate({ id }: Entry): boolean {
  return id === TEMPLATE_ID;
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
  { now, lastBottleWithAmount, medicineName }: TemplateSource,
): ChildEntry {
  const base = { id: TEMPLATE_ID, updatedAt: now, startAt: now, note: null, childId };
  switch (type) {
    case 'nursing':
      return {
        ...base,
        type,
        endAt: now,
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
      return { ...base, type, startAt: now - MS_PER_HOUR, endAt: now };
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
  const { now, childId, lastPumpWithAmount } = source;
  if (isChildEntryType(type)) {
    return childId === null ? null : createChildTemplate(type, childId, source);
  }
  const base = { id: TEMPLATE_ID, updatedAt: now, startAt: now, note: null, childId: null };
  if (type === 'contraction') {
    return { ...base, type, sessionId: TEMPLATE_ID, endAt: now };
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
