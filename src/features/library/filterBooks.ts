import type { BookSummary } from '@/data/LibraryRepository';
import { matchesSearchTerms } from '@/lib/searchTerms';

export function filterBooks(books: BookSummary[], terms: string[]): BookSummary[] {
  if (terms.length === 0) return books;
  return books.filter((book) => matchesSearchTerms(`${book.title} ${book.author}`, terms));
}
