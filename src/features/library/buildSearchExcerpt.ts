import { findMatchRanges } from '@/lib/searchTerms';

/** Short enough that the match falls on the first two lines of a narrow screen. */
const LEAD_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 400;

/** Returns the part of `text` around the first match of `terms`, or null if there is no match. */
export function buildSearchExcerpt(text: string, terms: string[]): string | null {
  const singleLineText = text.replace(/\s+/g, ' ');
  const [firstMatch] = findMatchRanges(singleLineText, terms);
  if (!firstMatch) return null;

  const precedingCharacters = Array.from(singleLineText.slice(0, firstMatch.start));
  const lead =
    precedingCharacters.length <= LEAD_LENGTH
      ? precedingCharacters.join('')
      : // Drops the word that the cut has broken.
        `…${precedingCharacters.slice(-LEAD_LENGTH).join('').replace(/^\S* /, '')}`;
  const remainder = Array.from(singleLineText.slice(firstMatch.start));
  const ellipsis = remainder.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return lead + remainder.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
