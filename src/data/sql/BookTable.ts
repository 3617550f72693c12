import { DuplicateBookError } from '@/lib/errors';
import type { SqlConnection } from '@/services/SqlConnection';

import { compareBooks } from '../compareRecords';
import { createBookKey } from '../createBookKey';
import type { BookSummary } from '../LibraryRepository';
import { createBookNotFoundError } from '../notFoundErrors';
import type { Book, BookInput } from '../schemas';
import { insertRows } from './insertRows';
import { selectRows } from './selectRows';

const COLUMNS = ['id', 'title', 'author', 'createdAt', 'updatedAt'] as const;

/** The statements on `books`. The caller provides the transaction. */
export class BookTable {
  constructor(private readonly connection: SqlConnection) {}

  async listSummaries(): Promise<BookSummary[]> {
    const books = await selectRows<BookSummary>(
      this.connection,
      [...COLUMNS, 'highlightCount'],
      `(SELECT *, (SELECT count(*) FROM highlights WHERE bookId = books.id) AS highlightCount
        FROM books)`,
    );
    return books.sort(compareBooks);
  }

  async assertExists(bookId: string): Promise<void> {
    const rows = await this.connection.execute('SELECT id FROM books WHERE id = ?', [bookId]);
    if (rows.length === 0) throw createBookNotFoundError(bookId);
  }

  /** Rejects if a book other than `bookId` has the title and author of `input`. */
  async assertUnique(bookId: string, input: BookInput): Promise<void> {
    const [duplicate] = await this.connection.execute<Pick<Book, 'id'>>(
      'SELECT id FROM books WHERE bookKey = ? AND id <> ?',
      [createBookKey(input), bookId],
    );
    if (duplicate) throw new DuplicateBookError(duplicate.id);
  }

  insertBooks(books: Book[]): Promise<void> {
    const rows = books.map((book) => ({ ...book, bookKey: createBookKey(book) }));
    return insertRows(this.connection, 'books', [...COLUMNS, 'bookKey'], rows);
  }

  async updateBook(bookId: string, input: BookInput, updatedAt: number): Promise<void> {
    await this.connection.execute(
      'UPDATE books SET title = ?, author = ?, bookKey = ?, updatedAt = ? WHERE id = ?',
      [input.title, input.author, createBookKey(input), updatedAt, bookId],
    );
  }

  async recordActivity(bookIds: string[], updatedAt: number): Promise<void> {
    await this.connection.execute(
      'UPDATE books SET updatedAt = ? WHERE id IN (SELECT value FROM json_each(?))',
      [updatedAt, JSON.stringify(bookIds)],
    );
  }

  /** Cascades to the book's highlights and their search entries. */
  async deleteBook(bookId: string): Promise<void> {
    await this.connection.execute('DELETE FROM books WHERE id = ?', [bookId]);
  }

  /** Cascades to every other table. */
  async deleteAllBooks(): Promise<void> {
    await this.connection.execute('DELETE FROM books');
  }
}
