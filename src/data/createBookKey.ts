import type { BookInput } from './schemas';

/**
 * Two books are the same if their keys are equal. The key ignores case, Unicode normalization form
 * and repeated whitespace, but not accents. SQLite's NOCASE folds only ASCII.
 *
 * The books table stores this function's output: a change to it needs a migration.
 */
export function createBookKey({ title, author }: BookInput): string {
  return `${foldText(title)}\n${foldText(author)}`;
}

function foldText(text: string): string {
  // Both conversions are needed to equate ß, ẞ and SS. Turkish İ decomposes to I and U+0307.
  return text
    .normalize('NFD')
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I')
    .replace(/\s+/g, ' ');
}
