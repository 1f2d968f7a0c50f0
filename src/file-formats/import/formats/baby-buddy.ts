import { MS_PER_SECOND } from '@/domain/duration';

import type { Columns } from '../columns';
import {
  createDiaperValues,
  createGrowthValues,
  createMedicineValues,
  createNursingValues,
  createPumpValues,
  createSleepValues,
  createTemperatureValues,
  divideSidesEvenly,
  formatDose,
  parseBottleContents,
} from '../entry-values';
import {
  createNamedChild,
  createUntrackedLayout,
  type EntryValues,
  type ImportFormat,
  SkippedRowError,
  type TableLayout,
} from '../import-format';
import type { SourceChild } from '../import-result';
import type { Row } from '../row';
import { parseNumber } from '../text/quantity';

function readFlag(row: Row, columnName: string): boolean {
  const keyword = row.getKeyword(columnName);
  const number = parseNumber(row.getText(columnName));
  if (number === 1 || keyword === 'true') {
    return true;
  }
  if (number === 0 || keyword === 'false' || row.getText(columnName) === '') {
    return false;
  }
  throw new SkippedRowError('unreadable-value', row.getText(columnName));
}

function readNursing(row: Row, startAt: number, method: string): EntryValues {
  const endAt = row.getEndInstant('end', startAt);
  if (endAt === null) {
    throw new SkippedRowError('no-end-time');
  }
  const totalSeconds = Math.floor((endAt - startAt) / MS_PER_SECOND);
  if (method === 'bothbreasts') {
    return createNursingValues({ startAt, endAt, ...divideSidesEvenly(row, totalSeconds) });
  }
  return method === 'leftbreast'
    ? createNursingValues({
        startAt,
        endAt,
        firstSide: 'left',
        leftSeconds: totalSeconds,
        rightSeconds: 0,
      })
    : createNursingValues({
        startAt,
        endAt,
        firstSide: 'right',
        leftSeconds: 0,
        rightSeconds: totalSeconds,
      });
}

function readFeeding(row: Row): EntryValues {
  const startAt = row.getInstant('start');
  const method = row.getKeyword('method');
  switch (method) {
    case 'leftbreast':
    case 'rightbreast':
    case 'bothbreasts':
      return readNursing(row, startAt, method);
    case 'bottle':
      return {
        type: 'bottle',
        startAt,
        amountMl: row.getQuantity('amount', 'volume'),
        contents: parseBottleContents(row.getText('type')),
      };
    default:
      throw new SkippedRowError('untracked-type', row.getText('method') || null);
  }
}

function readDiaper(row: Row): EntryValues {
  return createDiaperValues(row.getInstant('time'), {
    isWet: readFlag(row, 'wet'),
    isDirty: readFlag(row, 'solid'),
    colorText: row.getText('color'),
  });
}

function readSleep(row: Row): EntryValues {
  const startAt = row.getInstant('start');
  return createSleepValues(startAt, row.getEndInstant('end', startAt));
}

function readPump(row: Row): EntryValues {
  const startAt = row.getInstant(row.table.columns.hasAll('start') ? 'start' : 'time');
  return createPumpValues(row, {
    startAt,
    totalMl: row.getQuantity('amount', 'volume'),
    durationSeconds: row.findSecondsUntil('end', startAt),
  });
}

function readGrowth(row: Row): EntryValues {
  return createGrowthValues(row, row.getInstant('date', { isTimeOptional: true }), {
    weightGrams: row.getQuantity('weight', 'weight'),
    lengthCm: row.getQuantity('height', 'length'),
    headCircumferenceCm: row.getQuantity('head_circumference', 'headCircumference'),
  });
}

function readMedicine(row: Row): EntryValues {
  const dose = formatDose(row.getText('dosage'), row.getText('dosage_unit'));
  return createMedicineValues(row.getInstant('time'), row.getText('name'), dose);
}

function readTemperature(row: Row): EntryValues {
  return createTemperatureValues(
    row.getInstant('time'),
    row.getQuantity('temperature', 'temperature'),
  );
}

function createLayout(
  readEntry: (row: Row) => EntryValues,
  ...requiredColumns: string[]
): TableLayout {
  return { requiredColumns, readEntries: (row) => [readEntry(row)] };
}

function isChildTable(columns: Columns): boolean {
  return columns.hasAll('first_name', 'birth_date');
}

function findLayout(columns: Columns, fileName: string): TableLayout | null {
  if (isChildTable(columns)) {
    return { requiredColumns: [], readEntries: () => [] };
  }
  if (!columns.hasAny('child_id', 'child_first_name')) {
    return null;
  }
  if (columns.hasAny('method', 'type')) {
    return createLayout(readFeeding, 'start', 'end', 'method', 'amount');
  }
  if (columns.hasAny('wet', 'solid')) {
    return createLayout(readDiaper, 'time', 'wet', 'solid');
  }
  // Older sleep files have no `nap` column, and then the same columns as timers.
  if (columns.hasAll('nap') || /sleep/i.test(fileName)) {
    return createLayout(readSleep, 'start', 'end');
  }
  if (columns.hasAll('amount')) {
    return createLayout(readPump, columns.hasAll('start') ? 'start' : 'time');
  }
  if (columns.hasAny('weight', 'height', 'head_circumference')) {
    return createLayout(readGrowth, 'date');
  }
  if (columns.hasAll('dosage')) {
    return createLayout(readMedicine, 'time', 'name');
  }
  if (columns.hasAll('temperature')) {
    return createLayout(readTemperature, 'time');
  }
  // Exports are named like "TummyTime-2026-01-31.csv".
  return createUntrackedLayout(fileName.replace(/(-[\d-]+)?\.\w+$/, ''));
}

function readChild(row: Row): SourceChild {
  const isChildRow = isChildTable(row.table.columns);
  const child = createNamedChild(row.getText(isChildRow ? 'first_name' : 'child_first_name'));
  const id = parseNumber(row.getText(isChildRow ? 'id' : 'child_id'));
  return {
    key: Number.isNaN(id) ? child.key : `child_id ${id}`,
    name: child.name,
    birthDate: row.findDate('birth_date'),
  };
}

export const babyBuddyFormat: ImportFormat = {
  source: 'baby-buddy',
  dateColumns: ['start', 'end', 'time', 'date', 'birth_date'],
  findLayout,
  readChild,
  readNote: (row) => row.getText('notes'),
};
