import fc from 'fast-check';

import { normalizeSearchText } from '@/lib/normalizeSearchText';
import { findMatchRanges, matchesSearchTerms, parseSearchTerms } from '@/lib/searchTerms';

function findMatchedTexts(text: string, query: string): string[] {
  return findMatchRanges(text, parseSearchTerms(query)).map(({ start, end }) =>
    text.slice(start, end),
  );
}

describe('parseSearchTerms', () => {
  test('returns the distinct normalized words', () => {
    expect(parseSearchTerms(' Café\u3000NOIR\ncafe ')).toEqual(['cafe', 'noir']);
  });

  test('returns no term for a blank query', () => {
    expect(parseSearchTerms(' \t')).toEqual([]);
  });

  test('uses the first 500 code points of a long query', () => {
    expect(parseSearchTerms(`a${'📚'.repeat(600)}`)).toEqual([`a${'📚'.repeat(499)}`]);
  });
});

describe('matchesSearchTerms', () => {
  test.each([
    ['zola emile', true],
    ['germ', true],
    ['', true],
    ['zola hugo', false],
  ])('for the query %j returns %s', (query, expected) => {
    expect(matchesSearchTerms('Germinal Émile Zola', parseSearchTerms(query))).toBe(expected);
  });
});

describe('findMatchRanges', () => {
  test.each([
    ['Die Straße ist lang', 'strasse lang', ['Straße', 'lang']],
    ['Straßenbahn', 'bahn', ['bahn']],
    ['Straße', 'stras', ['Straß']],
    ['İİİ İstanbul’da', 'stanbul', ['stanbul']],
    ['the ﬁrst ﬂoor', 'irst oor', ['ﬁrst', 'oor']],
    ['Cafe\u0301s', 'cafe', ['Cafe\u0301']],
    ['e\u0301e\u0301x', 'x', ['x']],
    ['ΟΔΟΣ', 'οδος', ['ΟΔΟΣ']],
    ['мои\u0306 мои', 'мой', ['мои\u0306']],
    ['대한민국', '한민', ['한민']],
    ['대한민국'.normalize('NFD'), '민', ['민'.normalize('NFD')]],
    ['한국', '하', []],
    ['か\u3099くせい', 'がく', ['か\u3099く']],
    ['ｶﾞｸｾｲ', 'セイ', ['ｾｲ']],
    ['ｶﾞｸｾｲ', 'ガ', ['ｶﾞ']],
    ['がく', 'か', []],
    ['📚📖x', '📖', ['📖']],
    ['har\u00ADbour', 'harbour', ['har\u00ADbour']],
    ['I don’t', "don't", ['don’t']],
    ['C++ and C', 'c++', ['C++']],
    ['anything', '', []],
  ])('in %j marks the query %j as %j', (text, query, expected) => {
    expect(findMatchedTexts(text, query)).toEqual(expected);
  });

  test('sorts the occurrences of all terms', () => {
    expect(findMatchRanges('b a b', ['a', 'b'])).toEqual([
      { start: 0, end: 1 },
      { start: 2, end: 3 },
      { start: 4, end: 5 },
    ]);
  });

  test.each([
    ['overlapping terms', 'freude', 'freu eude'],
    ['adjacent terms', 'Lebensfreude', 'freude lebens'],
    ['overlapping occurrences', 'aaa', 'aa'],
  ])('merges %s', (_case, text, query) => {
    expect(findMatchRanges(text, parseSearchTerms(query))).toEqual([
      { start: 0, end: text.length },
    ]);
  });

  test('marks a word exactly after any prefix', () => {
    const character = fc.constantFrom(
      ...'aßİΣﬁ½㍿й한ㄱㅏがｶﾞ📚´ \u0301\u0306\u0323\u00AD\u1100\u1161\u11A8\u3099\u0BC6\u0BBE',
    );

    fc.assert(
      fc.property(fc.string({ unit: character }), (prefix) => {
        expect(findMatchRanges(`${prefix}xyz!`, ['xyz'])).toEqual([
          { start: prefix.length, end: prefix.length + 3 },
        ]);
      }),
      { seed: 1984, numRuns: 1_000 },
    );
  });

  test('marks text that contains every term of a matching query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const markedText = normalizeSearchText(findMatchedTexts(text, text).join(' '));

        expect(parseSearchTerms(text).filter((term) => !markedText.includes(term))).toEqual([]);
      }),
      { seed: 1984, numRuns: 1_000 },
    );
  });
});
