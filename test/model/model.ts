// The reference model shares no logic with src/: it imports only types and unit constants.
import type { DaySummary } from '@/domain/day-summary';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import type { DiaperKind, EntryType, NursingSide } from '@/domain/entry';

/** The values of an entry that History and the CSV files must both reproduce. */
export interface ListedEntry {
  id: string;
  type: EntryType;
  childId: string | null;
  startAt: number;
  /** Null for an open timer, and equal to `startAt` for an entry without a duration. */
  endAt: number | null;
  note: string | null;
  amountMl: number;
  kind: DiaperKind | null;
  nursingSeconds: number;
}

/** `nursingSeconds` excludes the time of `runningSide`. */
export interface ModelEntry extends ListedEntry {
  runningSide: { side: NursingSide; startAt: number } | null;
}

export interface Model {
  /** Every acknowledged entry that has not been deleted, keyed by id. */
  entries: Map<string, ModelEntry>;
  now: number;
  timeZone: string;
}

export const EMPTY_TOTALS: DaySummary = {
  feedCount: 0,
  nursingSeconds: 0,
  bottleMl: 0,
  pumpMl: 0,
  sleepMs: 0,
  diaperCount: 0,
  wetCount: 0,
  dirtyCount: 0,
};

/** Every UTC offset is a multiple of this, so the local date is constant within one slot. */
const SLOT_MS = 15 * MS_PER_MINUTE;
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Returns the `YYYY-MM-DD` date of `instant` in the model's time zone. */
export function getModelDate({ timeZone }: Model, instant: number): string {
  const dateFormat = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dateFormats.set(timeZone, dateFormat);
  return dateFormat.format(instant);
}

export function getNursingSeconds(
  { nursingSeconds, runningSide }: ModelEntry,
  now: number,
): number {
  const runningMs = runningSide ? Math.max(0, now - runningSide.startAt) : 0;
  return nursingSeconds + Math.floor(runningMs / MS_PER_SECOND);
}

export function findOpenTimer(
  model: Model,
  type: EntryType,
  childId: string | null,
): ModelEntry | undefined {
  return [...model.entries.values()].find(
    (entry) => entry.type === type && entry.childId === childId && entry.endAt === null,
  );
}

/** Returns the entries of `childId` and of the parent, oldest first. */
export function getVisibleEntries(model: Model, childId: string): ModelEntry[] {
  return [...model.entries.values()]
    .filter((entry) => entry.childId === childId || entry.childId === null)
    .sort((first, second) => first.startAt - second.startAt);
}

/** Returns the totals of each date on which a visible entry starts or a sleep continues. */
export function getTotalsByDate(model: Model, childId: string): Record<string, DaySummary> {
  const totalsByDate: Record<string, DaySummary> = {};
  function getTotals(instant: number): DaySummary {
    return (totalsByDate[getModelDate(model, instant)] ??= { ...EMPTY_TOTALS });
  }

  let sleepCountedUntil = 0;
  for (const entry of getVisibleEntries(model, childId)) {
    const { type, kind, amountMl } = entry;
    const totals = getTotals(entry.startAt);
    totals.feedCount += Number(type === 'nursing' || type === 'bottle');
    totals.nursingSeconds += getNursingSeconds(entry, model.now);
    totals.bottleMl += type === 'bottle' ? amountMl : 0;
    totals.pumpMl += type === 'pump' ? amountMl : 0;
    totals.diaperCount += Number(type === 'diaper');
    totals.wetCount += Number(kind === 'wet' || kind === 'both');
    totals.dirtyCount += Number(kind === 'dirty' || kind === 'both');
    if (type === 'sleep') {
      const endAt = entry.endAt ?? model.now;
      sleepCountedUntil = Math.max(sleepCountedUntil, entry.startAt);
      while (sleepCountedUntil < endAt) {
        const slotMs = Math.min(SLOT_MS - (sleepCountedUntil % SLOT_MS), endAt - sleepCountedUntil);
        getTotals(sleepCountedUntil).sleepMs += slotMs;
        sleepCountedUntil += slotMs;
      }
    }
  }
  return totalsByDate;
}
