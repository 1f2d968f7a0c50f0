import { createContext, use } from 'react';

import type { Formatter } from '@/domain/format/formatter';
import type { Clock } from '@/services/clock';
import type { DateTimePicker } from '@/services/date-time-picker';

/** What the design system needs from the phone. */
export interface Environment {
  clock: Clock;
  formatter: Formatter;
  DateTimePicker: DateTimePicker;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) {
    throw new Error('EnvironmentContext has no provider above this component');
  }
  return environment;
}

export function useFormatter(): Formatter {
  return useEnvironment().formatter;
}
