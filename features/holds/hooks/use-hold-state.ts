import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { holdQueryKeys } from '@/features/holds/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { HoldStateResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

export function useHoldState(itemId: string): UseQueryResult<HoldStateResponse> {
  const { api } = useRuntime();

  return useQuery({
    queryKey: holdQueryKeys.itemState(itemId),
    // `signal` lets sign-in cancel a guest's request, whose answer would be wrong for the member.
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/items/{item_id}/hold-state', { params: { path: { item_id: itemId } }, signal }),
      ),
    // Any loan or hold action can change the answer.
    staleTime: 0,
    meta: { persist: true },
  });
}
