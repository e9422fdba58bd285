import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/lib/toast';

/** Runs a control's action. A failure shows its technical message, which a developer needs. */
export function usePanelAction<Input>(
  action: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  return useMutation({
    mutationFn: action,
    meta: { skipErrorToast: true },
    onError: (error) => showToast({ type: 'error', title: error.message }),
  });
}
