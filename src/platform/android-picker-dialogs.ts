import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

import type { DateTimePickerProps } from '@/services/date-time-picker';

type OpenDialog = (props: AndroidNativeProps) => void;
type DialogRequest = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'timeZone' | 'minimum' | 'maximum'
>;

export function convertToOptionalDate(instant: number | undefined): Date | undefined {
  return instant === undefined ? undefined : new Date(instant);
}

/**
 * Resolves to the picked instant, or to null when a dialog is cancelled. Android has no combined
 * mode, so `datetime` opens the date dialog and then the time dialog.
 */
export async function pickWithAndroidDialogs(
  openDialog: OpenDialog,
  { mode, value, timeZone, minimum, maximum }: DialogRequest,
  is24Hour: boolean,
): Promise<number | null> {
  function showDialog(dialogMode: 'date' | 'time', instant: number): Promise<number | null> {
    return new Promise((resolve, reject) =>
      openDialog({
        mode: dialogMode,
        value: new Date(instant),
        timeZoneName: timeZone,
        is24Hour,
        minimumDate: convertToOptionalDate(minimum),
        maximumDate: convertToOptionalDate(maximum),
        onValueChange: (_event, date) => resolve(date.getTime()),
        onDismiss: () => resolve(null),
        onError: reject,
      }),
    );
  }

  if (mode !== 'datetime') {
    return showDialog(mode, value);
  }
  const pickedDate = await showDialog('date', value);
  return pickedDate === null ? null : showDialog('time', pickedDate);
}
