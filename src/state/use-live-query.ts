import { useEffect, useState } from 'react';

import type { Database } from '@/database/database';

import { useRuntime } from './app-context';
import { observeQuery } from './live-query';

export type LiveQueryState<Result> =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'ready'; data: Result };

type DatabaseRead<Result> = (database: Database) => Promise<Result>;

/**
 * Returns the result of `read`, and reads again after each write to entries or sessions. `read`
 * must be memoized with `useCallback`; when it changes, the status returns to `loading`.
 */
export function useLiveQuery<Result>(read: DatabaseRead<Result>): LiveQueryState<Result> {
  const { database } = useRuntime();
  const [latest, setLatest] = useState<{
    read: DatabaseRead<Result>;
    state: LiveQueryState<Result>;
  } | null>(null);

  useEffect(() => {
    const query = observeQuery(database, ['entries', 'sessions'], () => read(database), {
      onResult: (data) => setLatest({ read, state: { status: 'ready', data } }),
      onError: (error) =>
        setLatest({ read, state: { status: 'error', error, retry: query.refresh } }),
    });
    return query.stop;
  }, [database, read]);

  return latest?.read === read ? latest.state : { status: 'loading' };
}
