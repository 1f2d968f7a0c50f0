import { yieldToEventLoop } from './yield-to-event-loop';

/** Receives the completed fraction of a job, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const DEFAULT_BATCH_SIZE = 500;
/** Ids are random, so a commit of any size rewrites much of their index. Fewer commits write less. */
export const WRITE_BATCH_SIZE = 2000;

/** Calls `runBatch` for consecutive slices of `items`, and yields to the event loop after each. */
export async function runBatches<Item>(
  items: readonly Item[],
  runBatch: (batch: Item[]) => Promise<void> | void,
  onProgress?: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    const batch = items.slice(startIndex, startIndex + batchSize);
    await runBatch(batch);
    onProgress?.((startIndex + batch.length) / items.length);
    await yieldToEventLoop();
  }
}
