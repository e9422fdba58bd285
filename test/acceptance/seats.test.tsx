import { createDeferred } from '@/test/support/deferred';
import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS, SECOND_MS, START_TIME } from '@/test/support/library-time';
import type { Phone } from '@/test/support/phone';
import { interceptRequests } from '@/test/support/requests';
import { bookSeat, getAssignment, listFreeSeats, matchSeatName } from '@/test/support/seats';

import { findButton, startPhoneInRoom } from './seat-steps';

const library = setUpLibrary();

/** Holds the phone's booking request until `send`, and its response until `deliver`. */
function holdBooking(phone: Phone) {
  const sending = createDeferred();
  const status = createDeferred<number>();
  const delivery = createDeferred();
  interceptRequests(phone, '/assignments', async (_, sendRequest) => {
    await sending.promise;
    const response = await sendRequest();
    status.resolve(response.status);
    await delivery.promise;
    return response;
  });
  return { phone, send: sending.resolve, status: status.promise, deliver: delivery.resolve };
}

it('check 7: outside the library the grid is read-only and says to come in', async () => {
  const [seat] = await listFreeSeats(library);
  const phone = await startPhoneInRoom(library, { isInLibrary: false });
  expect(phone.screen.getByText('Come to the library to book a seat')).toBeVisible();

  await phone.press(matchSeatName(seat));

  expect(await findButton(phone, /^Confirm seat/)).toBeDisabled();
});

it('check 8: a booking lasts 4 h, and a second device sees it within 3 s by polling alone', async () => {
  const [seat] = await listFreeSeats(library);
  const secondPhone = await startPhoneInRoom(library, { login: 'new', hasWebSocket: false });
  const phone = await startPhoneInRoom(library);

  await phone.press(matchSeatName(seat));
  await phone.press('Confirm seat');
  await findButton(phone, /^Your seat · until 14:00/);
  await library.advanceTime(3 * SECOND_MS);

  const assignment = await getAssignment(library, 'active');
  expect(assignment.seatId).toBe(seat.id);
  expect(Date.parse(assignment.endsAt)).toBe(START_TIME + 4 * HOUR_MS);
  expect(await findButton(secondPhone, matchSeatName(seat, 'taken'))).toBeVisible();
});

it('check 9: of two members who book one seat at once, one succeeds and the other is told', async () => {
  const [seat] = await listFreeSeats(library);
  const phones = [
    await startPhoneInRoom(library),
    await startPhoneInRoom(library, { login: 'new' }),
  ];
  const bookings = phones.map(holdBooking);
  for (const phone of phones) {
    await phone.press(matchSeatName(seat));
    await phone.press('Confirm seat');
  }

  bookings.forEach((booking) => booking.send());
  const statuses = await Promise.all(bookings.map((booking) => booking.status));

  expect([...statuses].sort()).toEqual([200, 409]);
  const [winner, loser] = statuses[0] === 200 ? bookings : [...bookings].reverse();
  // One after the other: in one process, the toast library shows one toast for both phones.
  winner.deliver();
  expect(await findButton(winner.phone, /^Your seat/)).toBeVisible();
  loser.deliver();
  expect(await loser.phone.screen.findByText('Seat just taken')).toBeOnTheScreen();
});

it('books a seat from Home in four taps, using only roles and labels', async () => {
  const phone = await library.startPhone({ login: 'new', isInLibrary: true });

  await phone.press('Find a seat', 'button');
  await phone.press(/^Laptop Zone, \d+ free of 60, Open 24 hours$/, 'button');
  const [freeSeat] = await phone.screen.findAllByRole('button', { name: /^Seat L-\d+, free/ });
  await phone.user.press(freeSeat);
  await phone.press('Confirm seat', 'button');

  const cardName = /^Your seat · until 14:00, L-\d+, Laptop Zone, 4 hours left$/;
  expect(await findButton(phone, cardName)).toBeVisible();
  expect(phone.services.haptics.play).toHaveBeenCalledWith('success');
});

it('offers the closing time as the end time late in the day', async () => {
  await library.advanceTime(10 * HOUR_MS);
  const [seat] = await listFreeSeats(library);
  const phone = await startPhoneInRoom(library);

  await phone.press(matchSeatName(seat));

  expect(await phone.screen.findByText('Yours until 22:00 · 2 hours')).toBeVisible();
});

it('says until when a taken seat is in use, and not by whom', async () => {
  const [seat] = await listFreeSeats(library);
  await bookSeat(library, 'new', seat.id);
  const phone = await startPhoneInRoom(library);

  await phone.press(matchSeatName(seat, 'taken'));

  expect(await phone.screen.findByText('In use until 14:00')).toBeVisible();
  expect(phone.screen.queryByText(/Noah/)).toBeNull();
  expect(phone.screen.queryByRole('button', { name: /^Confirm seat/ })).toBeNull();
});

it('moves to another seat and keeps the end time', async () => {
  const [oldSeat, newSeat] = await listFreeSeats(library);
  const { id, endsAt } = await bookSeat(library, 'active', oldSeat.id);
  await library.advanceTime(HOUR_MS);
  const phone = await startPhoneInRoom(library);

  await phone.press(matchSeatName(newSeat));
  await phone.press('Move here');

  await findButton(phone, new RegExp(`^Your seat · until 14:00, ${newSeat.label},`));
  expect(await getAssignment(library, 'active')).toMatchObject({ id, endsAt, seatId: newSeat.id });
});

it('invites a guest to sign in', async () => {
  const phone = await library.startPhone();

  await phone.press(/^Seats/);

  expect(await phone.screen.findByText('Sign in to book a seat')).toBeVisible();
});
