import type { EntryType } from '@/domain/entry';

/** The files of "Export CSV". */
export const CARE_ENTRY_TYPES: readonly EntryType[] = [
  'contraction',
  'nursing',
  'bottle',
  'pump',
  'sleep',
  'diaper',
];

/** The files of the export of growth, medicine and temperature. */
export const HEALTH_ENTRY_TYPES: readonly EntryType[] = ['growth', 'medicine', 'temperature'];

export const CSV_FILE_NAMES: Record<EntryType, string> = {
  contraction: 'contractions.csv',
  nursing: 'nursing.csv',
  bottle: 'bottle.csv',
  pump: 'pump.csv',
  sleep: 'sleep.csv',
  diaper: 'diapers.csv',
  growth: 'growth.csv',
  medicine: 'medicine.csv',
  temperature: 'temperature.csv',
};

const CHILD_ENTRY_COLUMNS = ['note', 'child_birth_date', 'entry_id'] as const;

/** The header row of each file. No two are equal, so a reader can tell the type from the header. */
export const CSV_COLUMNS = {
  contraction: [
    'start',
    'end',
    'duration_seconds',
    'interval_seconds',
    'note',
    'session_id',
    'entry_id',
  ],
  nursing: [
    'child',
    'start',
    'end',
    'left_seconds',
    'right_seconds',
    'first_side',
    'last_side',
    ...CHILD_ENTRY_COLUMNS,
  ],
  bottle: ['child', 'time', 'amount_ml', 'amount_oz', 'contents', ...CHILD_ENTRY_COLUMNS],
  pump: [
    'time',
    'left_ml',
    'right_ml',
    'total_ml',
    'total_oz',
    'duration_minutes',
    'note',
    'entry_id',
  ],
  sleep: ['child', 'start', 'end', 'duration_minutes', ...CHILD_ENTRY_COLUMNS],
  diaper: ['child', 'time', 'kind', 'stool_color', ...CHILD_ENTRY_COLUMNS],
  growth: ['child', 'time', 'weight_g', 'length_cm', 'head_cm', ...CHILD_ENTRY_COLUMNS],
  medicine: ['child', 'time', 'medicine', 'dose', ...CHILD_ENTRY_COLUMNS],
  temperature: ['child', 'time', 'temperature_c', 'temperature_f', ...CHILD_ENTRY_COLUMNS],
} as const satisfies Record<EntryType, readonly string[]>;

export type CsvColumn = (typeof CSV_COLUMNS)[EntryType][number];
