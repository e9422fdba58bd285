import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Saves the data for offline use. */
      persist?: boolean;
      /** New data causes no write. It is saved with other data, or on leaving the foreground. */
      isPolled?: boolean;
      /** Exempts the query from eviction when the offline cache is full. */
      isPinned?: boolean;
      /** The data is the same for every member, so sign-out keeps it. */
      isPublic?: boolean;
    };
    mutationMeta: {
      /** The caller displays the error itself. */
      skipErrorToast?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' fails a request at once. The default would queue it until reconnection.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        // The offline cache evicts by count and size instead of by age.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the stale queries that are on screen. Requests in flight continue. */
export function refetchStaleQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

/** Discards the data and the requests in flight of every query that is not public. */
export function resetMemberQueries(queryClient: QueryClient): void {
  const queries = queryClient.getQueryCache().findAll({ predicate: ({ meta }) => !meta?.isPublic });
  // Unlike queryClient.resetQueries, this sends no request: observers are enabled until they render.
  queries.forEach((query) => query.reset());
}
