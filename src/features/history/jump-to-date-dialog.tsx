import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { useToday } from '@/components/clock-hooks';
import { Dialog } from '@/components/dialog';
import { useEnvironment } from '@/components/environment';
import { getDay, getLocalDate, getStartOfDay, type IsoDate } from '@/domain/calendar';
import { useTheme } from '@/theme/theme';

interface JumpToDateDialogProps {
  /** Null starts from today. */
  initialDate: IsoDate | null;
  onJump: (date: IsoDate) => void;
  onClose: () => void;
}

export function JumpToDateDialog({
  initialDate,
  onJump,
  onClose,
}: JumpToDateDialogProps): ReactElement {
  const { DateTimePicker, formatter } = useEnvironment();
  const { timeZone } = formatter;
  const { isDark } = useTheme();
  const today = useToday();
  const [date, setDate] = useState(initialDate ?? today);

  const pickerProps = {
    label: 'Date',
    mode: 'date',
    value: getStartOfDay(date, timeZone),
    maximum: getDay(today, timeZone).endAt - 1,
    timeZone,
    isDark,
  } as const;

  // Android's picker is already a dialog with its own buttons.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onChange={(instant) => onJump(getLocalDate(instant, timeZone))}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title="Jump to a date" onDismiss={onClose}>
      <DateTimePicker
        {...pickerProps}
        onChange={(instant) => setDate(getLocalDate(instant, timeZone))}
        onClose={() => undefined}
      />
      <Button label="Show this day" onPress={() => onJump(date)} />
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}
