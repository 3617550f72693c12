import { createBookKey } from './createBookKey';
import type { LibrarySnapshot, RestoreSummary } from './LibraryRepository';
import { createBookNotFoundError } from './notFoundErrors';
import { processInBatches } from './processInBatches';
import type { Book, Highlight } from './schemas';

/** The records to insert. Each highlight already has the id of its book in this library. */
export interface RestorePlan extends LibrarySnapshot {
  summary: RestoreSummary;
}

/** Returns the existing highlights among `highlightIds`. */
type HighlightFinder = (highlightIds: string[]) => Promise<Highlight[]> | Highlight[];

const CONTENT_FIELDS = ['bookId', 'kind', 'text', 'note', 'page'] as const;

/** Compares `snapshot` with the library. Of records that repeat an id, the first one counts. */
export async function planRestore(
  snapshot: LibrarySnapshot,
  existingBooks: Book[],
  findHighlights: HighlightFinder,
): Promise<RestorePlan> {
  const { books, targetBookIds, differingBookCount } = matchBooks(snapshot.books, existingBooks);
  const highlights: Highlight[] = [];
  const visitedIds = new Set<string>();
  let differingHighlightCount = 0;

  await processInBatches(snapshot.highlights, async (batch) => {
    const existingHighlights = indexById(await findHighlights(batch.map(({ id }) => id)));
    for (const source of batch) {
      if (visitedIds.has(source.id)) continue;
      visitedIds.add(source.id);

      const bookId = targetBookIds.get(source.bookId);
      if (bookId === undefined) throw createBookNotFoundError(source.bookId);
      const highlight = { ...source, bookId };
      const existing = existingHighlights.get(highlight.id);
      if (!existing) {
        highlights.push(highlight);
      } else if (CONTENT_FIELDS.some((field) => existing[field] !== highlight[field])) {
        differingHighlightCount += 1;
      }
    }
  });

  return {
    books,
    highlights,
    summary: {
      addedBookCount: books.length,
      addedHighlightCount: highlights.length,
      differingBookCount,
      differingHighlightCount,
    },
  };
}

/** Matches by id, then by title and author. New books with equal keys merge into the first. */
function matchBooks(snapshotBooks: Book[], existingBooks: Book[]) {
  const existingById = indexById(existingBooks);
  const existingByKey = new Map(existingBooks.map((book) => [createBookKey(book), book]));
  const addedByKey = new Map<string, Book>();
  const targetBookIds = new Map<string, string>();
  let differingBookCount = 0;

  for (const book of snapshotBooks) {
    if (targetBookIds.has(book.id)) continue;
    const key = createBookKey(book);
    const existing = existingById.get(book.id) ?? existingByKey.get(key);
    const target = existing ?? addedByKey.get(key) ?? book;
    targetBookIds.set(book.id, target.id);
    if (!existing) {
      addedByKey.set(key, target);
    } else if (existing.title !== book.title || existing.author !== book.author) {
      differingBookCount += 1;
    }
  }

  return { books: Array.from(addedByKey.values()), targetBookIds, differingBookCount };
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
