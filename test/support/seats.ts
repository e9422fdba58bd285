import type { SeatResponse } from '@/lib/api-types.generated';

import type { DevApi, LoginKey } from './dev-api';

type SeatApi = Pick<DevApi, 'beaconKey' | 'createApiClient'>;

/** The demo rooms' ids. */
export const MAIN_ROOM_ID = '1';
export const QUIET_ROOM_ID = '2';
export const LAPTOP_ROOM_ID = '3';

export async function listSeats(library: SeatApi, roomId = MAIN_ROOM_ID): Promise<SeatResponse[]> {
  const api = await library.createApiClient('fiveHolds');
  const { data } = await api.GET('/rooms/{room_id}/seats', {
    params: { path: { room_id: roomId } },
  });
  return data!;
}

/** The free seats from the top row down, so the first ones are mounted without scrolling. */
export async function listFreeSeats(library: SeatApi, roomId?: string): Promise<SeatResponse[]> {
  return (await listSeats(library, roomId)).filter((seat) => seat.state === 'free');
}

/** Books through the API, as another device would. */
export async function bookSeat(library: SeatApi, login: LoginKey, seatId: string) {
  const api = await library.createApiClient(login);
  const { data, error } = await api.POST('/assignments', {
    body: { seatId, beaconKey: library.beaconKey },
  });
  if (!data) throw new Error(`Booking seatId=${seatId} failed: ${JSON.stringify(error)}`);
  return data;
}

export async function getAssignment(library: SeatApi, login: LoginKey) {
  const api = await library.createApiClient(login);
  return (await api.GET('/me/assignment')).data;
}

/** Matches the accessible name of a seat in the grid: "Seat A-14, free, power outlet". */
export function matchSeatName(seat: SeatResponse, state = 'free'): RegExp {
  return new RegExp(`^Seat ${seat.label}, ${state}`);
}
