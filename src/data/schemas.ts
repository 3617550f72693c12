import { z } from 'zod';

import { replaceUnstorableCharacters } from '@/lib/replaceUnstorableCharacters';

export const LIMITS = {
  titleLength: 200,
  authorLength: 200,
  textLength: 20_000,
  noteLength: 5_000,
  minPage: 1,
  maxPage: 99_999,
} as const;

/** The last millisecond of the year 9999, so that every timestamp has an ISO date. */
const MAX_TIMESTAMP = 253_402_300_799_999;

/** Printable ASCII, which JavaScript and SQLite sort alike. */
const idSchema = z.string().regex(/^[ -~]{1,64}$/);
const textSchema = z.string().overwrite(replaceUnstorableCharacters).trim();
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const pageSchema = z.int().min(LIMITS.minPage).max(LIMITS.maxPage);

export const bookInputSchema = z.object({
  title: textSchema.min(1).max(LIMITS.titleLength),
  author: textSchema.max(LIMITS.authorLength),
});

export const bookSchema = z.object({
  id: idSchema,
  ...bookInputSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const highlightEditSchema = z.object({
  bookId: idSchema,
  text: textSchema.min(1).max(LIMITS.textLength),
  note: textSchema.max(LIMITS.noteLength),
  page: pageSchema.nullable(),
});

export const highlightInputSchema = highlightEditSchema.extend({
  kind: z.enum(['selection', 'page']),
  captureId: idSchema.nullable(),
});

export const highlightSchema = z.object({
  id: idSchema,
  ...highlightInputSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The text of a page field. Blank means no page, and full-width digits count as digits. */
export const pageFieldSchema = z
  .string()
  .transform((text) => text.replace(/[０-９]/g, (digit) => digit.normalize('NFKC')).trim())
  .pipe(z.string().regex(/^\d*$/))
  .transform((digits) => (digits === '' ? null : Number(digits)))
  .pipe(pageSchema.nullable());

export type BookInput = z.infer<typeof bookInputSchema>;
export type Book = z.infer<typeof bookSchema>;
export type HighlightEdit = z.infer<typeof highlightEditSchema>;
export type HighlightInput = z.infer<typeof highlightInputSchema>;
export type Highlight = z.infer<typeof highlightSchema>;
