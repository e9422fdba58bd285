import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { SeatDetailResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

import { usePolling } from './use-polling';

const POLL_INTERVAL_MS = 10_000;
/** The limit of `GET /seats`. */
const MAX_SEAT_COUNT = 20;

/** The current state of the first `MAX_SEAT_COUNT` seats of `seatIds`, across rooms. */
export function useSeatDetails(seatIds: string[]): UseQueryResult<SeatDetailResponse[]> {
  const { api } = useRuntime();
  const ids = seatIds.slice(0, MAX_SEAT_COUNT);
  const query = useQuery({
    queryKey: seatQueryKeys.details(ids),
    queryFn: () => unwrapResponse(api.GET('/seats', { params: { query: { ids } } })),
    enabled: ids.length > 0,
  });
  usePolling(query, POLL_INTERVAL_MS);
  return query;
}
