import fc from 'fast-check';

import { buildFileNames } from '@/features/export/buildFileNames';

import { ANONYMOUS_WALDEN } from '../../support/exportFixtures';

/** The first title belongs to the oldest book. */
function buildBooks(titles: string[]) {
  return titles.map((title, index) => ({
    ...ANONYMOUS_WALDEN,
    id: `book-${index}`,
    title,
    createdAt: index,
  }));
}

test('joins the title and the author', () => {
  expect(buildFileNames([{ ...ANONYMOUS_WALDEN, author: 'H. Thoreau' }])).toEqual([
    'Walden - H. Thoreau.md',
  ]);
});

test.each([
  ['no author', 'Beowulf', 'Beowulf.md'],
  ['forbidden characters', 'a/\\:*?"<>|b', 'a_________b.md'],
  ['a control character', 'Tab\there', 'Tab_here.md'],
  ['an unpaired surrogate', 'a\ud83db', 'a_b.md'],
  ['leading dots', '...And Rain', 'And Rain.md'],
  ['trailing dots and spaces', 'Etc. .', 'Etc.md'],
  ['nothing left', '...', 'Untitled.md'],
  ['a Windows device name', 'CON', '_CON.md'],
  ['a device name before a dot', 'Con. Air', '_Con. Air.md'],
  ['a device name left by the cut', `Nul${' '.repeat(130)}x`, '_Nul.md'],
  ['a word that starts like a device name', 'Contact', 'Contact.md'],
  ['130 letters', 'a'.repeat(130), `${'a'.repeat(117)}.md`],
  ['120 CJK characters', '雨'.repeat(120), `${'雨'.repeat(84)}.md`],
  ['70 emoji', '😀'.repeat(70), `${'😀'.repeat(58)}.md`],
  ['a space at the cut', `${'a'.repeat(116)} b`, `${'a'.repeat(116)}.md`],
])('names a title with %s', (_description, title, expectedName) => {
  expect(buildFileNames(buildBooks([title]))).toEqual([expectedName]);
});

test.each([
  ['case', ['Why?', 'WHY*'], ['Why_.md', 'WHY_ (2).md']],
  ['normalization form', ['Caf\u00e9', 'Cafe\u0301'], ['Café.md', 'Café (2).md']],
  ['replaced characters', ['Q?', 'Q*', 'Q:'], ['Q_.md', 'Q_ (2).md', 'Q_ (3).md']],
  ['a literal suffix', ['Q?', 'Q*', 'Q_ (2)'], ['Q_.md', 'Q_ (2).md', 'Q_ (2) (2).md']],
  [
    'text after the cut',
    [`${'a'.repeat(130)}1`, `${'a'.repeat(130)}2`],
    [`${'a'.repeat(117)}.md`, `${'a'.repeat(113)} (2).md`],
  ],
])('separates titles that differ only in %s', (_description, titles, expectedNames) => {
  expect(buildFileNames(buildBooks(titles))).toEqual(expectedNames);
});

test('gives the plain name to the older book, whatever the input order', () => {
  const newestFirst = buildBooks(['Q?', 'Q*']).reverse();

  expect(buildFileNames(newestFirst)).toEqual(['Q_ (2).md', 'Q_.md']);
});

describe('for any titles', () => {
  const RUN_OPTIONS = { seed: 1984, numRuns: 300 };
  const fragments = [
    ...'aA.?* \n😀',
    'CON',
    ' (2)',
    '雨'.repeat(41),
    '😀'.repeat(29),
    'a'.repeat(57),
  ];
  const title = fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 5 });
  const books = fc.array(title, { minLength: 1, maxLength: 12 }).map(buildBooks);

  test('names are distinct ignoring case', () => {
    const property = fc.property(books, (library) => {
      const names = buildFileNames(library).map((name) => name.toLowerCase());

      expect(new Set(names).size).toBe(library.length);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  test('names are valid on common file systems', () => {
    const property = fc.property(books, (library) => {
      for (const name of buildFileNames(library)) {
        expect(name.length).toBeLessThanOrEqual(120);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(name).toMatch(/^[^. ].*(?<![. ])\.md$/);
        expect(name).not.toMatch(/[?*\p{Cc}\p{Cs}]|^con *\./iu);
      }
    });

    fc.assert(property, RUN_OPTIONS);
  });

  test('a newer book renames no older one', () => {
    const property = fc.property(books, (library) => {
      expect(buildFileNames(library).slice(0, -1)).toEqual(buildFileNames(library.slice(0, -1)));
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
