import { z } from 'zod';

import { bookSchema, highlightSchema } from '@/data/schemas';

export const BACKUP_FORMAT = 'quoterom-backup';
export const BACKUP_VERSION = 1;

/** Restore holds the whole file in memory. A megabyte is 1,000,000 bytes, as phones count it. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The header comes first in the pipe, so the records of an unknown format are never examined. */
export const backupSchema = z
  .looseObject({
    format: z.literal(BACKUP_FORMAT),
    version: z.int().min(1).max(BACKUP_VERSION),
  })
  // Only widens the type: `pipe` would demand that the header already declares the records.
  .transform((backup): unknown => backup)
  .pipe(z.object({ books: z.array(bookSchema), highlights: z.array(highlightSchema) }));
