import { fireEvent, waitFor } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import { SEAT_POLL_INTERVAL_MS } from '@/features/seats/hooks/use-polling';
import { describeSeat } from '@/features/seats/seat-text';
import { createDeferred } from '@/test/support/deferred';
import { setUpLibrary } from '@/test/support/library';
import type { Phone } from '@/test/support/phone';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';
import { listFreeSeats, MAIN_ROOM_ID, matchSeatName } from '@/test/support/seats';

import { findButton, openRoom, startPhoneInRoom } from './seat-steps';

// Each render of a seat calls describeSeat once, so its calls count the renders.
jest.mock('@/features/seats/seat-text', () => {
  const actual = jest.requireActual('@/features/seats/seat-text');
  return { ...actual, describeSeat: jest.fn(actual.describeSeat) };
});

const GRID_PATH = `/rooms/${MAIN_ROOM_ID}/seats`;
const library = setUpLibrary();

function getRenderedSeatIds() {
  return jest.mocked(describeSeat).mock.calls.map(([seat]) => seat.id);
}

/** The list mounts its rows over several frames. */
async function waitForIdleGrid() {
  await waitFor(
    () => {
      const renderCount = getRenderedSeatIds().length;
      jest.mocked(describeSeat).mockClear();
      expect(renderCount).toBe(0);
    },
    { interval: 300 },
  );
}

function findScrollView(element: TestInstance): TestInstance {
  return element.type === 'RCTScrollView' ? element : findScrollView(element.parent!);
}

function countPolls(phone: Phone) {
  return getRequestPaths(phone).filter((path) => path === GRID_PATH).length;
}

describe('rendering', () => {
  it('renders no seat for a poll without changes', async () => {
    const phone = await startPhoneInRoom(library);
    await waitForIdleGrid();
    const pollCount = countPolls(phone);

    await library.advanceTime(SEAT_POLL_INTERVAL_MS);

    expect(countPolls(phone)).toBe(pollCount + 1);
    expect(getRenderedSeatIds()).toEqual([]);
  });

  it('renders one seat for one change', async () => {
    const [seat] = await listFreeSeats(library);
    const phone = await startPhoneInRoom(library);
    await waitForIdleGrid();

    await library.postDev(`/dev/seats/${seat.id}/take`);
    await library.advanceTime(SEAT_POLL_INTERVAL_MS);

    await findButton(phone, matchSeatName(seat, 'taken'));
    expect(getRenderedSeatIds()).toEqual([seat.id]);
  });

  it('mounts only the rows near the viewport of a 1,000-seat room', async () => {
    await library.postDev('/dev/rooms', { name: 'Grand Hall', seatCount: 1000 });
    const phone = await startPhoneInRoom(library, { roomName: 'Grand Hall' });
    await waitForIdleGrid();
    expect(phone.screen.getAllByLabelText(/^Seat G-/).length).toBeLessThan(200);

    await fireEvent.scroll(findScrollView(phone.screen.getByLabelText(/^Seat G-1,/)), {
      nativeEvent: {
        contentOffset: { x: 0, y: 4000 },
        contentSize: { width: 400, height: 8400 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    expect(await phone.screen.findByLabelText(/^Seat G-530,/)).toBeOnTheScreen();
    expect(phone.screen.getAllByLabelText(/^Seat G-/).length).toBeLessThan(250);
  });
});

describe('live updates', () => {
  it('shows a pushed change before the next poll', async () => {
    const [seat] = await listFreeSeats(library);
    const phone = await startPhoneInRoom(library, { hasWebSocket: true });
    const pollCount = countPolls(phone);

    await library.postDev(`/dev/seats/${seat.id}/take`);

    expect(await findButton(phone, matchSeatName(seat, 'taken'))).toBeVisible();
    expect(countPolls(phone)).toBe(pollCount);
  });

  it('does not let a slow poll undo a newer push', async () => {
    const [seat] = await listFreeSeats(library);
    const phone = await startPhoneInRoom(library, { hasWebSocket: true });
    const delivery = createDeferred();
    interceptRequests(phone, GRID_PATH, async (_, sendRequest) => {
      const response = await sendRequest();
      await delivery.promise;
      return response;
    });
    await library.advanceTime(SEAT_POLL_INTERVAL_MS);
    await library.postDev(`/dev/seats/${seat.id}/take`);
    await findButton(phone, matchSeatName(seat, 'taken'));

    delivery.resolve();
    await waitFor(() => expect(phone.runtime.queryClient.isFetching()).toBe(0));
    await library.waitForRequests();

    expect(phone.screen.getByRole('button', { name: matchSeatName(seat, 'taken') })).toBeVisible();
  });

  it.each([
    ['the member leaves the room', (phone: Phone) => phone.press('Back')],
    [
      'the app is in the background',
      (phone: Phone) => phone.services.lifecycle.setForeground(false),
    ],
  ])('stops polling when %s', async (_, leaveGrid) => {
    const phone = await startPhoneInRoom(library);
    await leaveGrid(phone);
    await library.waitForRequests();
    const pollCount = countPolls(phone);

    await library.advanceTime(SEAT_POLL_INTERVAL_MS);

    expect(countPolls(phone)).toBe(pollCount);
  });
});

describe('the read-only banner', () => {
  const BANNER_TEXT =
    /^(Offline ·|Your account is|Notifications aren't|Turn Bluetooth|This room is|Come to the)/;

  /** Each cause, from the lowest priority to the highest. */
  const CAUSES: [string | RegExp, (phone: Phone) => unknown][] = [
    ['Come to the library to book a seat', () => {}],
    ['This room is closed', () => library.postDev(`/dev/rooms/${MAIN_ROOM_ID}/close`)],
    [
      'Turn Bluetooth on to book a seat',
      (phone) => phone.services.beaconScanner.setBluetoothOn(false),
    ],
    [
      "Notifications aren't allowed",
      (phone) => phone.services.permissions.setStatuses({ notifications: 'blocked' }),
    ],
    [
      /^Offline · updated today at 10:0\d$/,
      (phone) => phone.services.connectivity.setOnline(false),
    ],
  ];

  it('names only the most important cause', async () => {
    const phone = await startPhoneInRoom(library, { isInLibrary: false });

    for (const [expectedText, addCause] of CAUSES) {
      await addCause(phone);
      await library.advanceTime(15_000);
      await phone.screen.findByText(expectedText);
      expect(phone.screen.getAllByText(BANNER_TEXT)).toHaveLength(1);
    }
  });

  it('links a denied permission to the system settings', async () => {
    const phone = await startPhoneInRoom(library);
    phone.services.permissions.setStatuses({ location: 'blocked' });

    await phone.press('Open settings');

    expect(phone.services.permissions.store.getState().settingsOpenCount).toBe(1);
  });

  it('tells a suspended member why', async () => {
    const phone = await library.startPhone({ login: 'active', isInLibrary: true });
    const { libraryId } = library.getCredentials('active');
    await library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });
    await phone.runtime.queryClient.invalidateQueries();

    await openRoom(phone);

    expect(await phone.screen.findByText('Your account is suspended')).toBeVisible();
  });
});

describe('without a connection', () => {
  it('shows the saved grid after a restart, and disables booking', async () => {
    const [seat] = await listFreeSeats(library);
    const phone = await startPhoneInRoom(library);
    phone.services.lifecycle.setForeground(false);
    await library.waitForRequests();
    phone.services.connectivity.setOnline(false);
    phone.services.lifecycle.setForeground(true);
    await phone.restart();

    await openRoom(phone);
    await phone.press(matchSeatName(seat));

    expect(await findButton(phone, 'Confirm seat, Needs connection')).toBeDisabled();
  });

  it('loads the grid on Retry after a server error', async () => {
    const phone = await library.startPhone({ login: 'active' });
    const stopFailing = interceptRequests(
      phone,
      GRID_PATH,
      () => new Response(null, { status: 500 }),
    );
    await phone.press(/^Seats/);
    await phone.press(/^Main Reading Room,/);
    await phone.screen.findByText("Couldn't load the seats");

    stopFailing();
    await phone.press('Retry');

    expect(await findButton(phone, /^Seat A-1,/)).toBeVisible();
  });
});
