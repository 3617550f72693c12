import { compareOldestFirst } from '@/data/compareRecords';
import { LIMITS, type Book, type Highlight } from '@/data/schemas';
import { formatIsoDate } from '@/lib/formatIsoDate';

import { escapeExcerpt, escapeHeading, escapeNote } from './escapeMarkdown';
import type { ExportOptions } from './types';

const AFTER_LAST_PAGE = LIMITS.maxPage + 1;
const HIGHLIGHTS_PER_PART = 250;
const SECTION_SEPARATOR = '\n\n---\n\n';

/** Characters that JSON leaves raw, but that YAML forbids or, in version 1.1, reads as a break. */
const YAML_UNPRINTABLE = /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g;

function quoteYamlString(value: string): string {
  return JSON.stringify(value).replace(
    YAML_UNPRINTABLE,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function buildFrontMatter(book: Book, highlightCount: number, exportedAt: Date): string {
  return [
    '---',
    `title: ${quoteYamlString(book.title)}`,
    `author: ${quoteYamlString(book.author)}`,
    `exported: ${formatIsoDate(exportedAt)}`,
    `highlights: ${highlightCount}`,
    '---',
  ].join('\n');
}

function compareByPage(first: Highlight, second: Highlight): number {
  const pageDifference = (first.page ?? AFTER_LAST_PAGE) - (second.page ?? AFTER_LAST_PAGE);
  return pageDifference || compareOldestFirst(first, second);
}

function buildHighlightSection({ text, note, page }: Highlight, options: ExportOptions): string {
  const quoteLines = escapeExcerpt(text).map((line) => (line === '' ? '>' : `> ${line}`));
  const blocks = [quoteLines.join('\n')];
  if (options.includeNotes && note !== '') blocks.push(escapeNote(note).join('\n'));
  if (options.includePages && page !== null) blocks.push(`— p. ${page}`);
  return blocks.join('\n\n');
}

/** Yields the text of `buildBookMarkdown` in parts, so that the caller can pause between them. */
export function* generateMarkdownParts(
  book: Book,
  highlights: Highlight[],
  options: ExportOptions,
): Generator<string> {
  const frontMatter = buildFrontMatter(book, highlights.length, options.exportedAt);
  yield `${frontMatter}\n\n# ${escapeHeading(book.title)}\n\n`;

  const sortedHighlights = [...highlights].sort(compareByPage);
  for (let start = 0; start < sortedHighlights.length; start += HIGHLIGHTS_PER_PART) {
    const sections = sortedHighlights
      .slice(start, start + HIGHLIGHTS_PER_PART)
      .map((highlight) => buildHighlightSection(highlight, options));
    yield (start === 0 ? '' : SECTION_SEPARATOR) + sections.join(SECTION_SEPARATOR);
  }
  yield '\n';
}

/** Writes numbered highlights in page order, and then the others, oldest first. */
export function buildBookMarkdown(
  book: Book,
  highlights: Highlight[],
  options: ExportOptions,
): string {
  return Array.from(generateMarkdownParts(book, highlights, options)).join('');
}
