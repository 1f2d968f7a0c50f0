import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useClockValue } from '@/components/clock-hooks';
import type { HistoryScope } from '@/database/queries/history-page';
import type { IsoDate } from '@/domain/calendar';
import { MS_PER_MINUTE } from '@/domain/duration';
import { useRuntime, useServices } from '@/state/app-context';

import { createHistoryPager, type HistoryPager, type HistoryPagerState } from './history-pager';

/**
 * Returns a pager for the arguments of the first render. It reads only while the screen is focused,
 * so a log on another screen does no work here: on focus, after each write, and once a minute,
 * since the totals of a running timer grow.
 */
export function useHistoryPager(
  scope: HistoryScope,
  initialLastDate: IsoDate | null,
): [HistoryPagerState, HistoryPager] {
  const { database } = useRuntime();
  const { clock } = useServices();
  const [pager] = useState(() => createHistoryPager(database, clock, scope, initialLastDate));
  const isFocused = useIsFocused();
  const focusedMinute = useClockValue((now) =>
    isFocused ? Math.floor(now / MS_PER_MINUTE) : null,
  );

  useEffect(() => {
    if (focusedMinute === null) {
      return undefined;
    }
    void pager.refresh();
    return database.subscribeToChanges((collectionName) => {
      if (collectionName === 'entries') {
        void pager.refresh();
      }
    });
  }, [database, pager, focusedMinute]);

  return [useStore(pager.store), pager];
}
