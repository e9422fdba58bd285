import {
  applyAssignment,
  applySeatUpdate,
  type SeatGridData,
} from '@/features/seats/seat-grid-data';

import { buildAssignment, buildSeat } from './factories';

const STAMP = 1_800_000_000_000_000;
const grid = {
  stamp: STAMP,
  seats: [buildSeat({ id: '1', state: 'assigned' }), buildSeat({ id: '2' })],
};
const freeSeats = [buildSeat({ id: '1' }), buildSeat({ id: '2' })];

const getStates = ({ seats }: SeatGridData) => seats.map((seat) => seat.state);

describe('applySeatUpdate', () => {
  it('discards an older update', () => {
    expect(applySeatUpdate(grid, { stamp: STAMP - 1, isComplete: true, seats: freeSeats })).toBe(
      grid,
    );
  });

  it('changes only the pushed seats', () => {
    const seats = [buildSeat({ id: '2', state: 'away' })];

    const result = applySeatUpdate(grid, { stamp: STAMP + 1, isComplete: false, seats });

    expect(getStates(result)).toEqual(['assigned', 'away']);
  });

  it('drops a seat that a complete update lacks', () => {
    const result = applySeatUpdate(grid, {
      stamp: STAMP + 1,
      isComplete: true,
      seats: [freeSeats[0]],
    });

    expect(getStates(result)).toEqual(['free']);
  });

  it("accepts updates after the server's clock is set back an hour", () => {
    const result = applySeatUpdate(grid, {
      stamp: STAMP - 3_600_000_000,
      isComplete: true,
      seats: freeSeats,
    });

    expect(getStates(result)).toEqual(['free', 'free']);
  });
});

describe('applyAssignment', () => {
  it('frees the old seat and takes the new one after a move', () => {
    const moved = buildAssignment({ seatId: '2', stamp: STAMP + 1 });

    expect(getStates(applyAssignment(grid, moved, '1'))).toEqual(['free', 'assigned']);
  });

  it('frees a released seat', () => {
    const released = buildAssignment({ endedAt: '2027-03-10T11:00:00Z', stamp: STAMP + 1 });

    expect(getStates(applyAssignment(grid, released, '1'))).toEqual(['free', 'free']);
  });

  it('keeps the write when a poll from before it arrives', () => {
    const booked = applyAssignment(
      grid,
      buildAssignment({ seatId: '2', stamp: STAMP + 2 }),
      undefined,
    );

    const result = applySeatUpdate(booked, {
      stamp: STAMP + 1,
      isComplete: true,
      seats: grid.seats,
    });

    expect(getStates(result)).toEqual(['assigned', 'assigned']);
  });
});
