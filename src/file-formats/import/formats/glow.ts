import type { Columns } from '../columns';
import {
  createGrowthValues,
  createNursingValues,
  createSleepValues,
  parseBottleContents,
  parseDiaperValues,
} from '../entry-values';
import { createUntrackedLayout, type ImportFormat, type TableLayout } from '../import-format';

const nursingLayout: TableLayout = {
  requiredColumns: ['Left', 'Right'],
  readEntries(row) {
    const startAt = row.getInstant('Begin time');
    const endAt = row.getEndInstant('End time', startAt);
    const sides = { leftSeconds: row.getSeconds('Left'), rightSeconds: row.getSeconds('Right') };
    return [createNursingValues({ startAt, endAt, ...sides })];
  },
};

const sleepLayout: TableLayout = {
  requiredColumns: ['Begin time', 'End time'],
  readEntries(row) {
    const startAt = row.getInstant('Begin time');
    return [createSleepValues(startAt, row.getEndInstant('End time', startAt))];
  },
};

const diaperLayout: TableLayout = {
  requiredColumns: ['Diaper time', 'In the diaper'],
  readEntries: (row) => [
    parseDiaperValues(
      row.getInstant('Diaper time'),
      row.getText('In the diaper'),
      row.getText('Color'),
    ),
  ],
};

const bottleLayout: TableLayout = {
  requiredColumns: ['Amount'],
  readEntries: (row) => [
    {
      type: 'bottle',
      startAt: row.getInstant('Time of feeding'),
      amountMl: row.getQuantity('Amount', 'volume'),
      contents: parseBottleContents(row.getText('Milk type')),
    },
  ],
};

const growthLayout: TableLayout = {
  requiredColumns: [],
  readEntries: (row) => [
    createGrowthValues(row, row.getInstant('Date', { isTimeOptional: true }), {
      weightGrams: row.getQuantity('Weight', 'weight'),
      lengthCm: row.getQuantity('Height', 'length'),
      headCircumferenceCm: row.getQuantity('Head Circ.', 'headCircumference'),
    }),
  ],
};

/** Other timed activities also begin and end, so a sleep file has that name or no further column. */
function isSleepTable(columns: Columns, fileName: string): boolean {
  const isOtherActivity = /pump|tummy|bath|activit/i.test(fileName);
  return /sleep/i.test(fileName) || (columns.namedColumns.length <= 2 && !isOtherActivity);
}

function findLayout(columns: Columns, fileName: string): TableLayout | null {
  if (columns.hasAll('Begin time')) {
    if (columns.hasAny('Left', 'Right') && !/pump/i.test(fileName)) {
      return nursingLayout;
    }
    return isSleepTable(columns, fileName) ? sleepLayout : null;
  }
  if (columns.hasAny('Diaper time', 'In the diaper')) {
    return diaperLayout;
  }
  if (columns.hasAll('Time of feeding')) {
    const hasVolumeUnit = columns.findAll('Amount').some(({ unitName }) => unitName !== null);
    return columns.hasAll('Milk type') || hasVolumeUnit
      ? bottleLayout
      : createUntrackedLayout('Solids');
  }
  return columns.hasAll('Date', 'Head Circ.') ? growthLayout : null;
}

export const glowFormat: ImportFormat = {
  source: 'glow',
  dateColumns: ['Begin time', 'End time', 'Diaper time', 'Time of feeding', 'Date'],
  nativeDates: { pattern: /^\d\d\/\d\d\/\d{4} \d{1,2}:\d\d:\d\d\s[AP]M$/, order: 'month-first' },
  findLayout,
  // Each export holds one child and does not name it.
  readChild: (row) => ({ key: row.table.groupKey, name: null, birthDate: null }),
  readNote: (row) => row.getText('Notes') || row.getText('Note'),
};
