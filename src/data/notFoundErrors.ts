import { AppError } from '@/lib/errors';

export function createBookNotFoundError(bookId: string): AppError {
  return new AppError('bookNotFound', `No book has the id ${bookId}.`);
}

export function createHighlightNotFoundError(highlightId: string): AppError {
  return new AppError('highlightNotFound', `No highlight has the id ${highlightId}.`);
}
