import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS, MINUTE_MS } from '@/test/support/library-time';
import { bookSeat, getAssignment, listFreeSeats } from '@/test/support/seats';

import { findButton, startPhoneWithSeat } from './seat-steps';

const library = setUpLibrary();

/** Opens Home `elapsedMs` after a booking at 10:00. */
async function openHomeAfterBooking(elapsedMs = 0, { isInLibrary = true } = {}) {
  const [seat] = await listFreeSeats(library);
  const assignment = await bookSeat(library, 'active', seat.id);
  await library.advanceTime(elapsedMs);
  const phone = await library.startPhone({ login: 'active', isInLibrary });
  return { phone, assignment };
}

it('counts the time down', async () => {
  const { phone } = await openHomeAfterBooking();
  await phone.screen.findByText('4h');

  await library.advanceTime(72 * MINUTE_MS);

  expect(await phone.screen.findByText('2h 48m')).toBeVisible();
});

it('disables Extend until the last 30 minutes, and says from when', async () => {
  const { phone } = await openHomeAfterBooking(3 * HOUR_MS + 29 * MINUTE_MS);
  expect(await findButton(phone, 'Extend, from 13:30')).toBeDisabled();

  await library.advanceTime(MINUTE_MS);

  expect(await findButton(phone, 'Extend')).toBeEnabled();
});

it('extends by 4 hours', async () => {
  const { phone } = await openHomeAfterBooking(3 * HOUR_MS + 40 * MINUTE_MS);

  await phone.press('Extend');

  expect(await findButton(phone, /^Your seat · until 18:00/)).toBeVisible();
});

it('disables Extend outside the library', async () => {
  const { phone } = await openHomeAfterBooking(3 * HOUR_MS + 40 * MINUTE_MS, {
    isInLibrary: false,
  });

  expect(await findButton(phone, 'Extend, once inside')).toBeDisabled();
});

it('says why a seat booked until closing cannot be extended', async () => {
  await library.advanceTime(10 * HOUR_MS);
  const { phone } = await openHomeAfterBooking();

  expect(await findButton(phone, 'Extend')).toBeDisabled();
  expect(phone.screen.getByText('Your seat is already yours until the room closes')).toBeVisible();
});

it('holds the seat for 60 minutes on Step out', async () => {
  const { phone } = await openHomeAfterBooking();

  await phone.press('Step out');

  expect(await findButton(phone, /^Away · back by 11:00, .*, 1 hour to return$/)).toBeVisible();
});

it("ends the step-out on I'm back", async () => {
  const { phone } = await openHomeAfterBooking();
  await phone.press('Step out');

  await phone.press("I'm back");

  await findButton(phone, /^Your seat · until 14:00/);
  expect(await getAssignment(library, 'active')).toMatchObject({
    state: 'active',
    autoReleaseAt: null,
  });
});

it('releases the seat after a confirmation', async () => {
  const { phone } = await openHomeAfterBooking();

  await phone.press('Release');
  await phone.press('Release seat');

  expect(await phone.screen.findByText('No seat assigned')).toBeVisible();
  expect(phone.screen.queryByText(/ ended today/)).toBeNull();
  expect(await getAssignment(library, 'active')).toBeNull();
});

it('keeps the seat when the release is not confirmed', async () => {
  const { phone, assignment } = await openHomeAfterBooking();

  await phone.press('Release');
  await phone.press('Keep my seat');

  expect(await getAssignment(library, 'active')).toMatchObject({ id: assignment.id });
});

it('shows the pending check-out after the beacon is lost', async () => {
  const { phone } = await startPhoneWithSeat(library);

  await phone.services.beaconScanner.setBeacon(null);
  await library.advanceTime(3 * MINUTE_MS);

  expect(await findButton(phone, /^Check-out at 10:10, .*, 7 minutes to return$/)).toBeVisible();
});

it('says when and why the seat ended while Home was open', async () => {
  const { phone, assignment } = await openHomeAfterBooking(3 * HOUR_MS + 59 * MINUTE_MS);
  await findButton(phone, /^Ends soon/);

  await library.advanceTime(MINUTE_MS);

  expect(
    await phone.screen.findByText(`Seat ${assignment.seatLabel} ended today at 14:00`),
  ).toBeVisible();
  expect(phone.screen.getByText('Your time ran out')).toBeVisible();
});

it('says why the seat ended while the app was closed', async () => {
  const { phone } = await openHomeAfterBooking(5 * HOUR_MS);

  expect(await phone.screen.findByText('Your time ran out')).toBeVisible();
});

it('notices a release by staff, with their reason', async () => {
  const { phone, assignment } = await openHomeAfterBooking();

  await library.postDev(`/dev/assignments/${assignment.id}/release`, { reason: 'Water leak' });
  await library.advanceTime(MINUTE_MS);

  expect(
    await phone.screen.findByText('Library staff released your seat: Water leak'),
  ).toBeVisible();
});

it('disables every action offline', async () => {
  const { phone } = await openHomeAfterBooking(3 * HOUR_MS + 40 * MINUTE_MS);

  phone.services.connectivity.setOnline(false);

  expect(await phone.screen.findByText('Needs connection')).toBeVisible();
  for (const name of ['Extend', 'Step out', 'Release']) {
    expect(phone.screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('stops calling the seat yours when its time passes offline', async () => {
  const { phone } = await openHomeAfterBooking();
  phone.services.connectivity.setOnline(false);

  await library.advanceTime(4 * HOUR_MS);

  expect(await findButton(phone, /^Due to end at 14:00/)).toBeVisible();
});
