import type { LibraryRepository } from '@/data/LibraryRepository';

import { buildBook, buildHighlight, buildHighlights, EMMA, WALDEN } from '../../support/records';
import { readSnapshot, REPOSITORY_FACTORIES, restoreSilently } from './support/repositories';

const NO_CHANGES = {
  addedBookCount: 0,
  addedHighlightCount: 0,
  differingBookCount: 0,
  differingHighlightCount: 0,
};

const SNAPSHOT = {
  books: [{ ...WALDEN, createdAt: 5, updatedAt: 253_402_300_799_999 }, EMMA],
  highlights: [
    buildHighlight('a', { kind: 'page', note: 'Noted.', page: 42, captureId: 'capture' }),
    buildHighlight('b', { createdAt: 6, updatedAt: 7 }),
  ],
};

describe.each(REPOSITORY_FACTORIES)('%s', (_name, openRepository) => {
  let repository: LibraryRepository;

  beforeEach(async () => {
    repository = await openRepository();
  });
  afterEach(() => jest.restoreAllMocks());

  describe('into an empty library', () => {
    test('reproduces every field', async () => {
      await restoreSilently(repository, SNAPSHOT);

      expect(await readSnapshot(repository)).toEqual(SNAPSHOT);
    });

    test('previewRestore returns the summary of the restore', async () => {
      const expected = { ...NO_CHANGES, addedBookCount: 2, addedHighlightCount: 2 };

      expect(await repository.previewRestore(SNAPSHOT)).toEqual(expected);
      expect(await restoreSilently(repository, SNAPSHOT)).toEqual(expected);
    });

    test('previewRestore writes nothing', async () => {
      await repository.previewRestore(SNAPSHOT);

      expect(await repository.listBooks()).toEqual([]);
    });

    test('merges backup books with the same title and author into the first', async () => {
      await restoreSilently(repository, {
        books: [WALDEN, { ...WALDEN, id: 'copy', title: 'WALDEN' }],
        highlights: [buildHighlight('a', { bookId: 'copy' })],
      });

      expect(await readSnapshot(repository)).toEqual({
        books: [WALDEN],
        highlights: [buildHighlight('a')],
      });
    });

    test('keeps the first of the records that repeat an id', async () => {
      await restoreSilently(repository, {
        books: [WALDEN, { ...WALDEN, title: 'Second' }],
        highlights: [buildHighlight('a'), buildHighlight('a', { text: 'Second.' })],
      });

      expect(await readSnapshot(repository)).toEqual({
        books: [WALDEN],
        highlights: [buildHighlight('a')],
      });
    });

    test('writes nothing if a highlight has no book', async () => {
      const result = restoreSilently(repository, { ...SNAPSHOT, books: [EMMA] });

      await expect(result).rejects.toMatchObject({ code: 'bookNotFound' });
      expect(await repository.listBooks()).toEqual([]);
    });

    test('inserts more values than one SQLite statement can bind', async () => {
      const books = Array.from({ length: 6_000 }, (_, index) => buildBook(`book-${index}`));

      await restoreSilently(repository, { books, highlights: [] });

      expect(await repository.listBooks()).toHaveLength(6_000);
    });

    test('reports increasing progress that ends at 1', async () => {
      const fractions: number[] = [];

      await repository.restoreSnapshot(
        { books: [WALDEN], highlights: buildHighlights(1_000) },
        (fraction) => fractions.push(fraction),
      );

      expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
    });

    test('lets a timer run between progress reports when batches are slow', async () => {
      let time = 0;
      jest.spyOn(Date, 'now').mockImplementation(() => (time += 50));
      const events: string[] = [];

      await repository.restoreSnapshot(
        { books: [WALDEN], highlights: buildHighlights(500) },
        () => {
          events.push('progress');
          setTimeout(() => events.push('timer'), 0);
        },
      );

      expect(events).toEqual(['progress', 'timer', 'progress', 'timer', 'progress']);
    });
  });

  describe('into a library with records', () => {
    beforeEach(() => restoreSilently(repository, SNAPSHOT));

    test('changes nothing the second time', async () => {
      expect(await restoreSilently(repository, SNAPSHOT)).toEqual(NO_CHANGES);
      expect(await readSnapshot(repository)).toEqual(SNAPSHOT);
    });

    test('deletes nothing that the backup lacks', async () => {
      await restoreSilently(repository, { books: [], highlights: [] });

      expect(await readSnapshot(repository)).toEqual(SNAPSHOT);
    });

    test('returns a highlight that was deleted after the backup', async () => {
      await repository.deleteHighlight('a');

      await restoreSilently(repository, SNAPSHOT);

      expect(await repository.listHighlights('walden')).toEqual(SNAPSHOT.highlights);
    });

    test('keeps the updatedAt of a book that gains a highlight', async () => {
      await restoreSilently(repository, {
        books: [{ ...EMMA, updatedAt: 900 }],
        highlights: [buildHighlight('c', { bookId: 'emma', updatedAt: 900 })],
      });

      expect((await readSnapshot(repository)).books).toEqual(SNAPSHOT.books);
    });

    test.each([
      ['id', { ...EMMA, title: 'Renamed' }],
      ['title and author', { ...EMMA, id: 'other', title: 'EMMA' }],
      ['id before title and author', { ...WALDEN, id: 'emma' }],
    ])('matches a book by %s', async (_case, book) => {
      const highlights = [buildHighlight('c', { bookId: book.id })];

      await restoreSilently(repository, { books: [book], highlights });

      expect(await readSnapshot(repository)).toEqual({
        books: SNAPSHOT.books,
        highlights: [...SNAPSHOT.highlights, buildHighlight('c', { bookId: 'emma' })],
      });
    });

    test.each([{ title: 'Renamed' }, { author: 'Anonymous' }])(
      'counts a book with %j as differing',
      async (fields) => {
        const snapshot = { books: [{ ...EMMA, ...fields }], highlights: [] };

        expect(await repository.previewRestore(snapshot)).toEqual({
          ...NO_CHANGES,
          differingBookCount: 1,
        });
      },
    );

    test.each([{ text: 'Edited.' }, { note: 'Noted.' }, { page: 3 }, { bookId: 'emma' }])(
      'counts a highlight with %j as differing and keeps the existing one',
      async (fields) => {
        const snapshot = { ...SNAPSHOT, highlights: [buildHighlight('b', fields)] };

        const summary = await restoreSilently(repository, snapshot);

        expect(summary).toEqual({ ...NO_CHANGES, differingHighlightCount: 1 });
        expect(await readSnapshot(repository)).toEqual(SNAPSHOT);
      },
    );

    test('does not count other timestamps or a remapped book id as differences', async () => {
      const summary = await repository.previewRestore({
        books: [{ ...WALDEN, id: 'other' }],
        highlights: [buildHighlight('b', { bookId: 'other', updatedAt: 900 })],
      });

      expect(summary).toEqual(NO_CHANGES);
    });
  });
});
