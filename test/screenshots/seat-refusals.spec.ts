import type { SeatResponse } from '@/lib/api-types.generated';
import { defineScene } from '@/test/support/browser/scene';
import { HOUR_MS, MINUTE_MS } from '@/test/support/library-time';
import { getAssignment, MAIN_ROOM_ID } from '@/test/support/seats';

import {
  bookSeatInApp,
  GRID_PATH,
  INSIDE,
  openFreeSeat,
  openRoom,
  waitForToastToHide,
} from './seat-steps';

defineScene('seat-sheet/room-closed', INSIDE, async (phone) => {
  await openRoom(phone);
  await openFreeSeat(phone);
  await phone.failRequests('/assignments', 403, {
    code: 'unknown_beacon',
    message: "We couldn't confirm that you're in the library. Move closer to a reading room",
  });
  await phone.press('Confirm seat');
  await phone.waitForText(/^We couldn't confirm/);
  await phone.capture('seat-sheet/unknown-beacon');

  await waitForToastToHide(phone);
  await phone.library.postDev(`/dev/rooms/${MAIN_ROOM_ID}/close`);
  await phone.waitForText('The room is closed');
});

defineScene('room/refresh-failed', INSIDE, async (phone) => {
  await phone.editResponses<SeatResponse[]>(GRID_PATH, (seats) =>
    seats.map((seat, index) => ({ ...seat, label: `노트북-${index + 101}` })),
  );
  await phone.page.routeWebSocket(/\/seats\/updates$/, () => {});
  await openRoom(phone);
  await phone.waitForText(/^노트북/);
  await phone.capture('room/long-labels');

  await phone.failRequests(GRID_PATH, 500);
  await phone.waitForText(/^Can't refresh/);
});

defineScene('assignment/expired', INSIDE, async (phone) => {
  await bookSeatInApp(phone);
  await phone.advanceTime(4 * HOUR_MS + MINUTE_MS);
  await phone.waitForText(/^Seat .* ended/);
});

defineScene('assignment/released-by-staff', INSIDE, async (phone) => {
  await bookSeatInApp(phone);
  const { id } = (await getAssignment(phone.library, 'active'))!;
  await phone.library.postDev(`/dev/assignments/${id}/release`, {
    reason: 'Belongings left unattended',
  });
  await phone.advanceTime(MINUTE_MS);
  await phone.waitForText(/^Seat .* ended/);
});
