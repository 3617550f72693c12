import type { BookInput } from '@/data/schemas';

/** The passage, and below it its author, title and page, as far as they are known. */
export function buildCitation(text: string, book: BookInput, pageLabel: string | null): string {
  const source = [book.author, book.title, pageLabel].filter(Boolean).join(', ');
  return `“${text}”\n— ${source}`;
}
