import type { Book, Highlight } from './schemas';

type DatedRecord = Pick<Book | Highlight, 'id' | 'createdAt'>;

/** The id breaks ties, because it is the same after an undo or a restore, unlike a row's position. */
export function compareOldestFirst(left: DatedRecord, right: DatedRecord): number {
  return (
    left.createdAt - right.createdAt || Number(left.id > right.id) - Number(left.id < right.id)
  );
}

export function compareNewestFirst(left: DatedRecord, right: DatedRecord): number {
  return compareOldestFirst(right, left);
}

/** Most recent activity first. */
export function compareBooks(left: Book, right: Book): number {
  return right.updatedAt - left.updatedAt || compareNewestFirst(left, right);
}

/** Numbered highlights by page and then oldest first, followed by the others, newest first. */
export function compareHighlights(left: Highlight, right: Highlight): number {
  if (left.page === null && right.page === null) return compareNewestFirst(left, right);
  return (left.page ?? Infinity) - (right.page ?? Infinity) || compareOldestFirst(left, right);
}
