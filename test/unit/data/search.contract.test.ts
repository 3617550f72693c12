import type { LibraryRepository } from '@/data/LibraryRepository';

import {
  buildHighlight,
  buildHighlightInput,
  buildHighlights,
  getIds,
} from '../../support/records';
import { REPOSITORY_FACTORIES, seedLibrary } from './support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s', (_name, openRepository) => {
  let repository: LibraryRepository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  async function findIds(query: string): Promise<string[]> {
    return getIds((await repository.searchHighlights(query, 0, 10)).highlights);
  }

  describe('with 1,200 matches', () => {
    beforeEach(() => seedLibrary(repository, buildHighlights(1_200, { text: 'Walden pond.' })));

    test('stops counting above 1,000', async () => {
      expect((await repository.searchHighlights('pond', 0, 10)).totalCount).toBe(1_001);
    });

    test('reaches the last page', async () => {
      const { highlights, totalCount } = await repository.searchHighlights('pond', 1_195, 10);

      expect([highlights.length, totalCount]).toEqual([5, 1_200]);
    });
  });

  test.each([
    ['cafe', 'café'],
    ['café', 'Cafe\u0301'],
    ['istanbul', 'İstanbul'],
    ['ışık', 'IŞIK'],
    ['strasse', 'Straße'],
    ['елка', 'ёлка'],
    ['lodz', 'Łódź'],
    ['freude', 'Lebensfreude'],
    ['自由', '自由意志'],
    ["don't", 'don’t'],
    ['don’t', "don't"],
    ['50%', 'about 50% of them'],
    ['_', 'snake_case'],
    ['"no', 'she said "no"'],
    ['C++', 'written in C++'],
    ['\\', 'C:\\books'],
    ['a\0b', 'a\uFFFDb'],
    ['woods went', 'I went to the woods'],
  ])('%j finds %j', async (query, text) => {
    await seedLibrary(repository, [buildHighlight('a', { text })]);

    expect(await findIds(query)).toEqual(['a']);
  });

  test.each([
    ['50%', '500'],
    ['_', 'snake case'],
    ['*', 'anything'],
    ['"no', 'no'],
    ['C++', 'C'],
    ['a\0b', 'a'],
    ['woods pond', 'I went to the woods'],
    ['thewoods', 'I went to the woods'],
    ['하', '한국'],
    ['か', 'がく'],
    ['', 'anything'],
    [' \u0301 ', 'anything'],
  ])('%j does not find %j', async (query, text) => {
    await seedLibrary(repository, [buildHighlight('a', { text })]);

    expect(await repository.searchHighlights(query, 0, 10)).toEqual({
      highlights: [],
      totalCount: 0,
    });
  });

  test('finds words that are divided between the text and the note', async () => {
    await seedLibrary(repository, [buildHighlight('a', { text: 'woods', note: 'key idea' })]);

    expect(await findIds('idea woods')).toEqual(['a']);
  });

  test('accepts a query of 3,000 different words', async () => {
    const text = Array.from({ length: 3_000 }, (_, index) => `w${index}`).join(' ');
    await seedLibrary(repository, [buildHighlight('a', { text })]);

    expect(await findIds(text)).toEqual(['a']);
  });

  test.each([
    [0, ['d', 'a']],
    [2, ['e', 'c']],
    [4, ['b']],
    [6, []],
  ])('returns the page at offset %d, newest first, with the total', async (offset, expectedIds) => {
    await seedLibrary(repository, [
      buildHighlight('c'),
      buildHighlight('a', { createdAt: 2 }),
      buildHighlight('e'),
      buildHighlight('d', { createdAt: 3, bookId: 'emma' }),
      buildHighlight('b'),
      buildHighlight('other', { text: 'Unrelated.' }),
    ]);

    const { highlights, totalCount } = await repository.searchHighlights('simplify', offset, 2);

    expect({ ids: getIds(highlights), totalCount }).toEqual({ ids: expectedIds, totalCount: 5 });
  });

  describe('after a write', () => {
    beforeEach(() => seedLibrary(repository, [buildHighlight('a', { text: 'woods' })]));

    test('finds a new highlight', async () => {
      const { highlight } = await repository.createHighlight(buildHighlightInput({ text: 'pond' }));

      expect(await findIds('pond')).toEqual([highlight.id]);
    });

    test('finds an edited highlight by its new text only', async () => {
      await repository.updateHighlight('a', buildHighlightInput({ text: 'pond' }));

      expect([await findIds('pond'), await findIds('woods')]).toEqual([['a'], []]);
    });

    test('finds a reinserted highlight', async () => {
      await repository.reinsertHighlights([await repository.deleteHighlight('a')]);

      expect(await findIds('woods')).toEqual(['a']);
    });

    test.each([
      ['deleteHighlight', () => repository.deleteHighlight('a')],
      ['deleteBook', () => repository.deleteBook('walden')],
      ['deleteAllData', () => repository.deleteAllData()],
    ])('counts no match after %s', async (_method, write) => {
      await write();

      expect((await repository.searchHighlights('woods', 0, 10)).totalCount).toBe(0);
    });
  });
});
