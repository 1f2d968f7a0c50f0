import { MS_PER_MINUTE } from '@/domain/duration';
import { getZone } from '@/domain/time-zone';

/**
 * Matches text that a spreadsheet would evaluate as a formula or convert to a number or date, and
 * text that starts with the escape character itself, so that escaping can be reversed.
 */
const AMBIGUOUS_TEXT_PATTERN = /^\s*[=+\-@']|^[\t\r]|^[\d\s.,/:%-]+$/;

/** Prefixes `text` with an apostrophe when a spreadsheet would not keep it as text. */
export function escapeCellText(text: string): string {
  return AMBIGUOUS_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeCellText`. */
export function unescapeCellText(cell: string): string {
  const text = cell.slice(1);
  return cell.startsWith("'") && AMBIGUOUS_TEXT_PATTERN.test(text) ? text : cell;
}

/**
 * Returns ISO 8601 local time with its offset, and with milliseconds unless they are 0. Creating a
 * luxon `DateTime` for each cell would take a third of an export's time.
 */
export function formatCellInstant(instant: number, timeZone: string): string {
  const zone = getZone(timeZone);
  const wallClockText = new Date(instant + zone.offset(instant) * MS_PER_MINUTE).toISOString();
  return wallClockText.replace(/(\.000)?Z$/, zone.formatOffset(instant, 'short'));
}
