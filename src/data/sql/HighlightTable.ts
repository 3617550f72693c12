import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

import { createSearchText } from '../createSearchText';
import { createHighlightNotFoundError } from '../notFoundErrors';
import type { Highlight } from '../schemas';
import { insertRows } from './insertRows';

const COLUMNS = [
  'id',
  'bookId',
  'kind',
  'text',
  'note',
  'page',
  'captureId',
  'createdAt',
  'updatedAt',
] as const;

/** The statements on `highlights`. The caller provides the transaction. */
export class HighlightTable {
  constructor(private readonly connection: SqlConnection) {}

  listByBook(bookId: string): Promise<Highlight[]> {
    return this.selectHighlights(
      `WHERE bookId = ?
       ORDER BY page NULLS LAST, iif(page IS NULL, -createdAt, createdAt), id`,
      [bookId],
    );
  }

  /** Oldest first. */
  listByCaptures(captureIds: string[]): Promise<Highlight[]> {
    return this.selectHighlights(
      'WHERE captureId IN (SELECT value FROM json_each(?)) ORDER BY createdAt, id',
      [JSON.stringify(captureIds)],
    );
  }

  /** Newest first. Skips ids that do not exist. */
  listByIds(highlightIds: string[]): Promise<Highlight[]> {
    return this.selectHighlights(
      'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY createdAt DESC, id DESC',
      [JSON.stringify(highlightIds)],
    );
  }

  async requireHighlight(highlightId: string): Promise<Highlight> {
    const [highlight] = await this.listByIds([highlightId]);
    if (!highlight) throw createHighlightNotFoundError(highlightId);
    return highlight;
  }

  async containsText(bookId: string, text: string): Promise<boolean> {
    const rows = await this.connection.execute(
      'SELECT id FROM highlights WHERE bookId = ? AND text = ? LIMIT 1',
      [bookId, text],
    );
    return rows.length > 0;
  }

  /** Inserts or updates each highlight together with its search entry. */
  async writeHighlights(highlights: Highlight[]): Promise<void> {
    await insertRows(
      this.connection,
      'highlights',
      COLUMNS,
      highlights,
      `ON CONFLICT (id) DO UPDATE SET bookId = excluded.bookId, text = excluded.text,
         note = excluded.note, page = excluded.page, updatedAt = excluded.updatedAt`,
    );
    await insertRows(
      this.connection,
      'searchEntries',
      ['id', 'createdAt', 'searchText'],
      highlights.map((highlight) => ({ ...highlight, searchText: createSearchText(highlight) })),
      'ON CONFLICT (id) DO UPDATE SET searchText = excluded.searchText',
    );
  }

  /** Cascades to the highlight's search entry. */
  async deleteHighlight(highlightId: string): Promise<void> {
    await this.connection.execute('DELETE FROM highlights WHERE id = ?', [highlightId]);
  }

  private selectHighlights(clauses: string, parameters: SqlValue[]): Promise<Highlight[]> {
    return this.connection.execute(
      `SELECT ${COLUMNS.join(', ')} FROM highlights ${clauses}`,
      parameters,
    );
  }
}
