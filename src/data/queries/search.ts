import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { LIBRARY_KEY } from './queryClient';
import { useRepository } from './repositoryContext';

export const SEARCH_PAGE_SIZE = 30;

/**
 * Each search text has its own query, so a slow result never replaces a newer one. The previous
 * result stays visible meanwhile, and `data.searchText` names the text that it answers.
 */
export function useHighlightSearchQuery(searchText: string) {
  const repository = useRepository();
  return useInfiniteQuery({
    queryKey: [LIBRARY_KEY, 'search', searchText],
    queryFn: async ({ pageParam: offset }) => ({
      searchText,
      ...(await repository.searchHighlights(searchText, offset, SEARCH_PAGE_SIZE)),
    }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) => {
      const nextOffset = lastOffset + SEARCH_PAGE_SIZE;
      return nextOffset < lastPage.totalCount ? nextOffset : null;
    },
    select: ({ pages }) => ({
      searchText: pages[0]?.searchText ?? '',
      totalCount: pages[0]?.totalCount ?? 0,
      highlights: pages.flatMap((page) => page.highlights),
    }),
    placeholderData: keepPreviousData,
  });
}
