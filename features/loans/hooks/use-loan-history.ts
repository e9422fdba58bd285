import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { loanQueryKeys } from '@/features/loans/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { HistoryPage } from '@/lib/api-types.generated';
import { pagingOptions } from '@/lib/paging';
import { useRuntime } from '@/providers/runtime-provider';

/** `year` is the year of the check-out, or null for all years. */
export function useLoanHistory(
  year: number | null,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { api } = useRuntime();

  return useInfiniteQuery({
    ...pagingOptions,
    queryKey: loanQueryKeys.history(year),
    queryFn: ({ pageParam }): Promise<HistoryPage> =>
      unwrapResponse(api.GET('/me/history', { params: { query: { year, page: pageParam } } })),
    meta: { persist: true },
  });
}
