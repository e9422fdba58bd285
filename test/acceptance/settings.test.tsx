import { act, fireEvent, waitFor } from '@testing-library/react-native';

import { themeColors } from '@/constants/colors';
import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS } from '@/test/support/library-time';
import { interceptRequests } from '@/test/support/requests';
import { bookSeat, getAssignment, listFreeSeats } from '@/test/support/seats';

const library = setUpLibrary();

async function openSettings(options = {}) {
  const phone = await library.startPhone({ login: 'active', ...options });
  await phone.press(/^Settings/);
  return phone;
}

async function bookFreeSeat() {
  const [seat] = await listFreeSeats(library);
  return bookSeat(library, 'active', seat.id);
}

async function signOut(phone, confirmLabel = 'Yes, sign out') {
  await phone.press('Sign out');
  await phone.press(confirmLabel);
  await phone.screen.findByRole('button', { name: /^Sign in/ });
  await library.waitForRequests();
}

describe('preferences', () => {
  it.each([
    ['Arrival notice', 'notifyArrival'],
    ['Leave notice', 'notifyLeave'],
    ['Due-date reminders', 'notifyDue'],
  ])('keeps "%s" off across a restart', async (name, setting) => {
    const phone = await openSettings();

    // By label, because Testing Library's role query does not recognize Android's switch.
    await fireEvent(phone.screen.getByLabelText(name), 'valueChange', false);
    await phone.restart({ shouldRender: false });

    expect(phone.runtime.settingsStore.getState()[setting]).toBe(false);
  });

  it('applies the dark appearance', async () => {
    const phone = await openSettings();

    await phone.press('Dark');

    expect(phone.screen.getByText('Mina Park')).toHaveStyle({ color: themeColors.dark.text });
  });

  it('names a missing permission', async () => {
    const phone = await openSettings({ permissions: { backgroundLocation: 'blocked' } });

    expect(phone.screen.getByText('Location is not set to Always')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('keeps the session when the member cancels', async () => {
    const phone = await openSettings();

    await phone.press('Sign out');
    await phone.press('Stay signed in');

    expect(await phone.screen.findByText('Mina Park')).toBeOnTheScreen();
  });

  it('warns that a seat is held', async () => {
    const assignment = await bookFreeSeat();
    const phone = await openSettings();

    await phone.press('Sign out');

    expect(
      await phone.screen.findByText(`You have seat ${assignment.seatLabel}`),
    ).toBeOnTheScreen();
  });

  it('releases the seat when online', async () => {
    await bookFreeSeat();
    const phone = await openSettings();

    await signOut(phone, 'Release seat and sign out');

    expect(await getAssignment(library, 'active')).toBeNull();
  });

  it('says that the seat stays booked when offline', async () => {
    await bookFreeSeat();
    const phone = await openSettings();
    await act(() => phone.services.connectivity.setOnline(false));

    await phone.press('Sign out');

    expect(
      await phone.screen.findByText(/stays booked in your name until 14:00/),
    ).toBeOnTheScreen();
  });

  it('names the end of the seat when a step-out would last longer', async () => {
    const assignment = await bookFreeSeat();
    await library.advanceTime(3.5 * HOUR_MS);
    const api = await library.createApiClient('active');
    const params = { path: { assignment_id: assignment.id } };
    await api.POST('/assignments/{assignment_id}/step-out', { params });
    const phone = await openSettings();
    await act(() => phone.services.connectivity.setOnline(false));

    await phone.press('Sign out');

    expect(await phone.screen.findByText(/stays booked/)).toHaveTextContent(/until 14:00/);
  });

  it('does not warn of a cached seat that has ended', async () => {
    await bookFreeSeat();
    const phone = await openSettings();
    await act(() => phone.services.connectivity.setOnline(false));
    await library.advanceTime(4 * HOUR_MS);

    await phone.press('Sign out');

    expect(await phone.screen.findByText('Sign out of Carrel?')).toBeOnTheScreen();
    expect(phone.screen.queryByText(/^You have seat/)).toBeNull();
  });

  it('signs out and says so when the release fails', async () => {
    await bookFreeSeat();
    const phone = await openSettings();
    interceptRequests(phone, /\/release$/, () => new Response('', { status: 503 }));

    await signOut(phone, 'Release seat and sign out');

    expect(await phone.screen.findByText(/^Your seat couldn't be released/)).toBeOnTheScreen();
  });

  it("cancels the member's notices", async () => {
    const phone = await openSettings();
    await waitFor(() => expect(phone.services.notifier.getPending()).not.toEqual([]));

    await signOut(phone);

    await waitFor(() => expect(phone.services.notifier.getPending()).toEqual([]));
  });

  it("removes the member's data from the phone's storage", async () => {
    const phone = await openSettings();
    const { storage, cacheStorage } = phone.services;
    const readStorage = () =>
      [...storage.entries.values(), ...cacheStorage.entries.values()].join();
    expect(readStorage()).toContain('Operating System Concepts');

    await signOut(phone);

    expect(readStorage()).not.toMatch(/Operating System Concepts|Clean Architecture|Mina|20270142/);
  });

  it("clears the member's last search", async () => {
    const phone = await library.startPhone({ login: 'active' });
    await phone.press('Search the catalog');
    await phone.user.type(phone.screen.getByRole('searchbox'), 'knuth', { submitEditing: true });
    await phone.press(/^Settings/);
    await signOut(phone);

    await phone.press(/^Search/);

    expect(phone.screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('shows the next member nothing of the previous one, even offline', async () => {
    const phone = await openSettings();
    await signOut(phone);
    // The connection drops right after sign-in, before the new member's own data arrives.
    interceptRequests(phone, /^\/me/, () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await act(() => phone.runtime.session.signIn(library.getCredentials('new')));
    await act(() => phone.services.connectivity.setOnline(false));

    await phone.press(/^Home/);

    expect(await phone.screen.findByText("Couldn't load your account")).toBeOnTheScreen();
    expect(phone.screen.queryByText(/Clean Architecture/)).toBeNull();
  });
});
