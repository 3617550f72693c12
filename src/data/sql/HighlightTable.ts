import { TimeSlicer } from '@/lib/TimeSlicer';
import type { SqlConnection } from '@/services/SqlConnection';

import { compareHighlights, compareNewestFirst, compareOldestFirst } from '../compareRecords';
import { createSearchText } from '../createSearchText';
import { createHighlightNotFoundError } from '../notFoundErrors';
import type { Highlight } from '../schemas';
import { insertRows } from './insertRows';
import { selectRows } from './selectRows';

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

/** Limits the JSON that one statement hands to the JavaScript thread to a few megabytes. */
const READ_BATCH_SIZE = 5_000;

/** The statements on `highlights`. The caller provides the transaction. */
export class HighlightTable {
  constructor(private readonly connection: SqlConnection) {}

  async listByBook(bookId: string): Promise<Highlight[]> {
    const slicer = new TimeSlicer();
    const highlights: Highlight[] = [];
    for (;;) {
      const batch = await selectRows<Highlight>(
        this.connection,
        COLUMNS,
        '(SELECT * FROM highlights WHERE bookId = ? ORDER BY rowid LIMIT ? OFFSET ?)',
        [bookId, READ_BATCH_SIZE, highlights.length],
      );
      highlights.push(...batch);
      if (batch.length < READ_BATCH_SIZE) return highlights.sort(compareHighlights);
      await slicer.yieldIfDue();
    }
  }

  async listByCaptures(captureIds: string[]): Promise<Highlight[]> {
    return (await this.selectHighlights('captureId', captureIds)).sort(compareOldestFirst);
  }

  /** Skips ids that do not exist. */
  async listByIds(highlightIds: string[]): Promise<Highlight[]> {
    return (await this.selectHighlights('id', highlightIds)).sort(compareNewestFirst);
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

  private selectHighlights(column: keyof Highlight, values: string[]): Promise<Highlight[]> {
    return selectRows<Highlight>(
      this.connection,
      COLUMNS,
      `highlights WHERE ${column} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(values)],
    );
  }
}
