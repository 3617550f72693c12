import type { LibraryRepository, LibrarySnapshot } from '@/data/LibraryRepository';
import { openLibrary } from '@/data/openLibrary';
import type { Highlight } from '@/data/schemas';

import { createWasmConnection } from '../../../../dev/services/createWasmConnection';
import { InMemoryLibraryRepository } from '../../../fakes/InMemoryLibraryRepository';
import { openDatabase } from '../../../support/openDatabase';
import { EMMA, WALDEN } from '../../../support/records';

export async function openSqlRepository(): Promise<LibraryRepository> {
  return openLibrary(createWasmConnection(await openDatabase()));
}

/** The arguments of `describe.each` for the contract that both repositories meet. */
export const REPOSITORY_FACTORIES: [string, () => Promise<LibraryRepository>][] = [
  ['SqlLibraryRepository', openSqlRepository],
  ['InMemoryLibraryRepository', async () => new InMemoryLibraryRepository()],
];

export function restoreSilently(repository: LibraryRepository, snapshot: LibrarySnapshot) {
  return repository.restoreSnapshot(snapshot, () => undefined);
}

/** Adds the books `walden` and `emma`, and `highlights`, with their ids and timestamps. */
export async function seedLibrary(repository: LibraryRepository, highlights: Highlight[] = []) {
  await restoreSilently(repository, { books: [WALDEN, EMMA], highlights });
}

export async function readSnapshot(repository: LibraryRepository): Promise<LibrarySnapshot> {
  const books = (await repository.listBooks()).map(
    ({ id, title, author, createdAt, updatedAt }) => ({ id, title, author, createdAt, updatedAt }),
  );
  const highlights = await Promise.all(books.map(({ id }) => repository.listHighlights(id)));
  return { books, highlights: highlights.flat() };
}
