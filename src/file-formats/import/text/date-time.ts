import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/duration';
import { getZone } from '@/domain/time-zone';

import { normalizeCharacters } from './keyword';
import { parseNumber } from './quantity';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDateTime {
  /** The date and time as written, in the epoch milliseconds that they would be in UTC. */
  wallClockMs: number;
  hasTime: boolean;
  offsetMinutes: number | null;
}

interface DateParts {
  year: number;
  month: number;
  day: number;
  timeText: string;
}

// These patterns replace luxon's format parser, which would need one attempt per spelling and row.
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})(.*)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})(?!\d)(.*)$/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(\d{1,2})[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d{2})(?!\d)(.*)$/;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z]*[. ]+(\d{1,2}),? +(\d{4})(.*)$/;
const TIME_PATTERN =
  /^[t., ]+(?:at )?(\d{1,2})[:.](\d{2})(?:[:.](\d{2})([.,]\d+)?)? *(?:([ap])\.? ?m\.?)? *(z|utc|[+-]\d{2}:?\d{2})?$/;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Spreadsheets count days from this date. The range covers the years 1982 to 2091. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_RANGE = { minimum: 30_000, maximum: 70_000 };

function createDateParts(year = '', month = '', day = '', timeText = ''): DateParts {
  return {
    year: year.length === 2 ? 2000 + Number(year) : Number(year),
    month: /^\d/.test(month) ? Number(month) : MONTH_NAMES.indexOf(month) + 1,
    day: Number(day),
    timeText,
  };
}

function splitDate(text: string, dateOrder: DateOrder): DateParts | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day, timeText] = yearFirstMatch;
    return createDateParts(year, month, day, timeText);
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, first, second, year, timeText] = yearLastMatch;
    return dateOrder === 'day-first'
      ? createDateParts(year, second, first, timeText)
      : createDateParts(year, first, second, timeText);
  }
  const dayFirstMatch = DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (dayFirstMatch) {
    const [, day, month, year, timeText] = dayFirstMatch;
    return createDateParts(year, month, day, timeText);
  }
  const monthFirstMatch = MONTH_NAME_AND_DAY_PATTERN.exec(text);
  if (monthFirstMatch) {
    const [, month, day, year, timeText] = monthFirstMatch;
    return createDateParts(year, month, day, timeText);
  }
  return null;
}

function parseOffsetMinutes(text: string): number {
  if (text === 'z' || text === 'utc') {
    return 0;
  }
  const minutes = Number(text.slice(1, 3)) * MINUTES_PER_HOUR + Number(text.slice(-2));
  return text.startsWith('-') ? -minutes : minutes;
}

function addTime(midnightMs: number, timeText: string): ParsedDateTime | null {
  const match = TIME_PATTERN.exec(timeText);
  if (!match) {
    return null;
  }
  const [, hourText, minuteText, secondText = '0', fractionText = '0', meridiem, offsetText] =
    match;
  const [writtenHour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText)];
  if (writtenHour > (meridiem ? 12 : 23) || minute > 59 || second > 59) {
    return null;
  }
  const meridiemHours = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (writtenHour % 12) + meridiemHours : writtenHour;
  const secondsMs = Math.round((second + parseNumber(fractionText)) * MS_PER_SECOND);
  return {
    wallClockMs: midnightMs + (hour * MINUTES_PER_HOUR + minute) * MS_PER_MINUTE + secondsMs,
    hasTime: true,
    offsetMinutes: offsetText ? parseOffsetMinutes(offsetText) : null,
  };
}

function parseSerialNumber(text: string): ParsedDateTime | null {
  const dayCount = parseNumber(text);
  if (!(dayCount >= SERIAL_RANGE.minimum && dayCount <= SERIAL_RANGE.maximum)) {
    return null;
  }
  const elapsedMs = Math.round((dayCount * MS_PER_DAY) / MS_PER_SECOND) * MS_PER_SECOND;
  return { wallClockMs: SERIAL_EPOCH_MS + elapsedMs, hasTime: true, offsetMinutes: null };
}

/** Returns null unless `text` is an existing date, with or without a time. */
export function parseDateTime(text: string, dateOrder: DateOrder): ParsedDateTime | null {
  const parts = splitDate(normalizeCharacters(text).toLowerCase(), dateOrder);
  if (!parts) {
    return parseSerialNumber(text);
  }
  const midnightMs = Date.UTC(parts.year, parts.month - 1, parts.day);
  // Date.UTC rolls a nonexistent date, such as February 30, over into another month.
  if (new Date(midnightMs).getUTCMonth() !== parts.month - 1) {
    return null;
  }
  return parts.timeText === ''
    ? { wallClockMs: midnightMs, hasTime: false, offsetMinutes: null }
    : addTime(midnightMs, parts.timeText);
}

/**
 * Returns the only order in which the date in `text` can exist, `ambiguous` when the two orders
 * give different dates, or null when the order makes no difference.
 */
export function inferDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_PATTERN.exec(normalizeCharacters(text));
  const [first, second] = [Number(match?.[1]), Number(match?.[2])];
  if (!match || first === second || Math.min(first, second) > 12) {
    return null;
  }
  if (first > 12) {
    return 'day-first';
  }
  return second > 12 ? 'month-first' : 'ambiguous';
}

/** Returns `text` without its values: "3/9/23 6:03 pm" and "14/11/23 12:15 am" give one result. */
export function getDateSpelling(text: string): string {
  return normalizeCharacters(text)
    .replace(/\d{1,2}/g, '0')
    .replace(/[ap]/i, 'a');
}

/**
 * Converts `dateTime` to an instant. A time that occurs twice when clocks go back is its first
 * occurrence, unless that is before `earliestAt`; a time that clocks skip is moved forward. luxon
 * is not used because it resolves a repeated time by the offset in force on the day of the call.
 */
export function resolveInstant(
  { wallClockMs, offsetMinutes }: ParsedDateTime,
  timeZone: string,
  earliestAt = -Infinity,
): number {
  if (offsetMinutes !== null) {
    return wallClockMs - offsetMinutes * MS_PER_MINUTE;
  }
  const zone = getZone(timeZone);
  const previousOffset = zone.offset(wallClockMs - MS_PER_DAY);
  const nextOffset = zone.offset(wallClockMs + MS_PER_DAY);
  const firstInstant = wallClockMs - previousOffset * MS_PER_MINUTE;
  const secondInstant = wallClockMs - nextOffset * MS_PER_MINUTE;
  if (previousOffset === nextOffset) {
    return firstInstant;
  }
  const isFirstValid = zone.offset(firstInstant) === previousOffset && firstInstant >= earliestAt;
  return !isFirstValid && zone.offset(secondInstant) === nextOffset ? secondInstant : firstInstant;
}
