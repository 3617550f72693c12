import type { ProgressListener } from './LibraryRepository';

const BATCH_SIZE = 500;

/** Waits for a timer between batches, so that the interface can render the reported progress. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    await processBatch(items.slice(start, start + BATCH_SIZE));
  }
}
