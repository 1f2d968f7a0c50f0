import type { ReactElement } from 'react';

import { useClockValue } from './clock-hooks';
import { Text, type TextProps } from './text';

interface LiveTextProps extends Omit<TextProps, 'children'> {
  getText: (now: number) => string;
}

/** Text that depends on the current time. A tick re-renders only this component. */
export function LiveText({ getText, ...props }: LiveTextProps): ReactElement {
  return <Text {...props}>{useClockValue(getText)}</Text>;
}
