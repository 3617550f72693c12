import {
  compareBooks,
  compareHighlights,
  compareNewestFirst,
  compareOldestFirst,
} from '@/data/compareRecords';
import { createBookKey } from '@/data/createBookKey';
import { createRecord } from '@/data/createRecord';
import { createSearchText } from '@/data/createSearchText';
import {
  MAX_COUNTED_MATCHES,
  type BookSummary,
  type LibraryRepository,
  type LibrarySnapshot,
  type ProgressListener,
  type RestoreSummary,
  type SaveResult,
  type SearchPage,
} from '@/data/LibraryRepository';
import { createBookNotFoundError, createHighlightNotFoundError } from '@/data/notFoundErrors';
import { planRestore, type RestorePlan } from '@/data/planRestore';
import { processInBatches } from '@/data/processInBatches';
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
} from '@/data/schemas';
import { DuplicateBookError } from '@/lib/errors';
import { parseSearchTerms } from '@/lib/searchTerms';

interface BookEntry {
  book: Book;
  key: string;
  highlightIds: Set<string>;
}

interface HighlightEntry {
  highlight: Highlight;
  searchText: string;
}

/** Each write checks everything before it changes a Map, and callers receive copies of records. */
export class InMemoryLibraryRepository implements LibraryRepository {
  private readonly books = new Map<string, BookEntry>();
  private readonly highlights = new Map<string, HighlightEntry>();

  async listBooks(): Promise<BookSummary[]> {
    return Array.from(this.books.values(), ({ book, highlightIds }) => ({
      ...book,
      highlightCount: highlightIds.size,
    })).sort(compareBooks);
  }

  async createBook(input: BookInput): Promise<Book> {
    const book = createRecord(bookInputSchema.parse(input));
    this.assertUnique(book);
    this.storeBook(book);
    return book;
  }

  async updateBook(bookId: string, input: BookInput): Promise<void> {
    const fields = bookInputSchema.parse(input);
    const book = { ...this.requireBook(bookId).book, ...fields, updatedAt: Date.now() };
    this.assertUnique(book);
    this.storeBook(book);
  }

  async deleteBook(bookId: string): Promise<void> {
    this.books.get(bookId)?.highlightIds.forEach((id) => this.highlights.delete(id));
    this.books.delete(bookId);
  }

  async listHighlights(bookId: string): Promise<Highlight[]> {
    return this.findByIds(this.books.get(bookId)?.highlightIds ?? []).sort(compareHighlights);
  }

  async listCaptureHighlights(captureIds: string[]): Promise<Highlight[]> {
    return this.findByCaptures(captureIds).sort(compareOldestFirst);
  }

  async getHighlight(highlightId: string): Promise<Highlight | null> {
    return this.findByIds([highlightId])[0] ?? null;
  }

  async searchHighlights(query: string, offset: number, limit: number): Promise<SearchPage> {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return { highlights: [], totalCount: 0 };
    const matches = Array.from(this.highlights.values())
      .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
      .sort((left, right) => compareNewestFirst(left.highlight, right.highlight));
    return {
      highlights: matches.slice(offset, offset + limit).map(({ highlight }) => ({ ...highlight })),
      totalCount: Math.min(matches.length, offset + MAX_COUNTED_MATCHES + 1),
    };
  }

  async createHighlight(input: HighlightInput): Promise<SaveResult> {
    const highlight = createRecord(highlightInputSchema.parse(input));
    const { book, highlightIds } = this.requireBook(highlight.bookId);
    const isDuplicate = this.findByIds(highlightIds).some(({ text }) => text === highlight.text);
    this.storeHighlight(highlight);
    book.updatedAt = highlight.createdAt;
    return { highlight, isDuplicate };
  }

  async updateHighlight(highlightId: string, edit: HighlightEdit): Promise<void> {
    const changes = highlightEditSchema.parse(edit);
    const highlight = this.requireHighlight(highlightId);
    this.requireBook(changes.bookId);
    this.applyChanges([highlight], changes);
  }

  async fillCapturePage(captureId: string, page: number): Promise<void> {
    const unnumbered = this.findByCaptures([captureId]).filter((record) => record.page === null);
    this.applyChanges(unnumbered, { page: pageSchema.parse(page) });
  }

  async setHighlightsPage(highlightIds: string[], page: number | null): Promise<void> {
    this.applyChanges(this.findByIds(highlightIds), { page: pageSchema.nullable().parse(page) });
  }

  async moveHighlights(highlightIds: string[], bookId: string): Promise<void> {
    this.requireBook(bookId);
    this.applyChanges(this.findByIds(highlightIds), { bookId });
  }

  async deleteHighlight(highlightId: string): Promise<Highlight> {
    const highlight = this.requireHighlight(highlightId);
    const { book, highlightIds } = this.requireBook(highlight.bookId);
    this.highlights.delete(highlightId);
    highlightIds.delete(highlightId);
    book.updatedAt = Date.now();
    return highlight;
  }

  async reinsertHighlights(highlights: Highlight[]): Promise<void> {
    const records = highlightSchema.array().parse(highlights);
    const bookEntries = records.map(({ bookId }) => this.requireBook(bookId));
    for (const record of records) if (!this.highlights.has(record.id)) this.storeHighlight(record);
    for (const { book } of bookEntries) book.updatedAt = Date.now();
  }

  async previewRestore(snapshot: LibrarySnapshot): Promise<RestoreSummary> {
    return (await this.createRestorePlan(snapshot)).summary;
  }

  async restoreSnapshot(
    snapshot: LibrarySnapshot,
    onProgress: ProgressListener,
  ): Promise<RestoreSummary> {
    const { books, highlights, summary } = await this.createRestorePlan(snapshot);
    books.forEach((book) => this.storeBook(book));
    await processInBatches(
      highlights,
      (batch) => batch.forEach((highlight) => this.storeHighlight(highlight)),
      onProgress,
    );
    onProgress(1);
    return summary;
  }

  async deleteAllData(): Promise<void> {
    this.books.clear();
    this.highlights.clear();
  }

  private async createRestorePlan(snapshot: LibrarySnapshot): Promise<RestorePlan> {
    return planRestore(snapshot, await this.listBooks(), (ids) => this.findByIds(ids));
  }

  private requireBook(bookId: string): BookEntry {
    const entry = this.books.get(bookId);
    if (!entry) throw createBookNotFoundError(bookId);
    return entry;
  }

  private requireHighlight(highlightId: string): Highlight {
    const [highlight] = this.findByIds([highlightId]);
    if (!highlight) throw createHighlightNotFoundError(highlightId);
    return highlight;
  }

  private assertUnique(candidate: Book): void {
    const candidateKey = createBookKey(candidate);
    for (const { book, key } of this.books.values()) {
      if (key === candidateKey && book.id !== candidate.id) throw new DuplicateBookError(book.id);
    }
  }

  private findByIds(highlightIds: Iterable<string>): Highlight[] {
    return Array.from(highlightIds).flatMap((id) => {
      const entry = this.highlights.get(id);
      return entry ? [{ ...entry.highlight }] : [];
    });
  }

  private findByCaptures(captureIds: string[]): Highlight[] {
    return Array.from(this.highlights.values())
      .filter(
        ({ highlight: { captureId } }) => captureId !== null && captureIds.includes(captureId),
      )
      .map(({ highlight }) => ({ ...highlight }));
  }

  private storeBook(book: Book): void {
    const highlightIds = this.books.get(book.id)?.highlightIds ?? new Set();
    this.books.set(book.id, { book: { ...book }, key: createBookKey(book), highlightIds });
  }

  private storeHighlight(highlight: Highlight): void {
    this.requireBook(highlight.bookId).highlightIds.add(highlight.id);
    const searchText = createSearchText(highlight);
    this.highlights.set(highlight.id, { highlight: { ...highlight }, searchText });
  }

  private applyChanges(originals: Highlight[], changes: Partial<HighlightEdit>): void {
    const updatedAt = Date.now();
    for (const original of originals) {
      const updated = { ...original, ...changes, updatedAt };
      const source = this.requireBook(original.bookId);
      source.highlightIds.delete(original.id);
      source.book.updatedAt = updatedAt;
      this.storeHighlight(updated);
      this.requireBook(updated.bookId).book.updatedAt = updatedAt;
    }
  }
}
