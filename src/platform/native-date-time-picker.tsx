import CommunityPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/date-time-picker';

import { convertToOptionalDate, pickWithAndroidDialogs } from './android-picker-dialogs';

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <CommunityPicker
      accessibilityLabel={props.label}
      display="spinner"
      mode={props.mode}
      value={new Date(props.value)}
      timeZoneName={props.timeZone}
      themeVariant={props.isDark ? 'dark' : 'light'}
      minimumDate={convertToOptionalDate(props.minimum)}
      maximumDate={convertToOptionalDate(props.maximum)}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
      style={{ alignSelf: 'center' }}
    />
  );
}

function AndroidPicker(props: DateTimePickerProps): null {
  const handleResult = useEffectEvent((instant: number | null) => {
    if (instant !== null) {
      props.onChange(instant);
    }
    props.onClose();
  });
  const openDialogs = useEffectEvent(() => {
    const is24Hour = getCalendars()[0].uses24hourClock ?? false;
    return pickWithAndroidDialogs(DateTimePickerAndroid.open, props, is24Hour);
  });

  useEffect(() => {
    openDialogs().then(
      (instant) => handleResult(instant),
      (error: unknown) => {
        console.warn(error);
        handleResult(null);
      },
    );
  }, []);

  return null;
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
