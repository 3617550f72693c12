import { ZodError } from 'zod';

import type { LibraryRepository } from '@/data/LibraryRepository';
import { DuplicateBookError } from '@/lib/errors';

import { buildBook, buildHighlight, getIds, setTime, WALDEN } from '../../support/records';
import { REPOSITORY_FACTORIES, restoreSilently, seedLibrary } from './support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s', (_name, openRepository) => {
  let repository: LibraryRepository;

  beforeEach(async () => {
    repository = await openRepository();
    setTime(100);
  });
  afterEach(() => jest.restoreAllMocks());

  describe('createBook', () => {
    test('stores trimmed fields and the current time', async () => {
      const book = await repository.createBook({ title: ' Walden ', author: ' H. Thoreau\n' });

      expect(await repository.listBooks()).toEqual([
        { ...WALDEN, id: book.id, createdAt: 100, updatedAt: 100, highlightCount: 0 },
      ]);
    });

    test('assigns a version 4 UUID', async () => {
      const book = await repository.createBook(WALDEN);

      expect(book.id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    });

    test.each([
      ['a blank title', { title: '  ', author: '' }],
      ['a title of 201 characters', { title: 'a'.repeat(201), author: '' }],
      ['an author of 201 characters', { title: 'a', author: 'a'.repeat(201) }],
    ])('rejects %s', async (_case, input) => {
      await expect(repository.createBook(input)).rejects.toThrow(ZodError);
    });

    test.each([
      ['Émile', 'émile'],
      ['Война', 'ВОЙНА'],
      ['Caf\u00E9', 'Cafe\u0301'],
      ['War and Peace', 'War  and   Peace'],
      ['Straße', 'STRASSE'],
      ['İstanbul', 'istanbul'],
      ['Işık', 'IŞIK'],
      ['Οδυσσεύς', 'ΟΔΥΣΣΕΎΣ'],
    ])('treats the titles %s and %s as the same book', async (title, sameTitle) => {
      const existing = await repository.createBook({ title, author: '' });

      const result = repository.createBook({ title: sameTitle, author: '' });

      await expect(result).rejects.toThrow(DuplicateBookError);
      await expect(result).rejects.toMatchObject({ existingBookId: existing.id });
    });

    test('ignores the case of the author', async () => {
      await repository.createBook({ title: 'Germinal', author: 'Émile Zola' });

      const result = repository.createBook({ title: 'Germinal', author: 'éMILE zOLA' });

      await expect(result).rejects.toThrow(DuplicateBookError);
    });

    test.each([
      ['accents', ['Resume', ''], ['Résumé', '']],
      ['authors', ['Poems', 'Keats'], ['Poems', 'Blake']],
      ['boundaries between title and author', ['A B', 'C'], ['A', 'B C']],
    ])('accepts books with different %s', async (_case, ...books) => {
      for (const [title, author] of books) await repository.createBook({ title, author });

      expect(await repository.listBooks()).toHaveLength(2);
    });

    test('creates one book from two concurrent equal calls', async () => {
      const results = await Promise.allSettled([
        repository.createBook(WALDEN),
        repository.createBook(WALDEN),
      ]);

      expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    });
  });

  describe('updateBook', () => {
    beforeEach(() => seedLibrary(repository));

    test('changes the fields and updatedAt', async () => {
      await repository.updateBook('walden', { title: ' Walking ', author: '' });

      expect(await repository.listBooks()).toContainEqual({
        ...buildBook('walden', { title: 'Walking', author: '', updatedAt: 100 }),
        highlightCount: 0,
      });
    });

    test('accepts a change of case only', async () => {
      await repository.updateBook('walden', { ...WALDEN, title: 'WALDEN' });

      expect((await repository.listBooks())[0].title).toBe('WALDEN');
    });

    test('releases the previous title', async () => {
      await repository.updateBook('walden', { ...WALDEN, title: 'Walking' });

      await expect(repository.createBook(WALDEN)).resolves.toMatchObject({ title: 'Walden' });
    });

    test('rejects the title and author of another book', async () => {
      await expect(repository.updateBook('emma', WALDEN)).rejects.toMatchObject({
        code: 'duplicateBook',
        existingBookId: 'walden',
      });
    });

    test('rejects an unknown id', async () => {
      await expect(repository.updateBook('unknown', WALDEN)).rejects.toMatchObject({
        code: 'bookNotFound',
      });
    });
  });

  describe('listBooks', () => {
    test('orders by updatedAt, then createdAt, then id, all descending', async () => {
      const books = [
        buildBook('a', { createdAt: 1, updatedAt: 5 }),
        buildBook('c', { createdAt: 1, updatedAt: 5 }),
        buildBook('b', { createdAt: 2, updatedAt: 5 }),
        buildBook('d', { createdAt: 1, updatedAt: 6 }),
      ];
      await restoreSilently(repository, { books, highlights: [] });

      expect(getIds(await repository.listBooks())).toEqual(['d', 'b', 'c', 'a']);
    });

    test('counts the highlights of each book', async () => {
      await seedLibrary(repository, [buildHighlight('a'), buildHighlight('b')]);

      expect(await repository.listBooks()).toMatchObject([
        { id: 'walden', highlightCount: 2 },
        { id: 'emma', highlightCount: 0 },
      ]);
    });
  });

  describe('deletion', () => {
    beforeEach(() =>
      seedLibrary(repository, [buildHighlight('a'), buildHighlight('b', { bookId: 'emma' })]),
    );

    test('deleteBook removes only that book', async () => {
      await repository.deleteBook('walden');

      expect(await repository.listBooks()).toMatchObject([{ id: 'emma', highlightCount: 1 }]);
    });

    test('deleteBook cascades to its highlights', async () => {
      await repository.deleteBook('walden');

      expect(await repository.getHighlight('a')).toBeNull();
    });

    test('deleteBook ignores an unknown id', async () => {
      await repository.deleteBook('unknown');

      expect(await repository.listBooks()).toHaveLength(2);
    });

    test('deleteAllData removes every book and highlight', async () => {
      await repository.deleteAllData();

      expect(await repository.listBooks()).toEqual([]);
      expect(await repository.getHighlight('b')).toBeNull();
    });
  });
});
