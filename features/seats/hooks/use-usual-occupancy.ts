import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { OccupancyResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

import { usePolling } from './use-polling';

/** The data is null until the library has enough assignments on today's weekday. */
export function useUsualOccupancy(): UseQueryResult<OccupancyResponse | null> {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: seatQueryKeys.occupancy,
    queryFn: () => unwrapResponse(api.GET('/occupancy')),
  });
  usePolling(query, millisecondsInHour);
  return query;
}
