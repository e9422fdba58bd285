import type { RoomResponse } from '@/lib/api-types.generated';
import type { BrowserPhone } from '@/test/support/browser/browser-phone';
import { defineScene } from '@/test/support/browser/scene';
import { HOUR_MS, MINUTE_MS } from '@/test/support/library-time';
import {
  LAPTOP_ROOM_ID,
  listSeats,
  MAIN_ROOM_ID,
  matchSeatName,
  QUIET_ROOM_ID,
} from '@/test/support/seats';

import {
  bookSeatInApp,
  GRID_PATH,
  INSIDE,
  openFreeSeat,
  openRoom,
  waitForToastToHide,
} from './seat-steps';

const OUTSIDE = { login: 'active' } as const;

async function openRooms(phone: BrowserPhone) {
  await phone.press(/^Seats/);
  await phone.waitForText(/^Usually/);
}

defineScene('rooms/guest', {}, async (phone) => {
  await phone.press(/^Seats/);
  await phone.waitForText('Sign in to book a seat');
});

defineScene(
  'rooms/loading',
  { ...INSIDE, arrange: (phone) => phone.stallRequests(/^\/(rooms|me\/assignment)$/) },
  async (phone) => {
    await phone.capture('assignment/loading');
    await phone.press(/^Seats/);
  },
);

defineScene(
  'rooms/error',
  { ...INSIDE, arrange: (phone) => phone.failRequests(/^\/(rooms|me\/assignment)$/, 500) },
  async (phone) => {
    await phone.waitForText("Couldn't load your seat");
    await phone.capture('assignment/error');
    await phone.press(/^Seats/);
    await phone.waitForText("Couldn't load the rooms");
  },
);

defineScene(
  'rooms/empty',
  { ...INSIDE, arrange: (phone) => phone.editResponses('/rooms', () => []) },
  async (phone) => {
    await phone.press(/^Seats/);
    await phone.waitForText('No reading rooms yet');
  },
);

defineScene('room/offline', OUTSIDE, async (phone) => {
  await openRooms(phone);
  await phone.capture('rooms/outside');
  await phone.press(/^Main Reading Room,/);
  await phone.waitForText('Taken');
  await phone.capture('room/outside');
  await openFreeSeat(phone);
  await phone.capture('seat-sheet/outside');
  await phone.page.keyboard.press('Escape');
  await phone.setOffline(true);
  await phone.waitForText(/^Offline/);
  await phone.press('Back');
  await phone.capture('rooms/offline');
  await phone.press(/^Main Reading Room,/);
});

defineScene('room/closed', INSIDE, async (phone) => {
  await phone.library.postDev(`/dev/rooms/${QUIET_ROOM_ID}/close`);
  await phone.library.postDev(`/dev/rooms/${LAPTOP_ROOM_ID}/fill`);
  await openRooms(phone);
  await phone.capture('rooms/full-and-closed');
  await phone.press(/^Laptop Zone,/);
  await phone.waitForText('Taken');
  await phone.capture('room/full-and-wide');
  await phone.press('Back');
  await phone.press(/^Quiet Study,/);
  await phone.waitForText('This room is closed');
});

defineScene('room/long-names', INSIDE, async (phone) => {
  const names = [
    '중앙도서관 제1열람실 (노트북 사용 불가)',
    'Graduate Research Commons and Periodicals Reading Room',
  ];
  await phone.editResponses<RoomResponse[]>('/rooms', (rooms) =>
    rooms.map((room, index) => ({ ...room, name: names[index] ?? room.name })),
  );
  await openRooms(phone);
  await phone.capture('rooms/long-names');
  await phone.press(/^Graduate Research/);
  await phone.waitForText('Taken');
});

defineScene('room/loading', INSIDE, async (phone) => {
  await phone.stallRequests(GRID_PATH);
  await openRoom(phone);
});

defineScene('room/error', INSIDE, async (phone) => {
  await phone.failRequests(GRID_PATH, 500);
  await openRoom(phone);
  await phone.waitForText("Couldn't load the seats");
});

defineScene('room/empty', INSIDE, async (phone) => {
  await phone.library.postDev('/dev/rooms', { name: 'East Annex', seatCount: 0 });
  await openRoom(phone, 'East Annex');
  await phone.waitForText('No seats here yet');
});

defineScene('room/suspended', INSIDE, async (phone) => {
  const { page, library } = phone;
  await openRoom(phone);
  await page.evaluate(() => carrelDev.services.beaconScanner.setBluetoothOn(false));
  await phone.waitForText('Turn Bluetooth on');
  await phone.capture('room/bluetooth-off');
  await page.evaluate(() => carrelDev.services.permissions.setStatuses({ location: 'blocked' }));
  await phone.waitForText('Open settings');
  await phone.capture('room/permission-denied');
  await page.evaluate(() =>
    carrelDev.services.permissions.setStatuses({ location: 'undetermined' }),
  );
  await phone.waitForText('Set up');
  await phone.capture('room/permission-not-asked');
  const { libraryId } = library.getCredentials('active');
  await library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });
  await phone.advanceTime(MINUTE_MS);
  await phone.waitForText('Your account is suspended');
});

defineScene('seat-sheet/just-taken', INSIDE, async (phone) => {
  await openRoom(phone);
  await phone.waitForText('Taken');
  await phone.capture('room/inside');
  await phone.press('Power');
  await phone.capture('room/filtered');
  await phone.press('All');
  const closedSeat = (await listSeats(phone.library, MAIN_ROOM_ID)).find(
    ({ state }) => state === 'closed',
  )!;
  await phone.press(matchSeatName(closedSeat, 'closed'));
  await phone.capture('seat-sheet/closed');
  await phone.press('Back to the room');
  const seat = await openFreeSeat(phone);
  await phone.capture('seat-sheet/confirm');
  await phone.page.route('**/assignments', async (route) => {
    await phone.library.postDev(`/dev/seats/${seat.id}/take`);
    await route.continue();
  });
  await phone.press('Confirm seat');
  await phone.waitForText('Seat just taken');
  await phone.waitForText(/^In use until/);
});

defineScene('seat-sheet/move', INSIDE, async (phone) => {
  await phone.waitForText('No seat assigned');
  await phone.capture('assignment/none');
  await openRoom(phone);
  for (const index of [1, 0]) {
    const seat = await openFreeSeat(phone, index);
    await phone.press('Add to favorites');
    await phone.page.keyboard.press('Escape');
    if (index === 1) await phone.library.postDev(`/dev/seats/${seat.id}/take`);
  }
  await phone.press('Back');
  await phone.press(/^Home/);
  await phone.waitForText(/In use until/);
  await phone.capture('assignment/favorites');
  await phone.press(/^Book seat/);
  await phone.waitForText(/is yours until/);
  await phone.capture('assignment/just-booked');
  await waitForToastToHide(phone);
  await openRooms(phone);
  await phone.capture('rooms/with-seat');
  await phone.press(/^Your seat/);
  await phone.capture('room/own-seat');
  await openFreeSeat(phone);
});

defineScene('assignment/past-deadline', INSIDE, async (phone) => {
  await bookSeatInApp(phone);
  await phone.advanceTime(72 * MINUTE_MS);
  await phone.capture('assignment/active');
  await phone.press('Release');
  await phone.capture('assignment/confirm-release');
  await phone.press('Keep my seat');
  await phone.press('Step out');
  await phone.waitForText(/^Seat held until/);
  await waitForToastToHide(phone);
  await phone.advanceTime(18 * MINUTE_MS);
  await phone.capture('assignment/away');
  await phone.press("I'm back");
  await phone.waitForText('Welcome back');
  await waitForToastToHide(phone);
  await phone.advanceTime(2 * HOUR_MS + 8 * MINUTE_MS);
  await phone.waitForText(/^Ends soon/);
  await phone.capture('assignment/ending-soon');
  await phone.setOffline(true);
  await phone.waitForText('Needs connection');
  await phone.capture('assignment/offline');
  await phone.page.evaluate((durationMs) => carrelDev.services.clock.advance(durationMs), HOUR_MS);
  await phone.waitForText(/^Due to end/);
});

defineScene('assignment/ended', INSIDE, async (phone) => {
  await phone.advanceTime(9 * HOUR_MS);
  await bookSeatInApp(phone);
  await phone.capture('assignment/until-closing');
  await phone.page.evaluate(() => carrelDev.setBeaconOn(false));
  await phone.advanceTime(MINUTE_MS);
  await phone.waitForText(/^Check-out at/);
  await phone.capture('assignment/check-out-pending');
  await phone.advanceTime(10 * MINUTE_MS);
  await phone.waitForText('You left the library');
});
