import type { CollectionName, Database } from '@/database/database';

export interface LiveQueryObserver<Result> {
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
}

export interface LiveQuery {
  /** Repeats the read, as after a failure, and resolves when the observer has been called. */
  refresh: () => Promise<void>;
  /** Resolves when the observer has been called for every write committed so far. */
  waitUntilCurrent: () => Promise<void>;
  stop: () => void;
}

/**
 * Runs `read` now and after each write to one of `collectionNames`. Reads never overlap, so results
 * arrive in order, and all the writes that commit during a read cause one further read.
 */
export function observeQuery<Result>(
  database: Database,
  collectionNames: readonly CollectionName[],
  read: () => Promise<Result>,
  observer: LiveQueryObserver<Result>,
): LiveQuery {
  let isStopped = false;
  let isStale = false;
  let pendingRead: Promise<void> | null = null;

  async function readUntilCurrent(): Promise<void> {
    while (isStale && !isStopped) {
      isStale = false;
      const [outcome] = await Promise.allSettled([read()]);
      if (isStopped) {
        break;
      }
      if (outcome.status === 'fulfilled') {
        observer.onResult(outcome.value);
      } else {
        observer.onError(outcome.reason);
      }
    }
    pendingRead = null;
  }

  function refreshResult(): Promise<void> {
    isStale = true;
    pendingRead ??= readUntilCurrent();
    return pendingRead;
  }

  const unsubscribe = database.subscribeToChanges((collectionName) => {
    if (collectionNames.includes(collectionName)) {
      void refreshResult();
    }
  });
  void refreshResult();

  return {
    refresh: refreshResult,
    waitUntilCurrent: () => pendingRead ?? Promise.resolve(),
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
