import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { useMember } from '@/hooks/use-member';
import { unwrapResponse } from '@/lib/api-client';
import type { RoomResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

import { SEAT_POLL_INTERVAL_MS, usePolling } from './use-polling';

export function useRooms(pollIntervalMs = SEAT_POLL_INTERVAL_MS): UseQueryResult<RoomResponse[]> {
  const { api } = useRuntime();
  const query = useQuery({
    queryKey: seatQueryKeys.rooms,
    queryFn: () => unwrapResponse(api.GET('/rooms')),
    enabled: useMember() !== null,
    meta: { persist: true, isPolled: true },
  });
  usePolling(query, pollIntervalMs);
  return query;
}
