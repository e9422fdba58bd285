import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ConfigResponse } from '@/lib/api-types.generated';
import { getConfigQueryOptions } from '@/lib/queries';
import { useRuntime } from '@/providers/runtime-provider';

export function useConfig(): UseQueryResult<ConfigResponse> {
  return useQuery(getConfigQueryOptions(useRuntime().api));
}
