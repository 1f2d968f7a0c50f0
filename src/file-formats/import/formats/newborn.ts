import {
  BOTTLE_CONTENTS,
  DIAPER_KINDS,
  ENTRY_TYPES,
  type EntryType,
  NURSING_SIDES,
  STOOL_COLORS,
} from '@/domain/entry';
import { SECONDS_PER_MINUTE } from '@/domain/duration';

import { unescapeCellText } from '../../csv-export/cell-text';
import type { CsvColumn } from '../../csv-export/csv-columns';
import type { Columns } from '../columns';
import { createTemperatureValues } from '../entry-values';
import {
  createNamedChild,
  type EntryValues,
  type ImportFormat,
  SkippedRowError,
  type TableLayout,
} from '../import-format';
import type { SourceChild } from '../import-result';
import type { Row } from '../row';

/** The columns that each file must have. The first one identifies it. */
const REQUIRED_COLUMNS: Record<EntryType, readonly [CsvColumn, ...CsvColumn[]]> = {
  contraction: ['session_id', 'start', 'end'],
  nursing: ['left_seconds', 'right_seconds', 'start', 'end'],
  bottle: ['amount_ml', 'time'],
  pump: ['total_ml', 'time'],
  sleep: ['duration_minutes', 'start', 'end'],
  diaper: ['kind', 'time'],
  growth: ['weight_g', 'length_cm', 'head_cm', 'time'],
  medicine: ['medicine', 'time'],
  temperature: ['temperature_c', 'time'],
};

const ID_PATTERN = /^[\w-]{1,100}$/;

function readText(row: Row, column: CsvColumn): string {
  return unescapeCellText(row.getCell(column));
}

function readId(row: Row, column: CsvColumn): string | null {
  const id = readText(row, column).trim();
  return ID_PATTERN.test(id) ? id : null;
}

/** Returns null for an empty cell. */
function readOption<Option extends string>(
  row: Row,
  column: CsvColumn,
  options: readonly Option[],
): Option | null {
  const option = options.find((candidate) => candidate === row.getKeyword(column));
  if (option === undefined && row.getText(column) !== '') {
    throw new SkippedRowError('unreadable-value', row.getText(column));
  }
  return option ?? null;
}

/** A timer that was running during the export has no end and is not imported. */
function readTimeRange(row: Row): { startAt: number; endAt: number } {
  const startAt = row.getInstant('start');
  const endAt = row.getEndInstant('end', startAt);
  if (endAt === null) {
    throw new SkippedRowError('no-end-time');
  }
  return { startAt, endAt };
}

function readPump(row: Row): EntryValues {
  const durationSeconds = row.getSeconds('duration_minutes');
  return {
    type: 'pump',
    startAt: row.getInstant('time'),
    leftMl: row.getQuantity('left_ml', 'volume', 'ml'),
    rightMl: row.getQuantity('right_ml', 'volume', 'ml'),
    totalMl: row.getQuantity('total_ml', 'volume', 'ml'),
    durationMinutes: durationSeconds === null ? null : durationSeconds / SECONDS_PER_MINUTE,
  };
}

function readDiaper(row: Row): EntryValues {
  const kind = readOption(row, 'kind', DIAPER_KINDS);
  if (kind === null) {
    throw new SkippedRowError('missing-value');
  }
  const stoolColor = readOption(row, 'stool_color', STOOL_COLORS);
  return { type: 'diaper', startAt: row.getInstant('time'), kind, stoolColor };
}

function readEntry(row: Row, type: EntryType): EntryValues {
  switch (type) {
    case 'contraction':
      return { type, ...readTimeRange(row), sessionId: readId(row, 'session_id') ?? '' };
    case 'nursing':
      return {
        type,
        ...readTimeRange(row),
        leftSeconds: Math.round(row.getSeconds('left_seconds', 's') ?? 0),
        rightSeconds: Math.round(row.getSeconds('right_seconds', 's') ?? 0),
        activeSide: 'none',
        activeSince: null,
        firstSide: readOption(row, 'first_side', NURSING_SIDES),
        lastSide: readOption(row, 'last_side', NURSING_SIDES),
      };
    case 'bottle':
      return {
        type,
        startAt: row.getInstant('time'),
        amountMl: row.getQuantity('amount_ml', 'volume', 'ml'),
        contents: readOption(row, 'contents', BOTTLE_CONTENTS),
      };
    case 'pump':
      return readPump(row);
    case 'sleep':
      return { type, ...readTimeRange(row) };
    case 'diaper':
      return readDiaper(row);
    case 'growth':
      return {
        type,
        startAt: row.getInstant('time'),
        weightGrams: row.getQuantity('weight_g', 'weight', 'g'),
        lengthCm: row.getQuantity('length_cm', 'length', 'cm'),
        headCircumferenceCm: row.getQuantity('head_cm', 'headCircumference', 'cm'),
      };
    case 'medicine':
      return {
        type,
        startAt: row.getInstant('time'),
        name: readText(row, 'medicine'),
        dose: readText(row, 'dose') || null,
      };
    case 'temperature':
      return createTemperatureValues(
        row.getInstant('time'),
        row.getQuantity('temperature_c', 'temperature', 'c'),
      );
  }
}

function findLayout(columns: Columns): TableLayout | null {
  if (!columns.hasAny('entry_id', 'child_birth_date')) {
    return null;
  }
  const types = ENTRY_TYPES.filter((type) => columns.hasAll(REQUIRED_COLUMNS[type][0]));
  // The pump file also has the sleep file's `duration_minutes`.
  const type = types.includes('pump') ? 'pump' : types[0];
  return type
    ? { requiredColumns: REQUIRED_COLUMNS[type], readEntries: (row) => [readEntry(row, type)] }
    : null;
}

function readChild(row: Row): SourceChild {
  const { key, name } = createNamedChild(readText(row, 'child').trim());
  const birthDate = row.findDate('child_birth_date');
  return { key: `${key}|${birthDate}`, name, birthDate };
}

/** This app's own CSV export. Values are taken as written, so that it reproduces the entries. */
export const newbornFormat: ImportFormat = {
  source: 'newborn',
  dateColumns: ['start', 'end', 'time', 'child_birth_date'],
  findLayout,
  readChild,
  readNote: (row) => readText(row, 'note'),
  readEntryId: (row) => readId(row, 'entry_id'),
};
