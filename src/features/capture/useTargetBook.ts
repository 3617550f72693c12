import { useBookQuery } from '@/data/queries/books';
import type { Book } from '@/data/schemas';
import { useSetting, useUpdateSettings } from '@/state/useSettings';

/** The book that saves go to. It is undefined until one is chosen, and after it is deleted. */
export function useTargetBook() {
  const updateSettings = useUpdateSettings();
  const targetBook = useBookQuery(useSetting('lastBookId')).data ?? undefined;
  return { targetBook, setTargetBook: (book: Book) => updateSettings({ lastBookId: book.id }) };
}
