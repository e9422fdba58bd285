import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AssignmentResponse } from '@/lib/api-types.generated';
import { getAssignmentQueryOptions } from '@/lib/queries';
import { useRuntime } from '@/providers/runtime-provider';

import { useMember } from './use-member';

export function useAssignment(): UseQueryResult<AssignmentResponse | null> {
  const member = useMember();
  return useQuery({ ...getAssignmentQueryOptions(useRuntime().api), enabled: member !== null });
}
