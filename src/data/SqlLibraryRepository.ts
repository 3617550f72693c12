import { parseSearchTerms } from '@/lib/searchTerms';
import type { SqlConnection } from '@/services/SqlConnection';

import { createRecord } from './createRecord';
import {
  MAX_COUNTED_MATCHES,
  type BookSummary,
  type LibraryRepository,
  type LibrarySnapshot,
  type ProgressListener,
  type RestoreSummary,
  type SaveResult,
  type SearchPage,
} from './LibraryRepository';
import { planRestore, type RestorePlan } from './planRestore';
import { processInBatches } from './processInBatches';
import {
  bookInputSchema,
  highlightEditSchema,
  highlightInputSchema,
  highlightSchema,
  pageSchema,
  type Book,
  type BookInput,
  type Highlight,
  type HighlightEdit,
  type HighlightInput,
} from './schemas';
import { BookTable } from './sql/BookTable';
import { findSearchMatches } from './sql/findSearchMatches';
import { HighlightTable } from './sql/HighlightTable';
import { SqlQueue } from './sql/SqlQueue';

/** Must be the only user of `connection`, which `openLibrary` has prepared. */
export class SqlLibraryRepository implements LibraryRepository {
  private readonly queue: SqlQueue;
  private readonly books: BookTable;
  private readonly highlights: HighlightTable;

  constructor(private readonly connection: SqlConnection) {
    this.queue = new SqlQueue(connection);
    this.books = new BookTable(connection);
    this.highlights = new HighlightTable(connection);
  }

  listBooks(): Promise<BookSummary[]> {
    return this.queue.runRead(() => this.books.listSummaries());
  }

  createBook(input: BookInput): Promise<Book> {
    return this.queue.runWrite(async () => {
      const book = createRecord(bookInputSchema.parse(input));
      await this.books.assertUnique(book.id, book);
      await this.books.insertBooks([book]);
      return book;
    });
  }

  updateBook(bookId: string, input: BookInput): Promise<void> {
    return this.queue.runWrite(async () => {
      const fields = bookInputSchema.parse(input);
      await this.books.assertExists(bookId);
      await this.books.assertUnique(bookId, fields);
      await this.books.updateBook(bookId, fields, Date.now());
    });
  }

  deleteBook(bookId: string): Promise<void> {
    return this.queue.runWrite(() => this.books.deleteBook(bookId));
  }

  listHighlights(bookId: string): Promise<Highlight[]> {
    return this.queue.runRead(() => this.highlights.listByBook(bookId));
  }

  listCaptureHighlights(captureIds: string[]): Promise<Highlight[]> {
    return this.queue.runRead(() => this.highlights.listByCaptures(captureIds));
  }

  getHighlight(highlightId: string): Promise<Highlight | null> {
    return this.queue.runRead(async () => {
      const [highlight] = await this.highlights.listByIds([highlightId]);
      return highlight ?? null;
    });
  }

  searchHighlights(query: string, offset: number, limit: number): Promise<SearchPage> {
    return this.queue.runRead(async () => {
      const terms = parseSearchTerms(query);
      if (terms.length === 0) return { highlights: [], totalCount: 0 };
      const ids = await findSearchMatches(this.connection, terms, offset + MAX_COUNTED_MATCHES + 1);
      const highlights = await this.highlights.listByIds(ids.slice(offset, offset + limit));
      return { highlights, totalCount: ids.length };
    });
  }

  createHighlight(input: HighlightInput): Promise<SaveResult> {
    return this.queue.runWrite(async () => {
      const highlight = createRecord(highlightInputSchema.parse(input));
      const { bookId, text, createdAt } = highlight;
      await this.books.assertExists(bookId);
      const isDuplicate = await this.highlights.containsText(bookId, text);
      await this.highlights.writeHighlights([highlight]);
      await this.books.recordActivity([bookId], createdAt);
      return { highlight, isDuplicate };
    });
  }

  updateHighlight(highlightId: string, edit: HighlightEdit): Promise<void> {
    return this.queue.runWrite(async () => {
      const changes = highlightEditSchema.parse(edit);
      const highlight = await this.highlights.requireHighlight(highlightId);
      await this.books.assertExists(changes.bookId);
      await this.applyChanges([highlight], changes);
    });
  }

  fillCapturePage(captureId: string, page: number): Promise<void> {
    return this.queue.runWrite(async () => {
      const changes = { page: pageSchema.parse(page) };
      const highlights = await this.highlights.listByCaptures([captureId]);
      const unnumbered = highlights.filter((highlight) => highlight.page === null);
      await this.applyChanges(unnumbered, changes);
    });
  }

  setHighlightsPage(highlightIds: string[], page: number | null): Promise<void> {
    return this.queue.runWrite(async () => {
      const changes = { page: pageSchema.nullable().parse(page) };
      await this.applyChanges(await this.highlights.listByIds(highlightIds), changes);
    });
  }

  moveHighlights(highlightIds: string[], bookId: string): Promise<void> {
    return this.queue.runWrite(async () => {
      await this.books.assertExists(bookId);
      await this.applyChanges(await this.highlights.listByIds(highlightIds), { bookId });
    });
  }

  deleteHighlight(highlightId: string): Promise<Highlight> {
    return this.queue.runWrite(async () => {
      const highlight = await this.highlights.requireHighlight(highlightId);
      await this.highlights.deleteHighlight(highlightId);
      await this.books.recordActivity([highlight.bookId], Date.now());
      return highlight;
    });
  }

  reinsertHighlights(highlights: Highlight[]): Promise<void> {
    return this.queue.runWrite(async () => {
      const records = highlightSchema.array().parse(highlights);
      const bookIds = Array.from(new Set(records.map(({ bookId }) => bookId)));
      for (const bookId of bookIds) await this.books.assertExists(bookId);
      const existing = await this.highlights.listByIds(records.map(({ id }) => id));
      const existingIds = new Set(existing.map(({ id }) => id));
      await this.highlights.writeHighlights(records.filter(({ id }) => !existingIds.has(id)));
      await this.books.recordActivity(bookIds, Date.now());
    });
  }

  previewRestore(snapshot: LibrarySnapshot): Promise<RestoreSummary> {
    return this.queue.runRead(async () => (await this.createRestorePlan(snapshot)).summary);
  }

  async restoreSnapshot(
    snapshot: LibrarySnapshot,
    onProgress: ProgressListener,
  ): Promise<RestoreSummary> {
    const summary = await this.queue.runWrite(async () => {
      const plan = await this.createRestorePlan(snapshot);
      await this.books.insertBooks(plan.books);
      await processInBatches(
        plan.highlights,
        (batch) => this.highlights.writeHighlights(batch),
        onProgress,
      );
      return plan.summary;
    });
    onProgress(1);
    return summary;
  }

  deleteAllData(): Promise<void> {
    return this.queue.runWrite(() => this.books.deleteAllBooks());
  }

  private async createRestorePlan(snapshot: LibrarySnapshot): Promise<RestorePlan> {
    const books = await this.books.listSummaries();
    return planRestore(snapshot, books, (ids) => this.highlights.listByIds(ids));
  }

  /** A move is activity of both the source book and the target book. */
  private async applyChanges(originals: Highlight[], changes: Partial<HighlightEdit>) {
    if (originals.length === 0) return;
    const updatedAt = Date.now();
    const updated = originals.map((highlight) => ({ ...highlight, ...changes, updatedAt }));
    await this.highlights.writeHighlights(updated);
    const bookIds = [...originals, ...updated].map(({ bookId }) => bookId);
    await this.books.recordActivity(bookIds, updatedAt);
  }
}
