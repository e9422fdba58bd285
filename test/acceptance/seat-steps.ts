import type { Library, PhoneOptions } from '@/test/support/library';
import type { Phone } from '@/test/support/phone';
import { listFreeSeats, matchSeatName } from '@/test/support/seats';

type RoomOptions = PhoneOptions & { roomName?: string };

export async function openRoom(phone: Phone, roomName = 'Main Reading Room') {
  await phone.press(/^Seats/);
  await phone.press(new RegExp(`^${roomName},`));
  await phone.screen.findAllByRole('button', { name: /^Seat / });
}

/** By default: the active member, in the library, looking at the Main Reading Room. */
export async function startPhoneInRoom(
  library: Library,
  { roomName, ...options }: RoomOptions = {},
) {
  const phone = await library.startPhone({ login: 'active', isInLibrary: true, ...options });
  await openRoom(phone, roomName);
  await library.waitForRequests();
  return phone;
}

export function findButton(phone: Phone, name: string | RegExp) {
  return phone.screen.findByRole('button', { name });
}

/** Books in the app, which makes this phone the one that reports presence, and returns to Home. */
export async function startPhoneWithSeat(library: Library) {
  const [seat] = await listFreeSeats(library);
  const phone = await startPhoneInRoom(library);
  await phone.press(matchSeatName(seat));
  await phone.press('Confirm seat');
  await findButton(phone, /^Your seat/);
  await phone.press(/^Home/);
  await library.waitForRequests();
  return { phone, seat };
}
