import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  value: number;
  timeZone: string;
  isDark: boolean;
  /** Hints only: Android has no limits in time mode, so callers must validate the result. */
  minimum?: number;
  maximum?: number;
  onChange: (instant: number) => void;
  /** Called when a picker that is a dialog has closed. An inline picker never calls it. */
  onClose: () => void;
}

/** The native picker: inline on iOS, and on Android a dialog that opens when it mounts. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
