import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';
import { useCurrentSheet } from '@/components/sheet/SheetContext';
import type { BookSummary } from '@/data/LibraryRepository';
import { useBookMutations } from '@/data/queries/books';
import { useMessages } from '@/state/useMessages';
import { useSheets } from '@/state/useSheets';

import { BookFormSheet } from './BookFormSheet';

interface EditBookSheetProps {
  book: BookSummary;
  onOpenBook(bookId: string): void;
}

export function EditBookSheet({ book, onOpenBook }: EditBookSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { openSheet } = useSheets();
  const { showToast, showError } = useMessages();
  const { updateBook, deleteBook } = useBookMutations();
  const { id, title, author, highlightCount } = book;

  async function handleDelete() {
    try {
      await deleteBook(id);
      closeSheet();
      // Replacing the visible toast also ends a pending Undo offer.
      showToast({ title: t('bookForm.deleted'), detail: title });
    } catch (error) {
      showError(error);
    }
  }

  function confirmDelete() {
    openSheet(
      'deleteBook',
      <ConfirmationSheet
        title={t('bookForm.deleteTitle')}
        detail={
          highlightCount === 0
            ? t('bookForm.deleteEmpty', { title })
            : t('bookForm.deleteDetail', { title, count: highlightCount })
        }
        cancelLabel={t('common.cancel')}
        confirmLabel={t('common.delete')}
        onConfirm={handleDelete}
      />,
    );
  }

  return (
    <BookFormSheet
      title={t('bookForm.editTitle')}
      initialInput={{ title, author }}
      onSubmit={(input) => updateBook(id, input)}
      existingBookLabel={t('bookForm.openExisting')}
      onChooseExistingBook={onOpenBook}
    >
      <Button
        variant="plainDanger"
        icon={Trash2}
        label={t('bookForm.delete')}
        onPress={confirmDelete}
        testID="delete-book-button"
      />
    </BookFormSheet>
  );
}
