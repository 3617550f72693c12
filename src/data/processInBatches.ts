import { TimeSlicer } from '@/lib/TimeSlicer';

import type { ProgressListener } from './LibraryRepository';

/** Also keeps a multi-row INSERT far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 250;

/** Yields between batches, so that the interface can render the reported progress. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
  onProgress?: ProgressListener,
): Promise<void> {
  const timeSlicer = new TimeSlicer();
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    onProgress?.(start / items.length);
    await timeSlicer.yieldIfDue();
    await processBatch(items.slice(start, start + BATCH_SIZE));
  }
}
