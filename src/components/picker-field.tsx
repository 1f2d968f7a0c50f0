import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useTheme } from '@/theme/theme';

import { useEnvironment } from './environment';
import { ErrorText } from './error-text';
import { PressableRow } from './row';

interface PickerFieldProps extends Omit<DateTimePickerProps, 'timeZone' | 'isDark' | 'onClose'> {
  valueText: string;
  error?: string | null;
  onOpen?: () => void;
}

/** A row that opens the native picker. Forms use `DateField` or `DateTimeField`. */
export function PickerField({
  valueText,
  error,
  onOpen,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { DateTimePicker, formatter } = useEnvironment();
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    if (!isOpen) {
      Keyboard.dismiss();
      onOpen?.();
    }
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <PressableRow
        label={pickerProps.label}
        value={valueText}
        valueColor={isOpen ? 'accent' : 'text'}
        hasChevron={false}
        onPress={togglePicker}
      />
      <ErrorText message={error} />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          timeZone={formatter.timeZone}
          isDark={isDark}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
