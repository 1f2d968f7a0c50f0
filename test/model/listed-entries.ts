// Converts the model's entries, stored entries and CSV rows to one comparable form.
import type { Child } from '@/domain/child';
import type { DiaperKind, Entry, EntryType } from '@/domain/entry';
import { getNursingSeconds as getStoredNursingSeconds } from '@/domain/nursing-sides';
import { unescapeCellText } from '@/file-formats/csv-export/cell-text';

import { getNursingSeconds, type ListedEntry, type ModelEntry } from './model';

export function sortById(entries: readonly ListedEntry[]): ListedEntry[] {
  return [...entries].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function convertModelEntry(entry: ModelEntry, now: number): ListedEntry {
  const { runningSide: _, ...values } = entry;
  return { ...values, nursingSeconds: getNursingSeconds(entry, now) };
}

function getAmountMl(entry: Entry): number | null {
  if (entry.type === 'pump') {
    return entry.totalMl;
  }
  return entry.type === 'bottle' ? entry.amountMl : null;
}

export function convertStoredEntry(entry: Entry, now: number): ListedEntry {
  const { id, type, childId, startAt, note } = entry;
  return {
    id,
    type,
    childId,
    startAt,
    endAt: 'endAt' in entry ? entry.endAt : startAt,
    note,
    amountMl: getAmountMl(entry) ?? 0,
    kind: entry.type === 'diaper' ? entry.kind : null,
    nursingSeconds: entry.type === 'nursing' ? getStoredNursingSeconds(entry, now) : 0,
  };
}

export function convertCsvRow(
  row: Record<string, string>,
  type: EntryType,
  children: readonly Child[],
): ListedEntry {
  const { time = '', start = time, end = time } = row;
  return {
    id: row.entry_id ?? '',
    type,
    childId: children.find(({ name }) => name === row.child)?.id ?? null,
    startAt: Date.parse(start),
    endAt: end === '' ? null : Date.parse(end),
    note: row.note ? unescapeCellText(row.note) : null,
    amountMl: Number(row.amount_ml ?? row.total_ml ?? 0),
    kind: (row.kind as DiaperKind | undefined) ?? null,
    nursingSeconds: Number(row.left_seconds ?? 0) + Number(row.right_seconds ?? 0),
  };
}
