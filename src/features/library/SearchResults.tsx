import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { listDefaults } from '@/components/listDefaults';
import { QueryFallback } from '@/components/QueryFallback';
import { TerminalMessage } from '@/components/TerminalMessage';
import { MAX_COUNTED_MATCHES, type BookSummary } from '@/data/LibraryRepository';
import { useHighlightSearchQuery } from '@/data/queries/search';
import type { Highlight } from '@/data/schemas';
import { parseSearchTerms } from '@/lib/searchTerms';
import { spacing } from '@/theme/layout';

import { BookRow } from './BookRow';
import { filterBooks } from './filterBooks';
import { SearchHitCard } from './SearchHitCard';

type ResultItem =
  | { type: 'caption'; key: string; label: string }
  | { type: 'book'; key: string; book: BookSummary }
  | { type: 'highlight'; key: string; highlight: Highlight };

interface SearchResultsProps {
  searchText: string;
  books: BookSummary[];
  onOpenBook(bookId: string): void;
  onOpenHighlight(highlightId: string): void;
}

export function SearchResults(props: SearchResultsProps) {
  const { searchText, books, onOpenBook, onOpenHighlight } = props;
  const { t } = useTranslation();
  const query = useHighlightSearchQuery(searchText);
  const answeredText = query.data?.searchText ?? '';
  const terms = useMemo(() => parseSearchTerms(answeredText), [answeredText]);

  if (!query.data || query.isError) return <QueryFallback query={query} />;

  const { highlights, totalCount } = query.data;
  const matchingBooks = filterBooks(books, terms);
  const items: ResultItem[] = [];
  if (matchingBooks.length > 0) {
    const label = t('search.books', { total: matchingBooks.length });
    items.push({ type: 'caption', key: 'books', label });
    for (const book of matchingBooks) items.push({ type: 'book', key: `book-${book.id}`, book });
  }
  if (totalCount > 0) {
    const caption = t('search.highlights', { total: Math.min(totalCount, MAX_COUNTED_MATCHES) });
    const label = totalCount > MAX_COUNTED_MATCHES ? `${caption}+` : caption;
    items.push({ type: 'caption', key: 'highlights', label });
    for (const highlight of highlights) {
      items.push({ type: 'highlight', key: `highlight-${highlight.id}`, highlight });
    }
  }

  if (items.length === 0) {
    return (
      <TerminalMessage
        title={t('search.noMatchTitle')}
        detail={t('search.noMatchDetail')}
        illustration={<Icon icon={SearchX} color="textSecondary" size={44} />}
      />
    );
  }

  function renderItem({ item }: { item: ResultItem }) {
    switch (item.type) {
      case 'caption':
        return (
          <AppText preset="caption" role="heading" style={styles.caption}>
            {item.label}
          </AppText>
        );
      case 'book':
        return <BookRow book={item.book} terms={terms} onOpen={onOpenBook} />;
      case 'highlight':
        return (
          <SearchHitCard
            highlight={item.highlight}
            bookTitle={books.find((book) => book.id === item.highlight.bookId)?.title}
            terms={terms}
            onOpen={onOpenHighlight}
          />
        );
    }
  }

  return (
    <FlashList
      {...listDefaults}
      // A new search starts at the top.
      key={answeredText}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
      testID="search-results"
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
