import type { BrowserPhone } from '@/test/support/browser/browser-phone';
import { listFreeSeats, matchSeatName } from '@/test/support/seats';

export const INSIDE = { login: 'active', isInLibrary: true } as const;
export const GRID_PATH = /^\/rooms\/\d+\/seats$/;

export async function openRoom(phone: BrowserPhone, roomName = 'Main Reading Room') {
  await phone.press(/^Seats/);
  await phone.press(new RegExp(`^${roomName},`));
}

export async function openFreeSeat(phone: BrowserPhone, index = 0) {
  const seat = (await listFreeSeats(phone.library))[index];
  await phone.press(matchSeatName(seat));
  await phone.waitForText(`Seat ${seat.label}`);
  return seat;
}

/** Books in the app, so that this phone reports presence, and returns to Home. */
export async function bookSeatInApp(phone: BrowserPhone) {
  await openRoom(phone);
  await openFreeSeat(phone);
  await phone.press('Confirm seat');
  await phone.waitForText(/^Your seat/);
  await phone.press(/^Home/);
  await waitForToastToHide(phone);
}

export function waitForToastToHide({ page }: BrowserPhone) {
  return page.getByRole('alert').waitFor({ state: 'hidden' });
}
