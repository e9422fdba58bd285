import { startSeatedMember } from '@/features/presence/__tests__/seated-member';
import { unwrapResponse } from '@/lib/api-client';
import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS, MINUTE_MS } from '@/test/support/library-time';

const library = setUpLibrary();

it('check 10: leaving the library for 10 min gives the leave notice and frees the seat', async () => {
  const member = await startSeatedMember(library, { shouldRender: true });
  const { roomId, seatId } = member.assignment;
  await member.lockPhone();

  await member.leaveLibrary();
  await library.advanceTime(10 * MINUTE_MS);

  expect(member.getNotices()).toContainEqual([10, 'You left the library — seat checked out']);
  expect(await member.getState()).toBe('autoReleased');
  const api = await library.createApiClient('active');
  const seats = await unwrapResponse(
    api.GET('/rooms/{room_id}/seats', { params: { path: { room_id: roomId } } }),
  );
  expect(seats.find((seat) => seat.id === seatId)?.state).toBe('free');
});

it('check 11: arriving gives one notice, and arriving again within 6 h gives none', async () => {
  const phone = await library.startPhone({ login: 'new' });
  const { beaconScanner, lifecycle, notifier } = phone.services;
  lifecycle.setForeground(false);

  await beaconScanner.setBeacon(library.beaconKey);
  expect(notifier.getDelivered()).toMatchObject([{ title: expect.stringMatching(/^Welcome to /) }]);

  await beaconScanner.setBeacon(null);
  await library.advanceTime(6 * HOUR_MS - MINUTE_MS);
  await beaconScanner.setBeacon(library.beaconKey);

  expect(notifier.getDelivered()).toHaveLength(1);
});
