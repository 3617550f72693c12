/**
 * The React Native environment resolves `yaml` to its ESM build, which Jest cannot load.
 *
 * @jest-environment node
 */
import { parse as parseYaml } from 'yaml';

import { buildBookMarkdown } from '@/features/export/buildBookMarkdown';

import {
  ANONYMOUS_WALDEN,
  EXPORT_OPTIONS,
  LOS_ANGELES_EVENING,
  runInLosAngeles,
} from '../../support/exportFixtures';
import { buildHighlight } from '../../support/records';
import { parseExport } from './parseExport';

function exportHighlights(highlightFields, options = {}) {
  const highlights = highlightFields.map((fields, index) => buildHighlight(`id-${index}`, fields));
  return buildBookMarkdown(ANONYMOUS_WALDEN, highlights, { ...EXPORT_OPTIONS, ...options });
}

function exportBook(bookFields) {
  return buildBookMarkdown(
    { ...ANONYMOUS_WALDEN, ...bookFields },
    [buildHighlight('first')],
    EXPORT_OPTIONS,
  );
}

function parseBlocksAfterHeading(markdown) {
  return parseExport(markdown).blocks.slice(1);
}

function listExcerpts(markdown) {
  const quotes = parseExport(markdown).blocks.filter(({ type }) => type === 'block_quote');
  return quotes.map(({ text }) => text);
}

describe('layout', () => {
  test('writes front matter, a heading and blocks separated by blank lines', () => {
    const book = { ...ANONYMOUS_WALDEN, author: 'H. Thoreau' };
    const highlights = [
      buildHighlight('first', { text: 'One.\n\nTwo.', note: 'key idea', page: 12 }),
      buildHighlight('second', { text: 'Three.' }),
    ];

    expect(buildBookMarkdown(book, highlights, EXPORT_OPTIONS)).toBe(`---
title: "Walden"
author: "H. Thoreau"
exported: 2027-01-10
highlights: 2
---

# Walden

> One.
>
> Two.

key idea

— p. 12

---

> Three.
`);
  });

  test('omits notes when includeNotes is false', () => {
    const markdown = exportHighlights([{ note: 'key idea', page: 12 }], { includeNotes: false });

    expect(markdown).toMatch(/> Simplify, simplify.\n\n— p. 12\n$/);
  });

  test('omits page numbers when includePages is false', () => {
    const markdown = exportHighlights([{ note: 'key idea', page: 12 }], { includePages: false });

    expect(markdown).toMatch(/> Simplify, simplify.\n\nkey idea\n$/);
  });

  test('orders by page and age, with unnumbered highlights last', () => {
    const markdown = exportHighlights([
      { text: 'e', page: null, createdAt: 2 },
      { text: 'c', page: 10, createdAt: 4 },
      { text: 'd', page: null, createdAt: 1 },
      { text: 'b', page: 10, createdAt: 3 },
      { text: 'a', page: 9, createdAt: 5 },
    ]);

    expect(listExcerpts(markdown)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test("leaves the caller's array in its order", () => {
    const highlights = [
      buildHighlight('first', { page: 2 }),
      buildHighlight('second', { page: 1 }),
    ];

    buildBookMarkdown(ANONYMOUS_WALDEN, highlights, EXPORT_OPTIONS);

    expect(highlights.map(({ page }) => page)).toEqual([2, 1]);
  });

  test('dates the export in the local time zone', async () => {
    const markdown = await runInLosAngeles(() =>
      exportHighlights([{}], { exportedAt: LOS_ANGELES_EVENING }),
    );

    expect(markdown).toContain('\nexported: 2027-01-10\n');
  });
});

describe('excerpts', () => {
  test.each([
    'He was their [sic] friend.',
    'snake_case',
    'AT&T',
    '50%',
    'C#',
    'It cost $5 (about £4).',
    'A footnote* follows.',
    'x = 1, y < 2, z > 3',
    '3.5 miles, -2 degrees',
  ])('writes the prose %j unchanged', (text) => {
    expect(exportHighlights([{ text }])).toContain(`\n> ${text}\n`);
  });

  test.each([
    'One.\n\nTwo.',
    'One.\n\n\n\nTwo.',
    'Tyger Tyger,\nburning bright',
    '1984. A year',
    '1) First',
    '- Bonjour',
    '# 3',
    '> x',
    '---',
    'Title\n===',
    '[1]: Ibid.',
    '    four spaces',
    'Verse\n    indented',
    '2*3*4',
    'List<String>',
    '&copy;',
    '`x`',
    '~~x~~',
    '[a](b)',
    '![a](b)',
    'C:\\*',
  ])('renders %j as literal text', (text) => {
    expect(parseBlocksAfterHeading(exportHighlights([{ text }]))).toEqual([
      { type: 'block_quote', text },
    ]);
  });

  test('renders a Windows line ending as one line break', () => {
    expect(listExcerpts(exportHighlights([{ text: 'One\r\nTwo' }]))).toEqual(['One\nTwo']);
  });

  test.each([
    ['[[x]]', String.raw`\[\[x]]`],
    ['#tag', String.raw`\#tag`],
    ['==x==', String.raw`\=\=x\=\=`],
    ['%%', String.raw`\%\%`],
    ['$x$', String.raw`\$x\$`],
    ['$4-$9', String.raw`\$4-\$9`],
    ['The end ^id', String.raw`The end \^id`],
    ['~~x~~', String.raw`\~\~x\~\~`],
    ['[!note] x', String.raw`\[!note] x`],
    ['x[^1]', String.raw`x\[^1]`],
    ['^^x^^', String.raw`\^\^x\^\^`],
    ['{{x}}', String.raw`\{{x}}`],
    ['key:: value', String.raw`key:\: value`],
    ['|-|-|', String.raw`\|-|-|`],
  ])('disables the note tool syntax in %j', (text, expectedLine) => {
    expect(exportHighlights([{ text }])).toContain(`\n> ${expectedLine}\n`);
  });
});

describe('notes', () => {
  test('keeps the links and tags that the user typed', () => {
    expect(exportHighlights([{ note: '[[Tides]] #ch2' }])).toContain('\n\n[[Tides]] #ch2\n');
  });

  test('keeps a tag at the start of a line', () => {
    expect(exportHighlights([{ note: '#ch2' }])).toContain('\n\n#ch2\n');
  });

  test('disables an Obsidian comment, which would hide later highlights', () => {
    expect(exportHighlights([{ note: '%% later' }])).toContain('\n\n\\%\\% later\n');
  });

  test.each(['<!-- later', '```js', '~~~', '---', '[sic]: url'])(
    'renders the note %j as text and leaves the next highlight intact',
    (note) => {
      const markdown = exportHighlights([
        { text: 'First', note, createdAt: 1 },
        { text: 'Second [sic]', createdAt: 2 },
      ]);

      expect(parseBlocksAfterHeading(markdown)).toEqual([
        { type: 'block_quote', text: 'First' },
        { type: 'paragraph', text: note },
        { type: 'thematic_break', text: '' },
        { type: 'block_quote', text: 'Second [sic]' },
      ]);
    },
  );
});

describe.each([
  'Salt: A Life',
  '- Tides',
  '1984',
  'No',
  '#Tide',
  'Room #9',
  "'Salem's Lot",
  'The "Real" Thing',
  'C:\\new',
  'Learning C #',
])('the title %j', (title) => {
  test.each(['1.1', '1.2'] as const)('survives YAML %s, as does an empty author', (version) => {
    const { frontMatter } = parseExport(exportBook({ title, author: '' }));

    expect(parseYaml(frontMatter, { version })).toMatchObject({ title, author: '' });
  });

  test('is the complete heading', () => {
    expect(parseExport(exportBook({ title })).blocks[0]).toEqual({ type: 'heading', text: title });
  });
});

test('escapes the characters that YAML forbids or reads as line breaks', () => {
  expect(exportBook({ title: 'a\u007f\u0085\u2028b' })).toContain(
    String.raw`title: "a\u007f\u0085\u2028b"`,
  );
});
