import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useClockValue } from '@/components/clock-hooks';
import { useEnvironment } from '@/components/environment';
import type { Database } from '@/database/database';
import { readInsights } from '@/database/queries/insights';
import type { Child } from '@/domain/child';
import { MS_PER_MINUTE } from '@/domain/duration';
import type { Insights, PeriodDayCount } from '@/domain/insights/insights';
import { type LiveQueryState, useLiveQuery } from '@/state/use-live-query';

/**
 * Returns live Insights. The previous result stays until the next one is ready, and nothing is
 * read while another screen is in front, so that logging there never waits for the charts.
 */
export function useInsights(child: Child, dayCount: PeriodDayCount): LiveQueryState<Insights> {
  const { clock, formatter } = useEnvironment();
  const { timeZone } = formatter;
  const { id, birthDate } = child;
  const isFocused = useIsFocused();
  // A new minute repeats the read, which extends an open sleep and starts a new day at midnight.
  const visibleMinute = useClockValue((now) =>
    isFocused ? Math.floor(now / MS_PER_MINUTE) : null,
  );
  const read = useCallback(
    async (database: Database) => {
      if (visibleMinute === null) {
        return null;
      }
      const now = clock.getNow();
      return readInsights(database, { child: { id, birthDate }, dayCount, now, timeZone });
    },
    [birthDate, clock, dayCount, id, timeZone, visibleMinute],
  );
  const query = useLiveQuery(read);
  const [latestInsights, setLatestInsights] = useState<Insights | null>(null);

  if (query.status === 'ready' && query.data && query.data !== latestInsights) {
    setLatestInsights(query.data);
  }
  if (query.status === 'error') {
    return query;
  }
  return latestInsights ? { status: 'ready', data: latestInsights } : { status: 'loading' };
}
