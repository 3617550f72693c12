import { openLibrary } from '@/data/openLibrary';
import type { Book, Highlight } from '@/data/schemas';

import { createWasmConnection } from '../../../dev/services/createWasmConnection';
import { EMMA, WALDEN } from '../../unit/data/support/records';
import { restoreSilently } from '../../unit/data/support/repositories';
import { device } from './device';

export { buildBook, buildHighlight, buildHighlights } from '../../unit/data/support/records';
export { EMMA, WALDEN };

/** The local time at which every test starts. */
export const NOW = new Date(2027, 0, 10, 12).getTime();

/** Takes effect at the next launch. */
export async function seedLibrary(highlights: Highlight[] = [], books: Book[] = [WALDEN, EMMA]) {
  const repository = await openLibrary(createWasmConnection(device.database));
  await restoreSilently(repository, { books, highlights });
}

function selectRecords<Row>(sql: string): Row[] {
  // The rows come from outside Jest's realm, so they are copied for `toEqual`.
  return Array.from(device.database.selectObjects(sql), (row) => ({ ...row }) as Row);
}

/** The stored books, by title. */
export function readBooks(): Book[] {
  return selectRecords('SELECT id, title, author, createdAt, updatedAt FROM books ORDER BY title');
}

/** The stored highlights, oldest first. */
export function readHighlights(): Highlight[] {
  return selectRecords('SELECT * FROM highlights ORDER BY createdAt, id');
}
