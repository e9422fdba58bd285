import { setUpLibrary } from '@/test/support/library';
import { interceptRequests } from '@/test/support/requests';
import { getAssignment, listFreeSeats, matchSeatName, QUIET_ROOM_ID } from '@/test/support/seats';

import { findButton, startPhoneInRoom } from './seat-steps';

const library = setUpLibrary();

/** Marks the first free seat as a favorite, and returns to Home. */
async function startPhoneWithFavorite({ isInLibrary = true } = {}) {
  const [seat] = await listFreeSeats(library);
  const phone = await startPhoneInRoom(library, { isInLibrary });
  await phone.press(matchSeatName(seat));
  await phone.press('Add to favorites');
  await phone.restart();
  return { phone, seat };
}

describe('filters', () => {
  it('offers only the seats that have every selected feature', async () => {
    const expectedSeats = (await listFreeSeats(library)).filter(
      ({ features }) => features.includes('power') && features.includes('window'),
    );
    const phone = await startPhoneInRoom(library);

    await phone.press('Power');
    await phone.press('Window');

    expect(phone.screen.getByText(`${expectedSeats.length} free seats match`)).toBeVisible();
    for (const seat of phone.screen.getAllByRole('button', { name: /^Seat / })) {
      expect(seat).toHaveAccessibleName(/power outlet, by the window/);
    }
  });

  it('clears the filters with All', async () => {
    const phone = await startPhoneInRoom(library);
    await phone.press('Power');

    await phone.press('All');

    expect(phone.screen.getByRole('checkbox', { name: 'Power' })).not.toBeChecked();
  });
});

describe('favorites', () => {
  it('books a free favorite from Home with one tap', async () => {
    const { phone, seat } = await startPhoneWithFavorite();

    await phone.press(`Book seat ${seat.label}, Main Reading Room`);

    await findButton(phone, /^Your seat/);
    expect(await getAssignment(library, 'active')).toMatchObject({ seatId: seat.id });
  });

  it('shows a favorite without a Book button outside the library', async () => {
    const { phone, seat } = await startPhoneWithFavorite({ isInLibrary: false });

    expect(await findButton(phone, `Seat ${seat.label}, Main Reading Room Free`)).toBeVisible();
    expect(phone.screen.queryByRole('button', { name: /^Book seat/ })).toBeNull();
  });

  it('says until when a favorite is in use once someone takes it', async () => {
    const { phone, seat } = await startPhoneWithFavorite();
    await findButton(phone, /^Book seat/);

    await library.postDev(`/dev/seats/${seat.id}/take`);
    await library.advanceTime(10_000);

    expect(await phone.screen.findByText(/In use until \d\d:\d\d$/)).toBeVisible();
  });

  it("hides one member's favorites from the next member on the phone", async () => {
    const { phone } = await startPhoneWithFavorite();
    await findButton(phone, /^Book seat/);

    await phone.runtime.session.signOut();
    await phone.runtime.session.signIn(library.getCredentials('new'));
    await phone.screen.findByText('No seat assigned');
    await library.waitForRequests();

    expect(phone.screen.queryByText(/Main Reading Room/)).toBeNull();
  });
});

describe('the room list', () => {
  it('says when the next seat of a full room frees', async () => {
    await library.postDev(`/dev/rooms/${QUIET_ROOM_ID}/fill`);
    const phone = await library.startPhone({ login: 'active' });

    await phone.press(/^Seats/);

    expect(
      await findButton(phone, /^Quiet Study, Full 0 of 48, .* next free by \d\d:\d\d$/),
    ).toBeVisible();
  });

  it("charts the usual occupancy of today's weekday", async () => {
    const phone = await library.startPhone({ login: 'active' });

    await phone.press(/^Seats/);

    expect(await phone.screen.findByRole('img', { name: /\d+% full at 12:00/ })).toBeVisible();
    expect(phone.screen.getByText('Wednesdays')).toBeVisible();
  });

  it('hides the chart until the server has enough assignments', async () => {
    const phone = await library.startPhone({ login: 'active' });
    interceptRequests(phone, '/occupancy', () => Response.json(null));

    await phone.press(/^Seats/);
    await findButton(phone, /^Quiet Study/);
    await library.waitForRequests();

    expect(phone.screen.queryByText(/^Usually/)).toBeNull();
  });
});
