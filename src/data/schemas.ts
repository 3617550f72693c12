import { z } from 'zod';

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

const idSchema = z.string().min(1).max(64);
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const pageSchema = z.int().min(LIMITS.minPage).max(LIMITS.maxPage).nullable();

export const bookInputSchema = z.object({
  title: z.string().trim().min(1).max(LIMITS.titleLength),
  author: z.string().trim().max(LIMITS.authorLength),
});

export const bookSchema = z.object({
  id: idSchema,
  ...bookInputSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const highlightEditSchema = z.object({
  bookId: idSchema,
  text: z.string().trim().min(1).max(LIMITS.textLength),
  note: z.string().trim().max(LIMITS.noteLength),
  page: pageSchema,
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
  .pipe(pageSchema);

export type BookInput = z.infer<typeof bookInputSchema>;
export type Book = z.infer<typeof bookSchema>;
export type HighlightEdit = z.infer<typeof highlightEditSchema>;
export type HighlightInput = z.infer<typeof highlightInputSchema>;
export type Highlight = z.infer<typeof highlightSchema>;
