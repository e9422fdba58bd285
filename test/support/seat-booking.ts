import type { ApiClient } from '@/lib/api-client';

/** Books the first free seat of the first room for the member of `api`, outside the app. */
export async function bookFreeSeat(api: ApiClient, beaconKey: string) {
  const { data: rooms } = await api.GET('/rooms');
  const params = { path: { room_id: rooms![0]!.id } };
  const { data: seats } = await api.GET('/rooms/{room_id}/seats', { params });
  const seat = seats!.find(({ state }) => state === 'free')!;
  const { data, response } = await api.POST('/assignments', {
    body: { seatId: seat.id, beaconKey },
  });
  if (!data) throw new Error(`Booking seatId=${seat.id} returned ${response.status}`);
  return data;
}
