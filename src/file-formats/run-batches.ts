import { yieldToEventLoop } from './yield-to-event-loop';

export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 500;

/** Calls `runBatch` for consecutive slices of `items`, and yields to the event loop after each. */
export async function runBatches<Item>(
  items: readonly Item[],
  runBatch: (batch: Item[]) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await runBatch(batch);
    onProgress?.((startIndex + batch.length) / items.length);
    await yieldToEventLoop();
  }
}
