import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { QueryFallback } from '@/components/QueryFallback';
import { SearchInput } from '@/components/SearchInput';
import { useCurrentSheet } from '@/components/sheet/SheetContext';
import { SheetFooterSpacer } from '@/components/sheet/SheetFooter';
import { SheetFrame } from '@/components/sheet/SheetFrame';
import type { BookSummary } from '@/data/LibraryRepository';
import { useBooksQuery } from '@/data/queries/books';
import type { Book } from '@/data/schemas';
import { parseSearchTerms } from '@/lib/searchTerms';
import { useSheets } from '@/state/useSheets';
import { spacing } from '@/theme/layout';

import { filterBooks } from './filterBooks';
import { NewBookSheet } from './NewBookSheet';

/** A list up to this length is quicker to scan than to filter. */
const MAX_UNFILTERED_BOOK_COUNT = 7;

interface BookPickerSheetProps {
  selectedBookId: string | null;
  onPick(book: Book): void;
}

export function BookPickerSheet({ selectedBookId, onPick }: BookPickerSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { openSheet } = useSheets();
  const query = useBooksQuery();
  const [filterText, setFilterText] = useState('');
  const books = query.data ?? [];
  const matchingBooks = filterBooks(books, parseSearchTerms(filterText));

  function pickBook(book: Book) {
    closeSheet();
    onPick(book);
  }

  function pickExistingBook(bookId: string) {
    const book = books.find(({ id }) => id === bookId);
    if (book) pickBook(book);
  }

  function openForm() {
    openSheet(
      'newBook',
      <NewBookSheet
        initialTitle={matchingBooks.length === 0 ? filterText.trim() : ''}
        onCreated={pickBook}
        existingBookLabel={t('bookForm.useExisting')}
        onChooseExistingBook={pickExistingBook}
      />,
    );
  }

  const header = (
    <View style={styles.header}>
      <AppText preset="terminal" role="heading">
        {t('bookPicker.title')}
      </AppText>
      {books.length > MAX_UNFILTERED_BOOK_COUNT && (
        <SearchInput
          label={t('bookPicker.filter')}
          value={filterText}
          onChangeText={setFilterText}
          testID="book-filter-input"
        />
      )}
    </View>
  );

  const emptyContent = query.data ? (
    <AppText color="textSecondary">
      {t(books.length === 0 ? 'bookPicker.empty' : 'bookPicker.noMatch')}
    </AppText>
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <SheetFrame
      footer={
        <Button
          variant={matchingBooks.length === 0 ? 'primary' : 'secondary'}
          label={t('library.newBook')}
          onPress={openForm}
          testID="picker-new-book-button"
        />
      }
    >
      <BottomSheetFlatList
        data={matchingBooks}
        keyExtractor={(book: BookSummary) => book.id}
        renderItem={({ item: book }: { item: BookSummary }) => (
          <ChoiceRow
            label={book.title}
            detail={book.author}
            illustration={<BookCover book={book} width={32} />}
            isChecked={book.id === selectedBookId}
            onPress={() => pickBook(book)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={SheetFooterSpacer}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md, gap: spacing.md },
});
