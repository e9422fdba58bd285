import type { AssignmentResponse, SeatResponse, SeatUpdate } from '@/lib/api-types.generated';

/** No request or push takes this long, so a larger gap means that the server's clock was set back. */
const MAX_STAMP_LAG_MICROSECONDS = 60_000_000;

export interface SeatGridData {
  /** The server's stamp of the newest poll, push or write in `seats`. */
  stamp: number;
  seats: SeatResponse[];
}

function isOutdated(stamp: number, grid: SeatGridData): boolean {
  return stamp < grid.stamp && grid.stamp - stamp < MAX_STAMP_LAG_MICROSECONDS;
}

/** Polls, pushes and write responses arrive in any order; an older one never undoes a newer one. */
export function applySeatUpdate(grid: SeatGridData, update: SeatUpdate): SeatGridData {
  if (isOutdated(update.stamp, grid)) return grid;
  if (update.isComplete) return { stamp: update.stamp, seats: update.seats };

  const changedSeats = new Map(update.seats.map((seat) => [seat.id, seat]));
  return {
    stamp: update.stamp,
    seats: grid.seats.map((seat) => changedSeats.get(seat.id) ?? seat),
  };
}

/** Shows the member's own write at once. `previousSeatId` is the seat held before that write. */
export function applyAssignment(
  grid: SeatGridData,
  assignment: AssignmentResponse,
  previousSeatId: string | undefined,
): SeatGridData {
  const seats = grid.seats.flatMap((seat): SeatResponse[] => {
    if (seat.id === assignment.seatId && assignment.endedAt === null) {
      const state = assignment.state === 'away' ? 'away' : 'assigned';
      return [{ ...seat, state, occupiedUntil: assignment.endsAt }];
    }
    if (seat.id !== previousSeatId || seat.state === 'closed') return [];
    return [{ ...seat, state: 'free', occupiedUntil: null }];
  });
  return applySeatUpdate(grid, { stamp: assignment.stamp, isComplete: false, seats });
}
