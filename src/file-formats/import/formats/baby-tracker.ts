import type { BottleContents } from '@/domain/entry';

import type { Columns } from '../columns';
import {
  addSeconds,
  createGrowthValues,
  createMedicineValues,
  createNursingValues,
  createPumpValues,
  createSleepValues,
  createTemperatureValues,
  divideSidesEvenly,
  formatDose,
  parseDiaperValues,
  parseSide,
  sumPresentValues,
} from '../entry-values';
import {
  createNamedChild,
  createUntrackedLayout,
  type EntryValues,
  type ImportFormat,
  type TableLayout,
} from '../import-format';
import type { Row } from '../row';

const PUMP_AMOUNT_COLUMNS = ['Total amount', 'Left amount', 'Right amount'];
/** The columns that name what a row is about in the files of types that have no entry type. */
const UNTRACKED_COLUMNS = [
  'Other activity',
  'Activity',
  'Supplement',
  'Food',
  'Milestone',
  'Vaccine',
];
const FILE_TYPE_PATTERN =
  /^.*(sleep|formula|expressed|pumped|other.activity|supplement|solids?|milestone|vaccine|joy)/i;

/** Returns the type in a name such as "Noa_formula.csv", or null when the file was renamed. */
function getFileType(fileName: string): string | null {
  return FILE_TYPE_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? null;
}

function readNursing(row: Row, startAt: number): EntryValues {
  const firstSide = parseSide(row.getText('Start Side'));
  const leftSeconds = row.getSeconds('Left duration');
  const rightSeconds = row.getSeconds('Right duration');
  if (leftSeconds || rightSeconds) {
    return createNursingValues({ startAt, firstSide, leftSeconds, rightSeconds });
  }
  const totalSeconds = row.getSeconds('Total Duration') ?? row.getSeconds('Total');
  const sides = totalSeconds ? divideSidesEvenly(row, totalSeconds) : { leftSeconds, rightSeconds };
  return createNursingValues({ startAt, firstSide, ...sides });
}

function getBottleContents(fileName: string): BottleContents | null {
  const fileType = getFileType(fileName);
  if (fileType === null) {
    return null;
  }
  return fileType === 'formula' ? 'formula' : 'breastmilk';
}

function readBottle(row: Row, startAt: number): EntryValues {
  const contents = getBottleContents(row.table.fileName);
  if (contents === null) {
    row.addNotice('unknown-contents');
  }
  return { type: 'bottle', startAt, amountMl: row.getQuantity('Amount', 'volume'), contents };
}

function readPump(row: Row, startAt: number): EntryValues {
  return createPumpValues(row, {
    startAt,
    leftMl: row.getQuantity('Left amount', 'volume'),
    rightMl: row.getQuantity('Right amount', 'volume'),
    totalMl: row.getQuantity('Total amount', 'volume'),
    durationSeconds:
      row.findSeconds('Total Duration') ??
      row.findSeconds('Total') ??
      sumPresentValues(row.findSeconds('Left duration'), row.findSeconds('Right duration')),
  });
}

function readSleep(row: Row, startAt: number): EntryValues {
  return createSleepValues(startAt, addSeconds(startAt, row.getSeconds('Duration')));
}

function readDiaper(row: Row, startAt: number): EntryValues {
  return parseDiaperValues(startAt, row.getText('Status'));
}

function readGrowth(row: Row): EntryValues {
  return createGrowthValues(row, row.getInstant('Time', { isTimeOptional: true }), {
    weightGrams: row.getQuantity('Weight', 'weight'),
    lengthCm: row.getQuantity('Length', 'length') ?? row.getQuantity('Height', 'length'),
    headCircumferenceCm: row.getQuantity('Head Size', 'headCircumference'),
  });
}

function readMedicine(row: Row, startAt: number): EntryValues {
  const name = row.getText('Medication name') || row.getText('Medication');
  const unitName = row.getText('Unit') || row.getUnnamedTextAfter('Amount');
  return createMedicineValues(startAt, name, formatDose(row.getText('Amount'), unitName));
}

function readTemperature(row: Row, startAt: number): EntryValues {
  return createTemperatureValues(startAt, row.getQuantity('Temperature', 'temperature'));
}

function createLayout(
  readEntry: (row: Row, startAt: number) => EntryValues,
  ...requiredColumns: string[]
): TableLayout {
  return { requiredColumns, readEntries: (row) => [readEntry(row, row.getInstant('Time'))] };
}

/** Sleep and bottle files have generic columns, which files of untracked types also have. */
function findGenericLayout(columns: Columns, fileName: string): TableLayout {
  const fileType = getFileType(fileName);
  const untrackedColumn = UNTRACKED_COLUMNS.find((name) => columns.hasAll(name));
  if (untrackedColumn) {
    return createUntrackedLayout(untrackedColumn);
  }
  switch (fileType) {
    case 'sleep':
      return createLayout(readSleep, 'Duration');
    case 'formula':
    case 'expressed':
    case 'pumped':
      return createLayout(readBottle, 'Amount');
  }
  if (fileType === null && columns.hasAll('Amount')) {
    return createLayout(readBottle);
  }
  if (fileType === null && columns.hasAll('Duration')) {
    return createLayout(readSleep);
  }
  return createUntrackedLayout(fileType?.replace('_', ' ') ?? fileName);
}

function findLayout(columns: Columns, fileName: string): TableLayout | null {
  if (columns.hasAll('Time') && columns.hasAny(...PUMP_AMOUNT_COLUMNS)) {
    return createLayout(readPump);
  }
  if (!columns.hasAll('Baby', 'Time')) {
    return null;
  }
  if (columns.hasAny('Start Side', 'Left duration', 'Right duration')) {
    return createLayout(readNursing, 'Left duration', 'Right duration');
  }
  if (columns.hasAll('Status')) {
    return createLayout(readDiaper);
  }
  if (columns.hasAny('Weight', 'Length', 'Head Size')) {
    return { requiredColumns: [], readEntries: (row) => [readGrowth(row)] };
  }
  if (columns.hasAny('Medication name', 'Medication')) {
    return createLayout(readMedicine);
  }
  if (columns.hasAll('Temperature')) {
    return createLayout(readTemperature);
  }
  return findGenericLayout(columns, fileName);
}

export const babyTrackerFormat: ImportFormat = {
  source: 'baby-tracker',
  dateColumns: ['Time'],
  usesDigitGrouping: true,
  omitsLastCell: true,
  findLayout,
  readChild: (row) => createNamedChild(row.getText('Baby')),
  readNote: (row) => row.getText('Note'),
};
