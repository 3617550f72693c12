import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LibraryRepository, LibrarySnapshot } from '@/data/LibraryRepository';
import { bookSchema } from '@/data/schemas';
import { readBackupFile } from '@/features/backup/readBackupFile';

import { FakeFileService } from '../../fakes/FakeFileService';

export const VERSION_1_TEXT = readFileSync(
  join(__dirname, '../../fixtures/backup-version-1.json'),
  'utf8',
);

/** A string is stored as UTF-8. */
export function readBackupContent(content: string | Uint8Array, onProgress = () => {}) {
  const bytes = new Uint8Array(Buffer.from(content));
  const files = new FakeFileService();
  const uri = 'file:///cache/picked.json';
  files.contents.set(uri, bytes);
  return readBackupFile(files, { uri, byteCount: bytes.length }, onProgress);
}

export function sortSnapshot({ books, highlights }: LibrarySnapshot): LibrarySnapshot {
  const compareIds = (first, second) => first.id.localeCompare(second.id);
  return { books: books.toSorted(compareIds), highlights: highlights.toSorted(compareIds) };
}

export async function readSortedSnapshot(repository: LibraryRepository) {
  const books = (await repository.listBooks()).map((book) => bookSchema.parse(book));
  const highlights = await Promise.all(books.map(({ id }) => repository.listHighlights(id)));
  return sortSnapshot({ books, highlights: highlights.flat() });
}
