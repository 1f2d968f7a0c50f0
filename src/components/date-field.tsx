import type { ReactElement } from 'react';

import { getDay, getLocalDate, getStartOfDay, type IsoDate } from '@/domain/calendar';
import { MS_PER_HOUR } from '@/domain/duration';

import { useToday } from './clock-hooks';
import { useFormatter } from './environment';
import { PickerField } from './picker-field';

interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** The date that opening the picker selects while `value` is null. Defaults to today. */
  initialDate?: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  error?: string | null;
}

export function DateField({
  value,
  onChange,
  initialDate,
  minimumDate,
  maximumDate,
  ...props
}: DateFieldProps): ReactElement {
  const { timeZone, formatDate } = useFormatter();
  const today = useToday();
  const pickerDate = value ?? initialDate ?? today;
  return (
    <PickerField
      {...props}
      mode="date"
      // Noon exists on every date, whereas a daylight saving transition can skip midnight.
      value={getStartOfDay(pickerDate, timeZone) + 12 * MS_PER_HOUR}
      valueText={value === null ? 'Choose a date' : formatDate(value, 'longWithYear')}
      minimum={minimumDate === undefined ? undefined : getStartOfDay(minimumDate, timeZone)}
      maximum={maximumDate === undefined ? undefined : getDay(maximumDate, timeZone).endAt - 1}
      onOpen={() => value === null && onChange(pickerDate)}
      onChange={(instant) => onChange(getLocalDate(instant, timeZone))}
    />
  );
}
