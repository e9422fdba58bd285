import { useEffect } from 'react';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { applySeatUpdate, type SeatGridData } from '@/features/seats/seat-grid-data';
import { subscribeToSeatUpdates } from '@/features/seats/seat-socket';
import { useRuntime } from '@/providers/runtime-provider';

import { useIsLive } from './use-is-live';

/** Writes WebSocket pushes into the cached grid of `roomId`, once that grid has loaded. */
export function useSeatPushes(roomId: string, isGridLoaded: boolean): void {
  const runtime = useRuntime();
  const shouldConnect = useIsLive() && isGridLoaded;

  useEffect(() => {
    if (!shouldConnect) return;
    return subscribeToSeatUpdates(runtime, roomId, (update) => {
      runtime.queryClient.setQueryData<SeatGridData>(
        seatQueryKeys.grid(roomId),
        (grid) => grid && applySeatUpdate(grid, update),
      );
    });
  }, [roomId, runtime, shouldConnect]);
}
