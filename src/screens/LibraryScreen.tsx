import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ButtonRow';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useBooksQuery } from '@/data/queries/books';
import { ExportAllButton } from '@/features/export/ExportAllButton';
import { ExportProgress } from '@/features/export/ExportProgress';
import { BookList } from '@/features/library/BookList';
import { EmptyLibrary } from '@/features/library/EmptyLibrary';
import { LibraryHeading } from '@/features/library/LibraryHeading';
import { LibrarySearchInput } from '@/features/library/LibrarySearchInput';
import { NewBookButton } from '@/features/library/NewBookButton';
import { SearchResults } from '@/features/library/SearchResults';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/layout';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>) {
  const booksQuery = useBooksQuery();
  const books = booksQuery.data ?? [];
  const [searchText, setSearchText] = useState('');

  const openBook = useCallback(
    (bookId: string) => navigation.navigate('BookDetail', { bookId }),
    [navigation],
  );
  const openHighlight = useCallback(
    (highlightId: string) => navigation.navigate('HighlightEdit', { highlightId }),
    [navigation],
  );

  const actions = (
    <View style={styles.actions}>
      <ButtonRow>
        <NewBookButton onOpenBook={openBook} />
        <ExportAllButton books={books} />
      </ButtonRow>
      <ExportProgress />
    </View>
  );

  function renderContent() {
    if (!booksQuery.isSuccess) return <QueryFallback query={booksQuery} />;
    if (books.length === 0) {
      return <EmptyLibrary header={actions} onScan={() => navigation.navigate('Scan')} />;
    }
    if (searchText === '') return <BookList books={books} header={actions} onOpenBook={openBook} />;
    return (
      <SearchResults
        searchText={searchText}
        books={books}
        onOpenBook={openBook}
        onOpenHighlight={openHighlight}
      />
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <LibraryHeading books={books} />
        {books.length > 0 && <LibrarySearchInput onSearch={setSearchText} />}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.sm },
});
