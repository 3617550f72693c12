/**
 * The React Native environment resolves `yaml` to its ESM build, which Jest cannot load.
 *
 * @jest-environment node
 */
import fc from 'fast-check';
import { parse as parseYaml } from 'yaml';

import { buildBookMarkdown } from '@/features/export/buildBookMarkdown';

import { ANONYMOUS_WALDEN, EXPORT_OPTIONS } from '../../support/exportFixtures';
import { buildHighlight } from '../../support/records';
import { parseExport } from './parseExport';

const RUN_OPTIONS = { seed: 1984, numRuns: 2000 };

const SYNTAX_FRAGMENTS = [
  ...'\\`*_{}[]()<>#+-.!|~=%$^&;:"\'@/?1aé雨😀 \t\n\u00a0\u3000\u2028\u0085\f',
  ...['\n\n', '    ', '---', '```', '~~~', '<!--', '<a>', '<1@a.b>', '&amp;', '&#35;'],
  ...['1. ', '1) ', '- ', '# ', ' #', '[a]', '[a]: b', '](b)', '[[', ']]', '**', '__'],
];

const savedText = fc
  .oneof(
    {
      weight: 9,
      arbitrary: fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), maxLength: 14 }),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  )
  .map((text) => text.trim())
  .filter((text) => text !== '' && !text.includes('\0') && !text.includes('\r'));

function exportBook(bookFields, highlightFields = {}) {
  const highlights = [buildHighlight('first', highlightFields)];
  return buildBookMarkdown({ ...ANONYMOUS_WALDEN, ...bookFields }, highlights, EXPORT_OPTIONS);
}

test('an excerpt renders as one blockquote with the saved text', () => {
  const property = fc.property(savedText, (text) => {
    expect(parseExport(exportBook({}, { text })).blocks.slice(1)).toEqual([
      { type: 'block_quote', text },
    ]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('a note renders as paragraphs with the saved text, followed by the page', () => {
  const property = fc.property(savedText, (note) => {
    const blocks = parseExport(exportBook({}, { note, page: 12 })).blocks.slice(2);

    expect(blocks.filter(({ type }) => type !== 'paragraph')).toEqual([]);
    expect(blocks.map(({ text }) => text).join('\n\n')).toBe(`${note}\n\n— p. 12`);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('the heading renders as the saved title', () => {
  const property = fc.property(savedText, (title) => {
    expect(parseExport(exportBook({ title })).blocks[0]).toEqual({ type: 'heading', text: title });
  });

  fc.assert(property, RUN_OPTIONS);
});

test.each(['1.1', '1.2'] as const)('YAML %s returns the saved title and author', (version) => {
  const property = fc.property(savedText, savedText, (title, author) => {
    const { frontMatter } = parseExport(exportBook({ title, author }));

    expect(parseYaml(frontMatter, { version })).toMatchObject({ title, author, highlights: 1 });
  });

  fc.assert(property, { ...RUN_OPTIONS, numRuns: 500 });
});

test('no closing bracket or parenthesis is escaped, because Logseq would read a formula', () => {
  const textWithoutBackslash = savedText.filter((text) => !text.includes('\\'));
  const property = fc.property(textWithoutBackslash, (text) => {
    expect(exportBook({}, { text, note: text })).not.toMatch(/\\[\])]/);
  });

  fc.assert(property, RUN_OPTIONS);
});
