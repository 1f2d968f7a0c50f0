import { DateTime } from 'luxon';

import type { DateTimePickerProps } from '@/services/date-time-picker';

const TEXT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: "yyyy-MM-dd'T'HH:mm" };

export function formatPickerText({ mode, value, timeZone }: DateTimePickerProps): string {
  return DateTime.fromMillis(value, { zone: timeZone }).toFormat(TEXT_FORMATS[mode]);
}

/** Parses `2027-01-11`, `14:05` or `2027-01-11T14:05`. A time alone keeps the date of `value`. */
export function parsePickerText(text: string, { value, timeZone }: DateTimePickerProps): number {
  const date = DateTime.fromMillis(value, { zone: timeZone }).toISODate();
  const isoText = text.includes('-') ? text : `${date}T${text}`;
  return DateTime.fromISO(isoText, { zone: timeZone }).toMillis();
}
