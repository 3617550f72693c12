import { normalizeSearchText } from '@/lib/normalizeSearchText';

import type { Highlight } from './schemas';

/**
 * No search term contains whitespace, so the distinct words suffice, in any order. Short words come
 * first: they are the frequent ones, and a scan stops at the first occurrence of a term.
 */
export function createSearchText({ text, note }: Highlight): string {
  const words = normalizeSearchText(`${text} ${note}`).match(/\S+/g);
  return Array.from(new Set(words))
    .sort((left, right) => left.length - right.length)
    .join(' ');
}
