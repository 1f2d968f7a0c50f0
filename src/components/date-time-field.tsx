import type { ReactElement } from 'react';

import { MS_PER_MINUTE } from '@/domain/duration';

import { useNowEachMinute } from './clock-hooks';
import { useFormatter } from './environment';
import { PickerField } from './picker-field';

interface DateTimeFieldProps {
  label: string;
  value: number;
  onChange: (instant: number) => void;
  error?: string | null;
}

function truncateToMinute(instant: number): number {
  return Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** A past instant. Picking the minute that `value` already has keeps its seconds. */
export function DateTimeField({ onChange, ...props }: DateTimeFieldProps): ReactElement {
  const formatter = useFormatter();
  const now = useNowEachMinute();

  function handleChange(instant: number): void {
    if (truncateToMinute(instant) !== truncateToMinute(props.value)) {
      onChange(truncateToMinute(instant));
    }
  }

  return (
    <PickerField
      {...props}
      mode="datetime"
      valueText={formatter.formatDateTime(props.value, now)}
      maximum={Math.max(now, props.value)}
      onChange={handleChange}
    />
  );
}
