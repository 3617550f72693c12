import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSheets } from '@/state/useSheets';

import { NewBookSheet } from './NewBookSheet';

export function NewBookButton({ onOpenBook }: { onOpenBook(bookId: string): void }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function openForm() {
    openSheet(
      'newBook',
      <NewBookSheet
        existingBookLabel={t('bookForm.openExisting')}
        onChooseExistingBook={onOpenBook}
      />,
    );
  }

  return <Button label={t('library.newBook')} onPress={openForm} testID="new-book-button" />;
}
