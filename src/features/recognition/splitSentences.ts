import type { TextRange } from '@/lib/TextRange';

import { isSentenceBoundary } from './isSentenceBoundary';

/** Characters on each side of a terminator that the boundary rules read. */
const CONTEXT_LENGTH = 32;

const TERMINATOR_OR_PARAGRAPH_END = /[.!?…]+|[。？！]+|\n\s*\n/g;
const IDEOGRAPHIC_TERMINATORS = '。？！';
const IDEOGRAPHIC_SUFFIX = /^[」』）〉》】”’)\]]*/;
/** Closing quotes and brackets, French spaced guillemets, and footnote marks; then a space. */
const SUFFIX =
  /^(?:["'“”‘’«»‹›)\]*†‡⁰¹²³⁴-⁹]|[ \u00A0\u202F][»›](?=[\s.,;]|$)|\[\d+\]|\(\d+\))*\d{0,3}(?=\s|$)/;
const DECIMAL_NUMBER = /^\d\.\d$/;
/** A year can carry a footnote mark, so `1914.12` is not read as a decimal number. */
const YEAR_END = /(?:^|\s)(?:1\d|20)\d\d$/;

/** The offset at which the sentence from `start` ends, or null if it runs past this terminator. */
function findSentenceEnd(text: string, start: number, index: number, terminator: string) {
  const end = index + terminator.length;
  const following = text.slice(end, end + CONTEXT_LENGTH);
  if (terminator.startsWith('\n')) return end;
  if (IDEOGRAPHIC_TERMINATORS.includes(terminator.charAt(0))) {
    return end + (IDEOGRAPHIC_SUFFIX.exec(following)?.[0].length ?? 0);
  }

  const suffix = SUFFIX.exec(following)?.[0];
  if (suffix === undefined) return null;
  const before = text.slice(Math.max(start, index - CONTEXT_LENGTH), index).trimStart();
  if (DECIMAL_NUMBER.test(text.slice(index - 1, end + 1)) && !YEAR_END.test(before)) return null;
  const after = following.slice(suffix.length).trimStart();
  return isSentenceBoundary({ before, terminator, suffix, after }) ? end + suffix.length : null;
}

function trimRange(text: string, start: number, end: number): TextRange {
  const content = text.slice(start, end).trimStart();
  const contentStart = end - content.length;
  return { start: contentStart, end: contentStart + content.trimEnd().length };
}

/** Sorted ranges that cover every non-space character and neither start nor end with a space. */
export function splitSentences(text: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const match of text.matchAll(TERMINATOR_OR_PARAGRAPH_END)) {
    const end = findSentenceEnd(text, start, match.index, match[0]);
    if (end === null) continue;
    ranges.push(trimRange(text, start, end));
    start = end;
  }
  ranges.push(trimRange(text, start, text.length));
  return ranges.filter((range) => range.start < range.end);
}
