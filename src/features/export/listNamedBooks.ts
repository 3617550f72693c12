import type { BookSummary, LibraryRepository } from '@/data/LibraryRepository';

import { buildFileNames } from './buildFileNames';

interface NamedBook extends BookSummary {
  fileName: string;
}

/** Names the whole library at once, so that a book has the same file name in every export. */
export async function listNamedBooks(repository: LibraryRepository): Promise<NamedBook[]> {
  const books = await repository.listBooks();
  const fileNames = buildFileNames(books);
  return books.map((book, index) => ({ ...book, fileName: fileNames[index] as string }));
}
