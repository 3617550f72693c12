import { LIMITS, type Book, type Highlight } from '@/data/schemas';
import { formatIsoDate } from '@/lib/formatIsoDate';

import { compareByAge } from './compareByAge';
import { escapeExcerpt, escapeHeading, escapeNote } from './escapeMarkdown';
import type { ExportOptions } from './types';

const AFTER_LAST_PAGE = LIMITS.maxPage + 1;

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
  return pageDifference || compareByAge(first, second);
}

function buildHighlightSection({ text, note, page }: Highlight, options: ExportOptions): string {
  const quoteLines = escapeExcerpt(text).map((line) => (line === '' ? '>' : `> ${line}`));
  const blocks = [quoteLines.join('\n')];
  if (options.includeNotes && note !== '') blocks.push(escapeNote(note).join('\n'));
  if (options.includePages && page !== null) blocks.push(`— p. ${page}`);
  return blocks.join('\n\n');
}

/** Writes numbered highlights in page order, and then the others, oldest first. */
export function buildBookMarkdown(
  book: Book,
  highlights: Highlight[],
  options: ExportOptions,
): string {
  const frontMatter = buildFrontMatter(book, highlights.length, options.exportedAt);
  const body = [...highlights]
    .sort(compareByPage)
    .map((highlight) => buildHighlightSection(highlight, options))
    .join('\n\n---\n\n');
  return `${frontMatter}\n\n# ${escapeHeading(book.title)}\n\n${body}\n`;
}
