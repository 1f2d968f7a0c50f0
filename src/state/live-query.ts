import type { CollectionName, Database } from '@/database/database';

export interface LiveQueryObserver<Result> {
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
}

/**
 * Runs `read` now and after each write to one of `collectionNames`, and returns the function that
 * stops it. Reads never overlap, so results arrive in order, and the writes that commit during a
 * read cause one further read. A failed read is repeated at the next write.
 */
export function observeQuery<Result>(
  database: Database,
  collectionNames: readonly CollectionName[],
  read: () => Promise<Result>,
  observer: LiveQueryObserver<Result>,
): () => void {
  let isStopped = false;
  let isReading = false;
  let isStale = false;

  async function refreshResult(): Promise<void> {
    isStale = true;
    if (isReading) {
      return;
    }
    isReading = true;
    while (isStale && !isStopped) {
      isStale = false;
      const [outcome] = await Promise.allSettled([read()]);
      if (isStopped) {
        return;
      }
      if (outcome.status === 'fulfilled') {
        observer.onResult(outcome.value);
      } else {
        observer.onError(outcome.reason);
      }
    }
    isReading = false;
  }

  const unsubscribe = database.subscribeToChanges((collectionName) => {
    if (collectionNames.includes(collectionName)) {
      void refreshResult();
    }
  });
  void refreshResult();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
