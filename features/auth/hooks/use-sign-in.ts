import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LoginRequest } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

export function useSignIn(): UseMutationResult<void, Error, LoginRequest> {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.signIn, meta: { skipErrorToast: true } });
}
