import { QueryClient, useQueryClient } from '@tanstack/react-query';

/** The first element of every query key that reads books or highlights. */
export const LIBRARY_KEY = 'library';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Rows change only through writes, which invalidate them.
        staleTime: Infinity,
        // A screen that opens later must never start from outdated or deleted rows.
        gcTime: 0,
      },
    },
  });
}

/** Returns a function that awaits `write` and then refreshes the library's queries. */
export function useLibraryWrite() {
  const queryClient = useQueryClient();

  return async function finishWrite<Result>(write: Promise<Result>): Promise<Result> {
    const result = await write;
    await queryClient.invalidateQueries({ queryKey: [LIBRARY_KEY] });
    return result;
  };
}
