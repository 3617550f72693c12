import { z } from 'zod';

import { bookSchema, highlightSchema } from '@/data/schemas';

export const BACKUP_FORMAT = 'quoterom-backup';
export const BACKUP_VERSION = 1;

/** Restore holds the whole file in memory. A megabyte is 1,000,000 bytes, as phones count it. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1).max(BACKUP_VERSION),
  books: z.array(bookSchema),
  highlights: z.array(highlightSchema),
});
