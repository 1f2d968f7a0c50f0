import { type Child, getChildDisplayName } from '@/domain/child';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import type { Contraction, Entry, TimerEntry } from '@/domain/entry';
import { getSideSeconds } from '@/domain/nursing-sides';
import { convertFromCelsius, convertFromMl, roundToDecimals } from '@/domain/units';

import { escapeCellText, formatCellInstant } from './cell-text';
import { CSV_COLUMNS, type CsvColumn } from './csv-columns';

export type CsvCell = string | number | null;
type CsvCells = Partial<Record<CsvColumn, CsvCell>>;

export interface CsvContext {
  children: readonly Child[];
  timeZone: string;
  now: number;
}

/** Keeps every digit that a unit conversion produces and drops floating-point noise. */
const DECIMAL_COUNT = 6;

function getOunces(amountMl: number | null): number | null {
  return amountMl === null ? null : roundToDecimals(convertFromMl(amountMl, 'oz'), 2);
}

function getWholeDuration({ startAt, endAt }: TimerEntry, unitMs: number): number | null {
  return endAt === null ? null : Math.floor((endAt - startAt) / unitMs);
}

function getIntervalSeconds(contraction: Contraction, previousEntry: Entry | null): number | null {
  if (previousEntry?.type !== 'contraction' || previousEntry.sessionId !== contraction.sessionId) {
    return null;
  }
  return Math.floor((contraction.startAt - previousEntry.startAt) / MS_PER_SECOND);
}

function getTypeSpecificCells(entry: Entry, previousEntry: Entry | null, now: number): CsvCells {
  switch (entry.type) {
    case 'contraction':
      return {
        duration_seconds: getWholeDuration(entry, MS_PER_SECOND),
        interval_seconds: getIntervalSeconds(entry, previousEntry),
        session_id: escapeCellText(entry.sessionId),
      };
    case 'nursing':
      return {
        left_seconds: getSideSeconds(entry, 'left', now),
        right_seconds: getSideSeconds(entry, 'right', now),
        first_side: entry.firstSide,
        last_side: entry.lastSide,
      };
    case 'bottle':
      return {
        amount_ml: entry.amountMl,
        amount_oz: getOunces(entry.amountMl),
        contents: entry.contents,
      };
    case 'pump':
      return {
        left_ml: entry.leftMl,
        right_ml: entry.rightMl,
        total_ml: entry.totalMl,
        total_oz: getOunces(entry.totalMl),
        duration_minutes: entry.durationMinutes,
      };
    case 'sleep':
      return { duration_minutes: getWholeDuration(entry, MS_PER_MINUTE) };
    case 'diaper':
      return { kind: entry.kind, stool_color: entry.stoolColor };
    case 'growth':
      return {
        weight_g: entry.weightGrams,
        length_cm: entry.lengthCm,
        head_cm: entry.headCircumferenceCm,
      };
    case 'medicine':
      return {
        medicine: escapeCellText(entry.name),
        dose: entry.dose && escapeCellText(entry.dose),
      };
    case 'temperature':
      return {
        temperature_c: entry.temperatureCelsius,
        temperature_f: roundToDecimals(
          convertFromCelsius(entry.temperatureCelsius, 'fahrenheit'),
          1,
        ),
      };
  }
}

/** Returns the cells of `entry` in column order. `previousEntry` is the row above it, if any. */
export function createCsvRow(
  entry: Entry,
  previousEntry: Entry | null,
  { children, timeZone, now }: CsvContext,
): CsvCell[] {
  const child = children.find(({ id }) => id === entry.childId);
  const startText = formatCellInstant(entry.startAt, timeZone);
  const endAt = 'endAt' in entry ? entry.endAt : null;
  const cells: CsvCells = {
    child: child && escapeCellText(getChildDisplayName(child, children)),
    child_birth_date: child?.birthDate,
    time: startText,
    start: startText,
    end: endAt === null ? null : formatCellInstant(endAt, timeZone),
    note: entry.note && escapeCellText(entry.note),
    entry_id: escapeCellText(entry.id),
    ...getTypeSpecificCells(entry, previousEntry, now),
  };
  return CSV_COLUMNS[entry.type].map((column) => {
    const cell = cells[column] ?? null;
    return typeof cell === 'number' ? roundToDecimals(cell, DECIMAL_COUNT) : cell;
  });
}
