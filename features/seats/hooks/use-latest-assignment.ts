import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { AssignmentResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

/** The member's most recent assignment, which may have ended. Each mount reads it again. */
export function useLatestAssignment(): UseQueryResult<AssignmentResponse | null> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: seatQueryKeys.latestAssignment,
    queryFn: () => unwrapResponse(api.GET('/me/assignment/latest')),
    staleTime: 0,
    meta: { persist: true },
  });
}
