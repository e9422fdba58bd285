import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { holdQueryKeys } from '@/features/holds/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { HoldResponse } from '@/lib/api-types.generated';
import { queryKeys } from '@/lib/queries';
import { showToast } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';

export function usePlaceHold(itemId: string): UseMutationResult<HoldResponse, Error, void> {
  const { api, queryClient } = useRuntime();

  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/holds', { body: { itemId } })),
    onSuccess: (hold) =>
      showToast({ type: 'success', title: 'Hold placed', message: hold.itemTitle }),
    onSettled: async (_hold, error) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.holds });
      const stateRefresh = queryClient.invalidateQueries({
        queryKey: holdQueryKeys.itemState(itemId),
      });
      // The button stays pending until the status line replaces it.
      if (!error) await stateRefresh;
    },
  });
}
