import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { applySeatUpdate, type SeatGridData } from '@/features/seats/seat-grid-data';
import { useMember } from '@/hooks/use-member';
import { unwrapResponse } from '@/lib/api-client';
import type { SeatResponse } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

import { SEAT_POLL_INTERVAL_MS, usePolling } from './use-polling';
import { useSeatPushes } from './use-seat-pushes';

const selectSeats = (grid: SeatGridData): SeatResponse[] => grid.seats;

/** A room's seats, kept current by polling and, sooner, by WebSocket pushes. */
export function useRoomSeats(roomId: string): UseQueryResult<SeatResponse[]> {
  const { api, queryClient } = useRuntime();
  const queryKey = seatQueryKeys.grid(roomId);

  async function fetchGrid(): Promise<SeatGridData> {
    const result = api.GET('/rooms/{room_id}/seats', { params: { path: { room_id: roomId } } });
    const seats = await unwrapResponse(result);
    const stamp = Number((await result).response.headers.get('X-Seat-Stamp'));
    const grid = queryClient.getQueryData<SeatGridData>(queryKey);
    return grid ? applySeatUpdate(grid, { stamp, isComplete: true, seats }) : { stamp, seats };
  }

  const query = useQuery({
    queryKey,
    queryFn: fetchGrid,
    select: selectSeats,
    enabled: useMember() !== null,
    meta: { persist: true, isPolled: true },
  });
  usePolling(query, SEAT_POLL_INTERVAL_MS);
  useSeatPushes(roomId, query.data !== undefined);
  return query;
}
