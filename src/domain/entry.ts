import type { StoredRecord } from './stored-record';

export const NURSING_SIDES = ['left', 'right'] as const;
export type NursingSide = (typeof NURSING_SIDES)[number];

export const BOTTLE_CONTENTS = ['breastmilk', 'formula', 'mixed'] as const;
export type BottleContents = (typeof BOTTLE_CONTENTS)[number];

export const DIAPER_KINDS = ['wet', 'dirty', 'both'] as const;
export type DiaperKind = (typeof DIAPER_KINDS)[number];

export const STOOL_COLORS = ['black', 'green', 'yellow', 'brown', 'red', 'pale'] as const;
export type StoolColor = (typeof STOOL_COLORS)[number];

interface BaseEntry extends StoredRecord {
  startAt: number;
  note: string | null;
  /** Identifies the import that created the entry. Absent on entries logged in the app. */
  importId?: string;
}

interface BaseChildEntry extends BaseEntry {
  childId: string;
}

interface BaseParentEntry extends BaseEntry {
  childId: null;
}

export interface Contraction extends BaseParentEntry {
  type: 'contraction';
  sessionId: string;
  endAt: number | null;
}

export interface NursingFeed extends BaseChildEntry {
  type: 'nursing';
  endAt: number | null;
  /** Accumulated time, excluding the interval that has been running since `activeSince`. */
  leftSeconds: number;
  rightSeconds: number;
  activeSide: NursingSide | 'none';
  activeSince: number | null;
  /** Null when an imported history does not record the order of the sides. */
  firstSide: NursingSide | null;
  lastSide: NursingSide | null;
}

export interface BottleFeed extends BaseChildEntry {
  type: 'bottle';
  amountMl: number | null;
  contents: BottleContents | null;
}

export interface PumpSession extends BaseParentEntry {
  type: 'pump';
  leftMl: number | null;
  rightMl: number | null;
  totalMl: number | null;
  durationMinutes: number | null;
}

export interface Sleep extends BaseChildEntry {
  type: 'sleep';
  endAt: number | null;
}

export interface Diaper extends BaseChildEntry {
  type: 'diaper';
  kind: DiaperKind;
  stoolColor: StoolColor | null;
}

export interface GrowthMeasurement extends BaseChildEntry {
  type: 'growth';
  weightGrams: number | null;
  lengthCm: number | null;
  headCircumferenceCm: number | null;
}

export interface MedicineDose extends BaseChildEntry {
  type: 'medicine';
  name: string;
  /** Free text such as "2.5 ml". The app never interprets or suggests a dose. */
  dose: string | null;
}

export interface TemperatureReading extends BaseChildEntry {
  type: 'temperature';
  temperatureCelsius: number;
}

export type Feed = NursingFeed | BottleFeed;
export type TimerEntry = Contraction | NursingFeed | Sleep;
export type ChildEntry =
  Feed | Sleep | Diaper | GrowthMeasurement | MedicineDose | TemperatureReading;
export type Entry = ChildEntry | Contraction | PumpSession;

export type EntryType = Entry['type'];
export type EntryOfType<Type extends EntryType> = Extract<Entry, { type: Type }>;

/** An entry before a command assigns `id` and `updatedAt`. The conditional distributes the union. */
export type EntryDraft<T extends Entry = Entry> = T extends Entry
  ? Omit<T, keyof StoredRecord>
  : never;

export const ENTRY_TYPES: readonly EntryType[] = [
  'nursing',
  'bottle',
  'sleep',
  'diaper',
  'pump',
  'growth',
  'medicine',
  'temperature',
  'contraction',
];

export function isFeed(entry: Entry): entry is Feed {
  return entry.type === 'nursing' || entry.type === 'bottle';
}

export function isTimerEntry(entry: Entry): entry is TimerEntry {
  return entry.type === 'contraction' || entry.type === 'nursing' || entry.type === 'sleep';
}

export function isOpenTimer(entry: Entry): boolean {
  return isTimerEntry(entry) && entry.endAt === null;
}

export function filterByType<Type extends EntryType>(
  entries: readonly Entry[],
  type: Type,
): EntryOfType<Type>[] {
  return entries.filter((entry): entry is EntryOfType<Type> => entry.type === type);
}

/** Returns `timer.endAt`, or `now` while it is open. The result is never before `timer.startAt`. */
export function getEffectiveEndAt(timer: TimerEntry, now: number): number {
  return Math.max(timer.startAt, timer.endAt ?? now);
}
