import { normalizeSearchText } from '@/lib/normalizeSearchText';

import type { Highlight } from './schemas';

/** No search term contains whitespace, so none matches across the text and the note. */
export function createSearchText({ text, note }: Highlight): string {
  return normalizeSearchText(`${text}\n${note}`);
}
