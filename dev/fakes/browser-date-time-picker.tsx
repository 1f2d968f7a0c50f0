import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/date-time-picker';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/spacing';
import { useTheme } from '@/theme/theme';
import { FONT_FAMILIES } from '@/theme/typography';

import { formatPickerText, parsePickerText } from './picker-text';

const INPUT_TYPES = { date: 'date', time: 'time', datetime: 'datetime-local' };

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      aria-label={`${props.label} picker`}
      type={INPUT_TYPES[props.mode]}
      defaultValue={formatPickerText(props)}
      onChange={({ target }) =>
        target.value && props.onChange(parsePickerText(target.value, props))
      }
      style={{
        height: TOUCH_TARGET_SIZE,
        marginBottom: SPACING.lg,
        padding: `0 ${SPACING.md}px`,
        border: 'none',
        borderRadius: RADIUS.small,
        font: `16px ${FONT_FAMILIES.sans}`,
        color: colors.text,
        background: colors.surfaceMuted,
        colorScheme: props.isDark ? 'dark' : 'light',
      }}
    />
  );
}
