import type { Book, Highlight, HighlightInput } from '@/data/schemas';

/** Makes `Date.now` return `timestamp` until `jest.restoreAllMocks`. */
export function setTime(timestamp: number): void {
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
}

export function buildBook(id: string, fields: Partial<Book> = {}): Book {
  return { id, title: `Title ${id}`, author: 'Author', createdAt: 1, updatedAt: 1, ...fields };
}

export function buildHighlightInput(fields: Partial<HighlightInput> = {}): HighlightInput {
  return {
    bookId: 'walden',
    kind: 'selection',
    text: 'Simplify, simplify.',
    note: '',
    page: null,
    captureId: null,
    ...fields,
  };
}

/** Belongs to the book `walden` unless `fields` names another. */
export function buildHighlight(id: string, fields: Partial<Highlight> = {}): Highlight {
  return { id, ...buildHighlightInput(), createdAt: 1, updatedAt: 1, ...fields };
}

export function buildHighlights(count: number, fields: Partial<Highlight> = {}): Highlight[] {
  return Array.from({ length: count }, (_, index) => buildHighlight(`bulk-${index}`, fields));
}

export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

export const WALDEN = buildBook('walden', { title: 'Walden', author: 'H. Thoreau' });
export const EMMA = buildBook('emma', { title: 'Emma', author: 'J. Austen' });
