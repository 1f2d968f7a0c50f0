import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/date-time-picker';
import { formatPickerText, parsePickerText } from '@dev/fakes/picker-text';

/** Ignores `minimum` and `maximum` and closes after one choice, as Android's time dialog does. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={`${props.label} picker`}
      value={formatPickerText(props)}
      onChangeText={(text) => {
        props.onChange(parsePickerText(text, props));
        props.onClose();
      }}
    />
  );
}
