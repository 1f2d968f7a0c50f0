import {
  createGrowthValues,
  createMedicineValues,
  createNursingValues,
  createPumpValues,
  createSleepValues,
  createTemperatureValues,
  parseBottleContents,
  parseDiaperValues,
} from '../entry-values';
import {
  type EntryValues,
  type ImportFormat,
  SkippedRowError,
  type TableLayout,
} from '../import-format';
import type { Row } from '../row';
import { convertToKeyword } from '../text/keyword';
import { parseQuantity } from '../text/quantity';

// The meaning of these three columns depends on the row's type.
const START_CONDITION = 'Start Condition';
const START_LOCATION = 'Start Location';
const END_CONDITION = 'End Condition';

/** Parses "00:14R". An unused side is empty, "Null r" or "Null l". */
function parseSideSeconds(text: string): number | null {
  if (text === '' || convertToKeyword(text).startsWith('null')) {
    return null;
  }
  const seconds = parseQuantity(text.replace(/\s*[lr]$/i, ''), 'duration', false);
  if (Number.isNaN(seconds)) {
    throw new SkippedRowError('unreadable-value', text);
  }
  return seconds;
}

/** The right side is normally in the first column, but a side's own letter takes precedence. */
function readSides(row: Row): { leftSeconds: number | null; rightSeconds: number | null } {
  const firstText = row.getText(START_CONDITION);
  const secondText = row.getText(END_CONDITION);
  const isLeftFirst = /\d\s*l$/i.test(firstText) || /\d\s*r$/i.test(secondText);
  return {
    leftSeconds: parseSideSeconds(isLeftFirst ? firstText : secondText),
    rightSeconds: parseSideSeconds(isLeftFirst ? secondText : firstText),
  };
}

function readFeed(row: Row, startAt: number): EntryValues {
  switch (row.getKeyword(START_LOCATION)) {
    case 'breast':
      return createNursingValues({
        startAt,
        endAt: row.getEndInstant('End', startAt),
        ...readSides(row),
      });
    case 'bottle':
      return {
        type: 'bottle',
        startAt,
        amountMl: row.getQuantity(END_CONDITION, 'volume'),
        contents: parseBottleContents(row.getText(START_CONDITION)),
      };
    case '':
      throw new SkippedRowError('missing-value');
    default:
      throw new SkippedRowError('untracked-type', row.getText(START_LOCATION));
  }
}

function readPump(row: Row, startAt: number): EntryValues {
  const firstMl = row.getQuantity(START_CONDITION, 'volume');
  const rightMl = row.getQuantity(END_CONDITION, 'volume');
  const amounts = rightMl === null ? { totalMl: firstMl } : { leftMl: firstMl, rightMl };
  const durationSeconds = row.findSecondsUntil('End', startAt) ?? row.findSeconds('Duration');
  return createPumpValues(row, { startAt, ...amounts, durationSeconds });
}

function readEntry(row: Row): EntryValues {
  const startAt = row.getInstant('Start');
  switch (row.getKeyword('Type')) {
    case 'sleep':
      return createSleepValues(startAt, row.getEndInstant('End', startAt));
    case 'feed':
      return readFeed(row, startAt);
    case 'diaper':
      return parseDiaperValues(startAt, row.getText(END_CONDITION), row.getText('Duration'));
    case 'pump':
      return readPump(row, startAt);
    case 'growth':
      return createGrowthValues(row, startAt, {
        weightGrams: row.getQuantity(START_CONDITION, 'weight'),
        lengthCm: row.getQuantity(START_LOCATION, 'length'),
        headCircumferenceCm: row.getQuantity(END_CONDITION, 'headCircumference'),
      });
    case 'meds':
      return createMedicineValues(
        startAt,
        row.getText(START_LOCATION),
        row.getText(START_CONDITION),
      );
    case 'temp':
    case 'temperature':
      return createTemperatureValues(startAt, row.getQuantity(START_CONDITION, 'temperature'));
    default:
      throw new SkippedRowError('untracked-type', row.getText('Type') || null);
  }
}

const layout: TableLayout = {
  requiredColumns: ['Type', 'Start', 'End', START_CONDITION, START_LOCATION, END_CONDITION],
  readEntries: (row) => [readEntry(row)],
};

export const huckleberryFormat: ImportFormat = {
  source: 'huckleberry',
  dateColumns: ['Start', 'End'],
  findLayout: (columns) => (columns.hasAny(START_CONDITION, START_LOCATION) ? layout : null),
  // Each file holds one child and does not name it.
  readChild: (row) => ({ key: row.table.fileName, name: null, birthDate: null }),
  readNote: (row) => row.getText('Notes').replace(/\\n/g, '\n'),
};
