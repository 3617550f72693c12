import type { BookSummary } from './LibraryRepository';

export function countHighlights(books: BookSummary[]): number {
  return books.reduce((total, book) => total + book.highlightCount, 0);
}
