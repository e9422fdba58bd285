import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { catalogQueryKeys } from '@/features/catalog/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { ItemDetail } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

export function useItem(itemId: string): UseQueryResult<ItemDetail> {
  const { api } = useRuntime();

  return useQuery({
    queryKey: catalogQueryKeys.item(itemId),
    queryFn: () =>
      unwrapResponse(api.GET('/items/{item_id}', { params: { path: { item_id: itemId } } })),
    // Extending a loan or cancelling a hold changes the copies.
    staleTime: 0,
    meta: { persist: true },
  });
}
