import { openLibrary } from '@/data/openLibrary';
import type { Book, Highlight } from '@/data/schemas';

import { createWasmConnection } from '../../../dev/services/createWasmConnection';
import { buildHighlight, EMMA, WALDEN } from '../../support/records';
import { restoreSilently } from '../../unit/data/support/repositories';
import { device } from './device';

/** The local time at which every test starts. */
export const NOW = new Date(2027, 0, 10, 12).getTime();

export const SIMPLIFY = buildHighlight('simplify', { text: 'Simplify, simplify.' });
export const BADLY_DONE = buildHighlight('badly-done', { bookId: EMMA.id, text: 'Badly done.' });

/** Takes effect at the next launch. */
export async function seedLibrary(highlights: Highlight[] = [], books: Book[] = [WALDEN, EMMA]) {
  const repository = await openLibrary(createWasmConnection(device.database));
  await restoreSilently(repository, { books, highlights });
}

function selectRecords<Row>(sql: string): Row[] {
  return device.database.selectObjects(sql);
}

/** The stored books, by title. */
export function readBooks(): Book[] {
  return selectRecords('SELECT id, title, author, createdAt, updatedAt FROM books ORDER BY title');
}

/** The stored highlights, oldest first. */
export function readHighlights(): Highlight[] {
  return selectRecords('SELECT * FROM highlights ORDER BY createdAt, id');
}

/** The page of each stored highlight, oldest first. */
export function readPages() {
  return readHighlights().map(({ page }) => page);
}
