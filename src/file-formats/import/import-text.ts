import { MAXIMUM_ROW_COUNT, MAXIMUM_SIZE_MEGABYTES } from '../file-limits';
import type { ImportRefusal } from './import-refusal';
import type { FileQuestion, ImportSource, Measure } from './import-result';

export const IMPORT_SOURCE_LABELS: Record<ImportSource, string> = {
  huckleberry: 'Huckleberry',
  'baby-tracker': 'Baby Tracker',
  nara: 'Nara Baby',
  glow: 'Glow Baby',
  'baby-buddy': 'Baby Buddy',
  newborn: 'Newborn',
};

export const MEASURE_LABELS: Record<Measure, string> = {
  volume: 'amounts',
  weight: 'weights',
  length: 'lengths',
  headCircumference: 'head sizes',
  temperature: 'temperatures',
};

const EXPORT_AGAIN_TEXT = 'Export it again and choose the new file.';

/** Returns the user's message for `refusal`: its cause and what to do next. */
export function describeRefusal(refusal: ImportRefusal): string {
  switch (refusal.code) {
    case 'too-large':
      return `That is more than ${MAXIMUM_SIZE_MEGABYTES} MB of data, the most one import can take. Choose fewer files, or export a shorter period.`;
    case 'too-many-rows':
      return `That is more than ${MAXIMUM_ROW_COUNT.toLocaleString('en-US')} rows, the most one import can take. Choose fewer files, or export a shorter period.`;
    case 'mixed-sources':
      return `These files come from ${refusal.sources.map((source) => IMPORT_SOURCE_LABELS[source]).join(' and ')}. Import from one app at a time.`;
    case 'missing-column':
      return `“${refusal.fileName}” has no “${refusal.columnName}” column. ${EXPORT_AGAIN_TEXT}`;
    case 'unclosed-quote':
      return `“${refusal.fileName}” is cut off or damaged at row ${refusal.rowNumber}, where a quotation mark is never closed. ${EXPORT_AGAIN_TEXT}`;
    case 'unreadable-times':
      return `The dates and times in “${refusal.fileName}” can’t be read. Row ${refusal.rowNumber} has “${refusal.text}”. Use the original export, or write them like 2026-01-31 18:05.`;
    case 'mixed-date-orders':
      return `“${refusal.fileName}” has dates with the day first (${refusal.dayFirstText}) and with the month first (${refusal.monthFirstText}). Use the original export, not a copy saved by a spreadsheet.`;
    case 'empty-file':
      return `“${refusal.fileName}” is empty. ${EXPORT_AGAIN_TEXT}`;
    case 'unrecognized-file':
      return `“${refusal.fileName}” doesn’t have the column names of an export from Huckleberry, Baby Tracker, Nara Baby, Glow Baby, Baby Buddy or Newborn. Choose the CSV or zip file that the app exported.`;
    case 'not-utf-8':
      return `“${refusal.fileName}” isn’t saved as UTF-8 text. Use the original export, or save it from your spreadsheet as “CSV UTF-8”.`;
    case 'truncated-file':
      return `“${refusal.fileName}” is cut off in the middle of its last row. ${EXPORT_AGAIN_TEXT}`;
    case 'damaged-archive':
      return `“${refusal.fileName}” is cut off, damaged or protected by a password. ${EXPORT_AGAIN_TEXT}`;
    case 'workbook':
      return `“${refusal.fileName}” is a spreadsheet workbook. Save it as “CSV UTF-8” and choose that file.`;
    case 'backup-file':
      return `“${refusal.fileName}” is a Newborn backup. Open it with “Restore a backup” instead.`;
  }
}

export function describeFileQuestion(question: FileQuestion): string {
  return question.kind === 'date-order'
    ? `Does “${question.exampleText}” in “${question.fileName}” have the day or the month first?`
    : `Which unit are the ${MEASURE_LABELS[question.measure]} in “${question.fileName}” in?`;
}
