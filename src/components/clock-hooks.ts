import { useEffect, useState } from 'react';

import { getLocalDate, type IsoDate } from '@/domain/calendar';
import { MS_PER_MINUTE } from '@/domain/duration';

import { useEnvironment } from './environment';

type Primitive = string | number | boolean | null;

/** Returns `selectValue(now)`, and re-renders on a clock tick only when that value has changed. */
export function useClockValue<Value extends Primitive>(selectValue: (now: number) => Value): Value {
  const { clock } = useEnvironment();
  const [, setChangeCount] = useState(0);
  const value = selectValue(clock.getNow());

  // useSyncExternalStore requires a snapshot that is constant between ticks, which time is not.
  useEffect(
    () =>
      clock.subscribeToTicks(() => {
        if (!Object.is(selectValue(clock.getNow()), value)) {
          setChangeCount((count) => count + 1);
        }
      }),
    [clock, selectValue, value],
  );

  return value;
}

/** Returns the time of this render, and re-renders once a minute. */
export function useNowEachMinute(): number {
  useClockValue((now) => Math.floor(now / MS_PER_MINUTE));
  return useEnvironment().clock.getNow();
}

/** Returns the local date, and re-renders at midnight. */
export function useToday(): IsoDate {
  const { timeZone } = useEnvironment().formatter;
  return useClockValue((now) => getLocalDate(now, timeZone));
}
