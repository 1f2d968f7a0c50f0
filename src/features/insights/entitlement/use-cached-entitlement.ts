import { useEffect, useState } from 'react';

import { type Entitlement, ENTITLEMENT_ID } from '@/domain/entitlement';
import { useRuntime } from '@/state/app-context';
import { observeQuery } from '@/state/live-query';
import type { LiveQueryState } from '@/state/use-live-query';

/** Returns the stored entitlement, which is null for a user who has never subscribed. */
export function useCachedEntitlement(): LiveQueryState<Entitlement | null> {
  const { database } = useRuntime();
  const [state, setState] = useState<LiveQueryState<Entitlement | null>>({ status: 'loading' });

  useEffect(() => {
    const read = () => database.entitlement.findById(ENTITLEMENT_ID);
    const query = observeQuery(database, ['entitlement'], read, {
      onResult: (data) => setState({ status: 'ready', data }),
      onError: (error) => setState({ status: 'error', error, retry: query.refresh }),
    });
    return query.stop;
  }, [database]);

  return state;
}
