import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { catalogQueryKeys } from '@/features/catalog/query-keys';
import type { SearchCriteria } from '@/features/catalog/search-criteria';
import { unwrapResponse } from '@/lib/api-client';
import type { SearchResults } from '@/lib/api-types.generated';
import { pagingOptions } from '@/lib/paging';
import { useRuntime } from '@/providers/runtime-provider';

type SearchData = InfiniteData<SearchResults>;
export type SearchQuery = UseInfiniteQueryResult<SearchData>;

export function useCatalogSearch(criteria: SearchCriteria): SearchQuery {
  const { api } = useRuntime();
  const { query, field, availableOnly } = criteria;

  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: catalogQueryKeys.search(criteria),
    queryFn: ({ pageParam, signal }): Promise<SearchResults> =>
      unwrapResponse(
        api.GET('/catalog', {
          params: { query: { q: query, field, availableOnly, page: pageParam } },
          signal,
        }),
      ),
    // The list does not flash a skeleton between keystrokes.
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });
}

/** Returns the criteria of the most recently fetched search that found something. */
export function findLastCachedSearch(queryClient: QueryClient): SearchCriteria | undefined {
  const [lastSearch] = queryClient
    .getQueryCache()
    .findAll({ queryKey: catalogQueryKeys.searches })
    .filter(({ queryKey }) => queryClient.getQueryData<SearchData>(queryKey)?.pages[0]?.totalCount)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  return lastSearch?.queryKey.at(-1) as SearchCriteria | undefined;
}
