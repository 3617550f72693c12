import { useQuery } from '@tanstack/react-query';

import type { BookSummary, LibraryRepository } from '../LibraryRepository';
import type { BookInput } from '../schemas';
import { LIBRARY_KEY, useLibraryWrite } from './queryClient';
import { useRepository } from './repositoryContext';

function getBooksQuery(repository: LibraryRepository) {
  return { queryKey: [LIBRARY_KEY, 'books'], queryFn: () => repository.listBooks() };
}

export function useBooksQuery() {
  return useQuery(getBooksQuery(useRepository()));
}

/** Its data is null if no book has `bookId`. */
export function useBookQuery(bookId: string | null) {
  return useQuery({
    ...getBooksQuery(useRepository()),
    select: (books: BookSummary[]) => books.find((book) => book.id === bookId) ?? null,
  });
}

export function useBookMutations() {
  const repository = useRepository();
  const finishWrite = useLibraryWrite();

  return {
    createBook: (input: BookInput) => finishWrite(repository.createBook(input)),
    updateBook: (bookId: string, input: BookInput) =>
      finishWrite(repository.updateBook(bookId, input)),
    deleteBook: (bookId: string) => finishWrite(repository.deleteBook(bookId)),
  };
}
