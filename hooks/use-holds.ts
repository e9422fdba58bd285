import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HoldResponse } from '@/lib/api-types.generated';
import { getHoldsQueryOptions } from '@/lib/queries';
import { useRuntime } from '@/providers/runtime-provider';

import { useMember } from './use-member';

export function useHolds(): UseQueryResult<HoldResponse[]> {
  const member = useMember();
  return useQuery({ ...getHoldsQueryOptions(useRuntime().api), enabled: member !== null });
}
