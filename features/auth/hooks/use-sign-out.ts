import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/lib/api-client';
import type { AssignmentResponse } from '@/lib/api-types.generated';
import { showToast } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';

/** Releases the given assignment, if any, then signs out whether or not the release succeeded. */
export function useSignOut(): UseMutationResult<void, Error, AssignmentResponse | null> {
  const { api, session } = useRuntime();

  return useMutation({
    mutationFn: async (assignment) => {
      if (!assignment) return;
      const params = { path: { assignment_id: assignment.id } };
      await unwrapResponse(api.POST('/assignments/{assignment_id}/release', { params }));
    },
    onSuccess: (_, assignment) => {
      const message = assignment ? `Seat ${assignment.seatLabel} was released` : undefined;
      showToast({ type: 'success', title: 'Signed out', message });
    },
    onError: () => {
      const message = "Your seat couldn't be released. It frees up when its time ends";
      showToast({ type: 'info', title: 'Signed out', message });
    },
    onSettled: () => void session.signOut(),
    meta: { skipErrorToast: true },
  });
}
