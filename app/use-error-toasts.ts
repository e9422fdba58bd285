import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorMessage, hasErrorCode } from '@/lib/api-error';
import { showToast } from '@/lib/toast';

function showErrorToast(error: unknown, retry: () => void): void {
  const action = hasErrorCode(error, 'timeout') ? { label: 'Retry', onPress: retry } : undefined;
  showToast({ type: 'error', title: getErrorMessage(error), action });
}

/** Shows a toast for each failed write, and for each read on screen that timed out. */
export function useErrorToasts(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (!hasErrorCode(event.action.error, 'timeout') || !event.query.isActive()) return;
      // Reads usually time out together and share one toast, so Retry repeats all that failed.
      showErrorToast(event.action.error, () => {
        void queryClient.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        });
      });
    });
  }, [queryClient]);

  useEffect(() => {
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      const { mutation } = event;
      if (mutation.meta?.skipErrorToast) return;
      showErrorToast(event.action.error, () => {
        // This listener also reports a failure of the retry.
        mutation.execute(mutation.state.variables).catch(() => undefined);
      });
    });
  }, [queryClient]);
}
