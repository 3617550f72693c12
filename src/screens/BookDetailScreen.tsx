import Pencil from 'lucide-react-native/icons/pencil';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { BookSummary } from '@/data/LibraryRepository';
import { useBookQuery } from '@/data/queries/books';
import { useBookHighlightsQuery } from '@/data/queries/highlights';
import { ExportBookButton } from '@/features/export/ExportBookButton';
import { HighlightList } from '@/features/highlights/HighlightList';
import { BookHeading } from '@/features/library/BookHeading';
import { EditBookSheet } from '@/features/library/EditBookSheet';
import type { StackScreenProps } from '@/navigation/types';
import { useUpdateSettings } from '@/state/useSettings';
import { useSheets } from '@/state/useSheets';

/** Beyond this scroll offset the heading is out of view, and the top bar names the book. */
const BAR_TITLE_OFFSET = 40;

export function BookDetailScreen({ navigation, route }: StackScreenProps<'BookDetail'>) {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const updateSettings = useUpdateSettings();
  const bookQuery = useBookQuery(bookId);
  const highlightsQuery = useBookHighlightsQuery(bookId);
  const book = bookQuery.data;
  const [isScrolled, setIsScrolled] = useState(false);
  const hasBarTitle = isScrolled && book?.highlightCount !== 0;

  useEffect(() => {
    const isDeleted = book === null;
    if (isDeleted) navigation.goBack();
  }, [book, navigation]);

  const openHighlight = useCallback(
    (highlightId: string) => navigation.navigate('HighlightEdit', { highlightId }),
    [navigation],
  );

  function editBook(currentBook: BookSummary) {
    const openOtherBook = (otherId: string) =>
      navigation.replace('BookDetail', { bookId: otherId });
    openSheet('editBook', <EditBookSheet book={currentBook} onOpenBook={openOtherBook} />);
  }

  function scanIntoBook() {
    updateSettings({ lastBookId: bookId });
    navigation.navigate('BookCamera', { bookId });
  }

  const footer = book && (
    <BottomBar>
      {book.highlightCount === 0 && <AppText preset="metadata">{t('export.nothing')}</AppText>}
      <ButtonRow>
        <ExportBookButton book={book} />
        <Button
          variant="primary"
          icon={ScanText}
          label={t('bookDetail.scan')}
          onPress={scanIntoBook}
          testID="scan-into-book-button"
        />
      </ButtonRow>
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={hasBarTitle ? book?.title : undefined} onBack={navigation.goBack}>
        {book && (
          <IconButton
            icon={Pencil}
            label={t('bookForm.editTitle')}
            onPress={() => editBook(book)}
            testID="edit-book-button"
          />
        )}
      </TopBar>
      {book && highlightsQuery.isSuccess ? (
        <HighlightList
          highlights={highlightsQuery.data}
          header={<BookHeading book={book} highlights={highlightsQuery.data} />}
          onOpenHighlight={openHighlight}
          onScroll={(offset) => setIsScrolled(offset > BAR_TITLE_OFFSET)}
        />
      ) : (
        <QueryFallback query={book ? highlightsQuery : bookQuery} />
      )}
    </Screen>
  );
}
