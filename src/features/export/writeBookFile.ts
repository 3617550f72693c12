import { AppError } from '@/lib/errors';
import type { ExportedFile } from '@/services/Exporter';
import { writeCacheFile } from '@/services/writeCacheFile';

import { buildBookMarkdown } from './buildBookMarkdown';
import { listNamedBooks } from './listNamedBooks';
import type { ExportDependencies, ExportOptions } from './types';

/** Writes one book to the cache as Markdown. */
export async function writeBookFile(
  dependencies: ExportDependencies,
  bookId: string,
  options: ExportOptions,
): Promise<ExportedFile> {
  const books = await listNamedBooks(dependencies.repository);
  const book = books.find(({ id }) => id === bookId);
  if (book === undefined) throw new AppError('bookNotFound', `No book has the id ${bookId}.`);

  const highlights = await dependencies.repository.listHighlights(bookId);
  const bytes = new TextEncoder().encode(buildBookMarkdown(book, highlights, options));
  const file = { name: book.fileName, mimeType: 'text/markdown' };
  return writeCacheFile(dependencies, file, (appendBytes) => appendBytes(bytes));
}
