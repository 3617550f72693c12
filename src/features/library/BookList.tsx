import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { listDefaults } from '@/components/listDefaults';
import type { BookSummary } from '@/data/LibraryRepository';

import { BookRow } from './BookRow';

interface BookListProps {
  books: BookSummary[];
  header: ReactElement;
  onOpenBook(bookId: string): void;
}

export function BookList({ books, header, onOpenBook }: BookListProps) {
  return (
    <FlashList
      {...listDefaults}
      data={books}
      keyExtractor={(book) => book.id}
      renderItem={({ item }) => <BookRow book={item} onOpen={onOpenBook} />}
      ListHeaderComponent={header}
    />
  );
}
