import { ZodError } from 'zod';

import type { LibraryRepository } from '@/data/LibraryRepository';

import {
  buildHighlight,
  buildHighlightInput,
  buildHighlights,
  getIds,
  setTime,
} from '../../support/records';
import { REPOSITORY_FACTORIES, seedLibrary } from './support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s', (_name, openRepository) => {
  let repository: LibraryRepository;

  beforeEach(async () => {
    repository = await openRepository();
    await seedLibrary(repository);
    setTime(100);
  });
  afterEach(() => jest.restoreAllMocks());

  describe('createHighlight', () => {
    test('stores every field, with trimmed text and note', async () => {
      const fields = { kind: 'page', page: 42, captureId: 'capture' } as const;

      const { highlight } = await repository.createHighlight(
        buildHighlightInput({ ...fields, text: ' One.\n\nTwo. ', note: ' key idea\n' }),
      );

      const expected = buildHighlight(highlight.id, {
        ...fields,
        text: 'One.\n\nTwo.',
        note: 'key idea',
        createdAt: 100,
        updatedAt: 100,
      });
      expect(highlight).toEqual(expected);
      expect(await repository.getHighlight(highlight.id)).toEqual(expected);
    });

    test.each([
      ['quotes and backslashes', `'; -- "a" \\n \\u0041`],
      ['text that is JSON', '{"a":[1]}'],
      ['digits', '007'],
      ['control characters', 'a\u0001\t\r\n\u2028b'],
      ['emoji and NFD', '📚 Cafe\u0301'],
      ['20,000 characters', 'я'.repeat(20_000)],
    ])('preserves %s', async (_case, text) => {
      await repository.createHighlight(buildHighlightInput({ text }));

      expect(await repository.listHighlights('walden')).toMatchObject([{ text }]);
    });

    test.each([
      ['NUL', 'before\0after'],
      ['a lone high surrogate', 'before\uD83Dafter'],
      ['a lone low surrogate', 'before\uDCDAafter'],
    ])('replaces %s and keeps the text after it', async (_case, text) => {
      await repository.createHighlight(buildHighlightInput({ text, note: text }));

      expect(await repository.listHighlights('walden')).toMatchObject([
        { text: 'before\uFFFDafter', note: 'before\uFFFDafter' },
      ]);
    });

    test.each([
      ['blank text', { text: ' \n' }],
      ['text of 20,001 characters', { text: 'a'.repeat(20_001) }],
      ['a note of 5,001 characters', { note: 'a'.repeat(5_001) }],
      ['page 0', { page: 0 }],
      ['page 4.5', { page: 4.5 }],
      ['page 100,000', { page: 100_000 }],
    ])('rejects %s', async (_case, fields) => {
      const result = repository.createHighlight(buildHighlightInput(fields));

      await expect(result).rejects.toThrow(ZodError);
    });

    test('rejects an unknown book', async () => {
      const result = repository.createHighlight(buildHighlightInput({ bookId: 'unknown' }));

      await expect(result).rejects.toMatchObject({ code: 'bookNotFound' });
    });

    test.each([
      [true, 'the same text', { text: 'Café' }],
      [true, 'the same text after trimming', { text: ' Café\n' }],
      [true, 'the same text as a page', { text: 'Café', kind: 'page' as const }],
      [false, 'another case', { text: 'café' }],
      [false, 'another normalization form', { text: 'Cafe\u0301' }],
      [false, 'the same text in another book', { text: 'Café', bookId: 'emma' }],
    ])('reports isDuplicate %s for %s', async (expected, _case, fields) => {
      await seedLibrary(repository, [buildHighlight('a', { text: 'Café' })]);

      const { isDuplicate } = await repository.createHighlight(buildHighlightInput(fields));

      expect(isDuplicate).toBe(expected);
    });

    test('saves a duplicate', async () => {
      await repository.createHighlight(buildHighlightInput());
      await repository.createHighlight(buildHighlightInput());

      expect(await repository.listHighlights('walden')).toHaveLength(2);
    });
  });

  describe('order', () => {
    test('listHighlights returns pages ascending, then unnumbered highlights newest first', async () => {
      await seedLibrary(repository, [
        buildHighlight('unnumbered-old', { createdAt: 1 }),
        buildHighlight('page-10', { page: 10, createdAt: 2 }),
        buildHighlight('page-9-new', { page: 9, createdAt: 4 }),
        buildHighlight('page-9-old', { page: 9, createdAt: 3 }),
        buildHighlight('unnumbered-new', { createdAt: 5 }),
      ]);

      expect(getIds(await repository.listHighlights('walden'))).toEqual([
        'page-9-old',
        'page-9-new',
        'page-10',
        'unnumbered-new',
        'unnumbered-old',
      ]);
    });

    test.each([
      [7, ['a', 'b', 'c']],
      [null, ['c', 'b', 'a']],
    ])('listHighlights orders equal timestamps on page %s by id', async (page, expected) => {
      const highlights = ['b', 'c', 'a'].map((id) => buildHighlight(id, { page }));
      await seedLibrary(repository, highlights);

      expect(getIds(await repository.listHighlights('walden'))).toEqual(expected);
    });

    test('listHighlights returns all of a book that takes several reads', async () => {
      const highlights = buildHighlights(5_001).map((highlight, index) => ({
        ...highlight,
        page: index + 1,
      }));
      await seedLibrary(repository, highlights.toReversed());

      expect(getIds(await repository.listHighlights('walden'))).toEqual(getIds(highlights));
    });

    test('listCaptureHighlights returns the given captures across books, oldest first', async () => {
      await seedLibrary(repository, [
        buildHighlight('a', { captureId: 'first', createdAt: 3 }),
        buildHighlight('b', { captureId: 'second', createdAt: 2, bookId: 'emma' }),
        buildHighlight('c', { captureId: 'other' }),
        buildHighlight('d'),
      ]);

      const highlights = await repository.listCaptureHighlights(['first', 'second']);

      expect(getIds(highlights)).toEqual(['b', 'a']);
    });
  });

  describe('page of a capture', () => {
    beforeEach(() =>
      seedLibrary(repository, [
        buildHighlight('unnumbered', { captureId: 'capture' }),
        buildHighlight('numbered', { captureId: 'capture', page: 41 }),
        buildHighlight('other-capture', { captureId: 'other' }),
        buildHighlight('no-capture'),
      ]),
    );

    test('createHighlight leaves the other highlights of the capture unchanged', async () => {
      await repository.createHighlight(buildHighlightInput({ captureId: 'capture', page: 42 }));

      expect(await repository.getHighlight('unnumbered')).toMatchObject({ page: null });
    });

    describe('fillCapturePage', () => {
      test('numbers the highlights of the capture that have no page', async () => {
        await repository.fillCapturePage('capture', 42);

        expect(await repository.getHighlight('unnumbered')).toMatchObject({
          page: 42,
          updatedAt: 100,
        });
      });

      test.each(['numbered', 'other-capture', 'no-capture'])('skips %s', async (id) => {
        const original = await repository.getHighlight(id);

        await repository.fillCapturePage('capture', 42);

        expect(await repository.getHighlight(id)).toEqual(original);
      });
    });

    test('fillCapturePage rejects page 0', async () => {
      await expect(repository.fillCapturePage('capture', 0)).rejects.toThrow(ZodError);
    });

    test.each([42, null])('setHighlightsPage replaces a page with %s', async (page) => {
      await repository.setHighlightsPage(['numbered', 'unknown'], page);

      expect(await repository.getHighlight('numbered')).toMatchObject({ page, updatedAt: 100 });
    });

    test('setHighlightsPage rejects page 100,000', async () => {
      await expect(repository.setHighlightsPage(['numbered'], 100_000)).rejects.toThrow(ZodError);
    });
  });

  describe('with a saved highlight', () => {
    const saved = buildHighlight('a', { kind: 'page', captureId: 'capture' });
    const edit = { bookId: 'emma', text: 'Edited.', note: 'Noted.', page: 3 };

    beforeEach(() => seedLibrary(repository, [saved]));

    test('updateHighlight changes the edited fields and updatedAt', async () => {
      await repository.updateHighlight('a', edit);

      expect(await repository.listHighlights('emma')).toEqual([
        { ...saved, ...edit, updatedAt: 100 },
      ]);
    });

    test('updateHighlight rejects blank text', async () => {
      await expect(repository.updateHighlight('a', { ...edit, text: '' })).rejects.toThrow(
        ZodError,
      );
    });

    test('moveHighlights moves the highlights that exist', async () => {
      await repository.moveHighlights(['a', 'unknown'], 'emma');

      expect(await repository.listHighlights('walden')).toEqual([]);
      expect(await repository.listHighlights('emma')).toEqual([
        { ...saved, bookId: 'emma', updatedAt: 100 },
      ]);
    });

    test('deleteHighlight removes the record and returns it', async () => {
      expect(await repository.deleteHighlight('a')).toEqual(saved);
      expect(await repository.getHighlight('a')).toBeNull();
    });

    test('reinsertHighlights keeps the id and the dates', async () => {
      await repository.reinsertHighlights([await repository.deleteHighlight('a')]);

      expect(await repository.listHighlights('walden')).toEqual([saved]);
    });

    test('reinsertHighlights does not overwrite an existing highlight', async () => {
      await repository.reinsertHighlights([{ ...saved, text: 'Stale.' }]);

      expect(await repository.listHighlights('walden')).toEqual([saved]);
    });

    test('reinsertHighlights inserts nothing if one of the books was deleted', async () => {
      await repository.deleteBook('emma');
      const highlights = [buildHighlight('b'), buildHighlight('c', { bookId: 'emma' })];

      await expect(repository.reinsertHighlights(highlights)).rejects.toMatchObject({
        code: 'bookNotFound',
      });
      expect(await repository.getHighlight('b')).toBeNull();
    });

    test.each([
      ['updateHighlight', 'highlightNotFound', () => repository.updateHighlight('unknown', edit)],
      ['deleteHighlight', 'highlightNotFound', () => repository.deleteHighlight('unknown')],
      ['moveHighlights', 'bookNotFound', () => repository.moveHighlights(['a'], 'unknown')],
      [
        'updateHighlight',
        'bookNotFound',
        () => repository.updateHighlight('a', { ...edit, bookId: 'unknown' }),
      ],
    ])('%s rejects with %s for an unknown id', async (_method, code, write) => {
      await expect(write()).rejects.toMatchObject({ code });
    });

    test.each([
      ['a save', ['walden'], () => repository.createHighlight(buildHighlightInput())],
      ['an edit', ['walden'], () => repository.updateHighlight('a', { ...edit, bookId: 'walden' })],
      ['an edit of the book id', ['walden', 'emma'], () => repository.updateHighlight('a', edit)],
      ['a move', ['walden', 'emma'], () => repository.moveHighlights(['a'], 'emma')],
      ['a move of nothing', [], () => repository.moveHighlights(['unknown'], 'emma')],
      ['a page change', ['walden'], () => repository.setHighlightsPage(['a'], 3)],
      ['a filled page', ['walden'], () => repository.fillCapturePage('capture', 3)],
      ['a page with nothing to fill', [], () => repository.fillCapturePage('other', 3)],
      ['a deletion', ['walden'], () => repository.deleteHighlight('a')],
      ['an undo', ['walden'], () => repository.reinsertHighlights([buildHighlight('b')])],
    ])('%s is activity of the books %j', async (_case, expectedBookIds, write) => {
      await write();

      const activeBooks = (await repository.listBooks()).filter((book) => book.updatedAt === 100);
      expect(getIds(activeBooks)).toEqual(expectedBookIds);
    });
  });
});
