import type { Book, BookInput, Highlight, HighlightEdit, HighlightInput } from './schemas';

export interface BookSummary extends Book {
  highlightCount: number;
}

export interface SaveResult {
  highlight: Highlight;
  /** The book already held a highlight with exactly this text. */
  isDuplicate: boolean;
}

/** Counting every match of a frequent word would take a scan of the whole library. */
export const MAX_COUNTED_MATCHES = 1_000;

export interface SearchPage {
  /** Newest first. */
  highlights: Highlight[];
  /** The number of matches on all pages, but at most `offset + MAX_COUNTED_MATCHES + 1`. */
  totalCount: number;
}

/** Validated records in which every highlight's book is present. */
export interface LibrarySnapshot {
  books: Book[];
  highlights: Highlight[];
}

export interface RestoreSummary {
  addedBookCount: number;
  addedHighlightCount: number;
  /** Records that exist on both sides with different content, and stay as they are. */
  differingBookCount: number;
  differingHighlightCount: number;
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * Every write validates its input, is one transaction, and rejects with `DiskFullError` when
 * storage is full. A write to a highlight also sets its book's `updatedAt`, except in a restore.
 * Records with equal timestamps are ordered by id.
 */
export interface LibraryRepository {
  /** Most recent activity first. */
  listBooks(): Promise<BookSummary[]>;
  /** Rejects with `DuplicateBookError` if a book has this title and author, ignoring case. */
  createBook(input: BookInput): Promise<Book>;
  /** Rejects with `DuplicateBookError` if another book has this title and author. */
  updateBook(bookId: string, input: BookInput): Promise<void>;
  /** Also deletes the book's highlights. Does nothing if `bookId` no longer exists. */
  deleteBook(bookId: string): Promise<void>;

  /** Numbered highlights by page and then `createdAt`, followed by the others, newest first. */
  listHighlights(bookId: string): Promise<Highlight[]>;
  /** Oldest first. */
  listCaptureHighlights(captureIds: string[]): Promise<Highlight[]>;
  getHighlight(highlightId: string): Promise<Highlight | null>;
  /**
   * Finds highlights whose text and note together contain every word of `query`, in any order.
   * A blank query finds nothing.
   */
  searchHighlights(query: string, offset: number, limit: number): Promise<SearchPage>;

  createHighlight(input: HighlightInput): Promise<SaveResult>;
  updateHighlight(highlightId: string, edit: HighlightEdit): Promise<void>;
  /** Gives `page` to the capture's highlights that have no page. */
  fillCapturePage(captureId: string, page: number): Promise<void>;
  /** Skips ids that no longer exist. */
  setHighlightsPage(highlightIds: string[], page: number | null): Promise<void>;
  /** Skips ids that no longer exist. */
  moveHighlights(highlightIds: string[], bookId: string): Promise<void>;
  /** Resolves to the deleted record, for `reinsertHighlights`. */
  deleteHighlight(highlightId: string): Promise<Highlight>;
  /** Inserts deleted records unchanged, or rejects with the code `bookNotFound`. */
  reinsertHighlights(highlights: Highlight[]): Promise<void>;

  /** Counts what `restoreSnapshot` would do, without writing. */
  previewRestore(snapshot: LibrarySnapshot): Promise<RestoreSummary>;
  /** Inserts the missing records, and never changes or deletes an existing one. */
  restoreSnapshot(snapshot: LibrarySnapshot, onProgress: ProgressListener): Promise<RestoreSummary>;
  deleteAllData(): Promise<void>;
}
