import { useTranslation } from 'react-i18next';

import { useBookMutations } from '@/data/queries/books';
import type { Book, BookInput } from '@/data/schemas';
import { useUpdateSettings } from '@/state/useSettings';

import { BookFormSheet } from './BookFormSheet';

interface NewBookSheetProps {
  initialTitle?: string;
  onCreated?(book: Book): void;
  existingBookLabel: string;
  onChooseExistingBook(bookId: string): void;
}

export function NewBookSheet({ initialTitle = '', onCreated, ...props }: NewBookSheetProps) {
  const { t } = useTranslation();
  const { createBook } = useBookMutations();
  const updateSettings = useUpdateSettings();

  async function handleSubmit(input: BookInput) {
    const book = await createBook(input);
    updateSettings({ lastBookId: book.id });
    onCreated?.(book);
  }

  return (
    <BookFormSheet
      {...props}
      title={t('bookForm.newTitle')}
      initialInput={{ title: initialTitle, author: '' }}
      onSubmit={handleSubmit}
    />
  );
}
