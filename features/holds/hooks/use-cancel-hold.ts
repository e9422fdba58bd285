import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { holdQueryKeys } from '@/features/holds/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { HoldResponse } from '@/lib/api-types.generated';
import { getHoldsQueryOptions, queryKeys } from '@/lib/queries';
import { showToast } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';

export function useCancelHold(): UseMutationResult<HoldResponse, Error, string> {
  const { api, queryClient } = useRuntime();

  return useMutation({
    mutationFn: (holdId: string) =>
      unwrapResponse(api.DELETE('/holds/{hold_id}', { params: { path: { hold_id: holdId } } })),
    onSuccess: ({ id, itemId, itemTitle }) => {
      queryClient.setQueryData(getHoldsQueryOptions(api).queryKey, (holds) =>
        holds?.filter((hold) => hold.id !== id),
      );
      if (itemId) queryClient.removeQueries({ queryKey: holdQueryKeys.itemState(itemId) });
      showToast({ type: 'success', title: 'Hold cancelled', message: itemTitle });
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.holds });
    },
  });
}
