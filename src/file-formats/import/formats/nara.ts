import { IANAZone } from 'luxon';

import {
  addSeconds,
  createGrowthValues,
  createMedicineValues,
  createNursingValues,
  createPumpValues,
  createSleepValues,
  createTemperatureValues,
  formatDose,
  parseBottleContents,
  parseDiaperValues,
  parseSide,
  sumPresentValues,
} from '../entry-values';
import {
  createNamedChild,
  type EntryValues,
  type ImportFormat,
  SkippedRowError,
  type TableLayout,
} from '../import-format';
import type { Measure } from '../import-result';
import type { Row } from '../row';
import { parseNumber } from '../text/quantity';

const START_COLUMN = 'Start Date/time';
const SLEEP_END_COLUMN = '[Sleep] End Date/time';
const BIRTH_DATE_COLUMN = '[Profile] Birth Date';
/** Excludes "1.79192E+12", to which a spreadsheet rounds an epoch: that is off by up to 83 minutes. */
const EXACT_EPOCH_PATTERN = /^\d{12,13}([.,]0+)?$/;
const MEDICATION_PATTERN = /^(.+), ([\d.,]+)(?: \((.+)\))?$/;

/** Reads the epoch column that accompanies `columnName`, or the local time when that is unusable. */
function readInstant(row: Row, columnName: string, earliestAt?: number): number {
  const epochText = row.getText(`${columnName} (Epoch)`);
  if (EXACT_EPOCH_PATTERN.test(epochText)) {
    return parseNumber(epochText);
  }
  const zoneName = row.getText('Time Zone');
  const timeZone = IANAZone.create(zoneName).isValid ? zoneName : undefined;
  if (row.getText(columnName) === '') {
    throw new SkippedRowError('unreadable-time', epochText || null);
  }
  return row.getInstant(columnName, { timeZone, earliestAt });
}

function readQuantity(row: Row, columnName: string, measure: Measure): number | null {
  return row.getQuantity(columnName, measure, row.getText(`${columnName} Unit`));
}

function readNursing(row: Row, startAt: number, prefix: string): EntryValues {
  return createNursingValues({
    startAt,
    leftSeconds: row.getSeconds(`${prefix} Left Duration`),
    rightSeconds: row.getSeconds(`${prefix} Right Duration`),
    firstSide: parseSide(row.getText(`${prefix} Begin Side`)),
    lastSide: parseSide(row.getText(`${prefix} End Side`)),
  });
}

function readBottle(row: Row, startAt: number, prefix: string): EntryValues {
  const partsMl = sumPresentValues(
    readQuantity(row, `${prefix} Breast Milk Volume`, 'volume'),
    readQuantity(row, `${prefix} Formula Volume`, 'volume'),
  );
  const amountMl = partsMl || (readQuantity(row, `${prefix} Volume`, 'volume') ?? partsMl);
  const contents = parseBottleContents(row.getText(`${prefix} Type`));
  return { type: 'bottle', startAt, amountMl, contents };
}

function readSleep(row: Row, startAt: number): EntryValues {
  const hasEnd = row.getText(`${SLEEP_END_COLUMN} (Epoch)`) || row.getText(SLEEP_END_COLUMN);
  const endAt = hasEnd
    ? readInstant(row, SLEEP_END_COLUMN, startAt)
    : addSeconds(startAt, row.getSeconds('[Sleep] Duration'));
  return createSleepValues(startAt, endAt);
}

function readPump(row: Row, startAt: number): EntryValues {
  return createPumpValues(row, {
    startAt,
    leftMl: readQuantity(row, '[Pump] Left Volume', 'volume'),
    rightMl: readQuantity(row, '[Pump] Right Volume', 'volume'),
    totalMl: readQuantity(row, '[Pump] Total Volume', 'volume'),
    durationSeconds: row.findSeconds('[Pump] Duration'),
  });
}

function readGrowth(row: Row, startAt: number): EntryValues {
  return createGrowthValues(row, startAt, {
    weightGrams: readQuantity(row, '[Growth] Weight', 'weight'),
    lengthCm: readQuantity(row, '[Growth] Height', 'length'),
    headCircumferenceCm: readQuantity(row, '[Growth] Head Size', 'headCircumference'),
  });
}

/** Each line of the Medication cell is one medicine, such as "Vitamin D, 1 (DROPS)". */
function readMedical(row: Row, startAt: number): EntryValues[] {
  const lines = row.getText('[Medical] Medication').split('\n');
  const medicines = lines
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => {
      const [, name = line, amountText = '', unitName = ''] = MEDICATION_PATTERN.exec(line) ?? [];
      return createMedicineValues(startAt, name, formatDose(amountText, unitName.toLowerCase()));
    });
  const temperatureCelsius = readQuantity(row, '[Medical] Temperature', 'temperature');
  return temperatureCelsius === null && medicines.length > 0
    ? medicines
    : [...medicines, createTemperatureValues(startAt, temperatureCelsius)];
}

function readEntries(row: Row): EntryValues[] {
  const type = row.getKeyword('Type');
  if (type === 'profile') {
    return [];
  }
  const startAt = readInstant(row, START_COLUMN);
  switch (type) {
    case 'breastfeed':
      return [readNursing(row, startAt, '[Breastfeed]')];
    case 'bottlefeed':
      return [readBottle(row, startAt, '[Bottle Feed]')];
    case 'combofeed':
      return [readNursing(row, startAt, '[Combo Feed]'), readBottle(row, startAt, '[Combo Feed]')];
    case 'sleep':
      return [readSleep(row, startAt)];
    case 'diaper':
      return [
        parseDiaperValues(
          startAt,
          row.getText('[Diaper] Type'),
          row.getText('[Diaper] Dirty Color'),
        ),
      ];
    case 'pump':
      return [readPump(row, startAt)];
    case 'growth':
      return [readGrowth(row, startAt)];
    case 'medical':
      return readMedical(row, startAt);
    default:
      throw new SkippedRowError('untracked-type', row.getText('Type') || null);
  }
}

const layout: TableLayout = { requiredColumns: ['Type'], readEntries };

export const naraFormat: ImportFormat = {
  source: 'nara',
  dateColumns: [START_COLUMN, SLEEP_END_COLUMN, BIRTH_DATE_COLUMN],
  omitsLastCell: true,
  findLayout: (columns) =>
    columns.hasAll(`${START_COLUMN} (Epoch)`) || columns.hasAll(START_COLUMN, 'Profile Name')
      ? layout
      : null,
  readChild: (row) => ({
    ...createNamedChild(row.getText('Profile Name')),
    birthDate: row.findDate(BIRTH_DATE_COLUMN),
  }),
  readNote: (row) => row.getText('Note'),
};
