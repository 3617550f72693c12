import { normalizeSearchText } from '@/lib/normalizeSearchText';

import type { Highlight } from './schemas';

/** No search term contains whitespace, so the distinct words suffice, and are faster to scan. */
export function createSearchText({ text, note }: Highlight): string {
  const words = normalizeSearchText(`${text} ${note}`).match(/\S+/g);
  return Array.from(new Set(words)).join(' ');
}
