import { createBookNotFoundError } from '@/data/notFoundErrors';
import { TimeSlicer } from '@/lib/TimeSlicer';
import type { ExportedFile } from '@/services/Exporter';
import { writeCacheFile } from '@/services/writeCacheFile';

import { appendInChunks } from './byteChunks';
import { encodeBookMarkdown } from './encodeBookMarkdown';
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
  if (book === undefined) throw createBookNotFoundError(bookId);

  const slicer = new TimeSlicer();
  const bytes = await encodeBookMarkdown(dependencies.repository, book, options, slicer);
  const file = { name: book.fileName, mimeType: 'text/markdown' };
  return writeCacheFile(dependencies, file, (appendBytes) =>
    appendInChunks(appendBytes, bytes, slicer),
  );
}
