import { act, waitFor } from '@testing-library/react-native';

import { setUpLibrary } from '@/test/support/library';
import { HOUR_MS } from '@/test/support/library-time';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';

import { findBook, goOffline, OFFLINE_BANNER_TEXT, openMyLibrary, scrollToEnd } from './book-steps';

const EXTENDABLE_TITLE = 'Linear Algebra Done Right';
const OVERDUE_TITLE = 'Operating System Concepts';
const EXTEND_PATH = /^\/loans\/\d+\/extend$/;

const library = setUpLibrary();

async function openLoans(login = 'active') {
  const phone = await library.startPhone({ login });
  await openMyLibrary(phone, 'Loans');
  return phone;
}

const getExtendButton = (phone, title) =>
  phone.screen.getByRole('button', { name: `Extend ${title}` });

describe('Loans', () => {
  it('lists the soonest due first and states an overdue loan in words', async () => {
    const phone = await openLoans();

    const badges = await phone.screen.findAllByText(/^(Due in \d+ days|\d+ days overdue)$/);

    expect(badges.map((badge) => badge.props.children)).toEqual([
      '3 days overdue',
      'Due in 2 days',
      'Due in 9 days',
      'Due in 13 days',
    ]);
  });

  it('turns a loan overdue at midnight, library time', async () => {
    const phone = await library.startPhone({ login: 'active', shouldRender: false });
    await library.advanceTime(62 * HOUR_MS);
    await phone.render();

    await openMyLibrary(phone, 'Loans');

    expect(await findBook(phone, EXTENDABLE_TITLE)).toHaveAccessibleName(/1 day overdue, 12 Mar/);
  });

  it('opens Item Detail from a row', async () => {
    const phone = await openLoans();

    await phone.user.press(await findBook(phone, OVERDUE_TITLE));

    expect(await phone.screen.findByRole('heading', { name: OVERDUE_TITLE })).toBeOnTheScreen();
  });

  it('invites a guest to sign in', async () => {
    const phone = await library.startPhone();

    await phone.press(/^My Library/);
    await phone.press('Sign in');

    expect(await phone.screen.findByLabelText('Library ID')).toBeOnTheScreen();
  });

  it('tells a member suspended since sign-in, and still lists the loans', async () => {
    const phone = await library.startPhone({ login: 'active' });
    const { libraryId } = library.getCredentials('active');
    await library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });
    await phone.restart();

    await openMyLibrary(phone, 'Loans');

    expect(await phone.screen.findByText('Your account is suspended')).toBeOnTheScreen();
    expect(await findBook(phone, EXTENDABLE_TITLE)).toBeOnTheScreen();
  });

  it('check 12: offline, the cached list appears with its time and Extend is disabled', async () => {
    const phone = await library.startPhone({ login: 'active' });
    await goOffline(phone);
    await phone.restart();

    await openMyLibrary(phone, 'Loans');

    expect(await findBook(phone, EXTENDABLE_TITLE)).toHaveTextContent(/Needs connection/);
    expect(phone.screen.getByText(OFFLINE_BANNER_TEXT)).toBeOnTheScreen();
    expect(getExtendButton(phone, EXTENDABLE_TITLE)).toBeDisabled();
    expect(phone.screen.getByRole('button', { name: 'Extend all' })).toBeDisabled();
  });
});

describe('Extend', () => {
  it('check 3: moves the due date forward, shows 1/1 and is then disabled', async () => {
    const phone = await openLoans();
    await phone.screen.findByText('12 Mar · renewed 0/1');

    await phone.press(`Extend ${EXTENDABLE_TITLE}`);

    expect(await phone.screen.findByText('24 Mar · renewed 1/1')).toBeOnTheScreen();
    expect(getExtendButton(phone, EXTENDABLE_TITLE)).toBeDisabled();
  });

  it('check 4: is refused for an overdue loan, whose due date stays', async () => {
    const phone = await openLoans();

    await phone.press(`Extend ${OVERDUE_TITLE}`);

    expect(await phone.screen.findByText("Overdue items can't be extended")).toBeOnTheScreen();
    await library.waitForRequests();
    expect(await findBook(phone, OVERDUE_TITLE)).toHaveAccessibleName(/7 Mar · renewed 0\/1/);
  });

  it('confirms with a toast and a haptic', async () => {
    const phone = await openLoans();

    await phone.press(`Extend ${EXTENDABLE_TITLE}`);

    expect(await phone.screen.findByText('Extended to Wed 24 Mar')).toBeOnTheScreen();
    expect(phone.services.haptics.play).toHaveBeenCalledWith('success');
  });

  it('gives the reason for a loan that another member is waiting for', async () => {
    const phone = await openLoans();

    await phone.press('Extend The Vegetarian');

    expect(await phone.screen.findByText(/^Another reader is waiting/)).toBeOnTheScreen();
  });

  it('gives the first useful day when extending would gain no time', async () => {
    const { libraryId } = library.getCredentials('new');
    await library.postDev('/dev/check-out', { title: 'Deep Learning', libraryId });
    const phone = await openLoans('new');

    await phone.press('Extend Deep Learning');

    expect(await phone.screen.findByText('You can extend from 11 March')).toBeOnTheScreen();
    expect(phone.screen.getByText('24 Mar · renewed 0/1')).toBeOnTheScreen();
  });

  it('ignores a second tap while the first is pending', async () => {
    const phone = await openLoans();
    let releaseRequest;
    const requestGate = new Promise((resolve) => (releaseRequest = resolve));
    interceptRequests(phone, EXTEND_PATH, (_request, send) => requestGate.then(send));

    await phone.press(`Extend ${EXTENDABLE_TITLE}`);
    await phone.user.press(getExtendButton(phone, EXTENDABLE_TITLE));
    await act(() => releaseRequest());

    await phone.screen.findByText('24 Mar · renewed 1/1');
    expect(getRequestPaths(phone).filter((path) => EXTEND_PATH.test(path))).toHaveLength(1);
  });
});

describe('Extend all', () => {
  it('reports a result for each loan', async () => {
    const phone = await openLoans();

    await phone.press('Extend all');

    expect(await phone.screen.findByText('1 of 4 loans extended')).toBeOnTheScreen();
    expect(phone.screen.getByText('Now due Wed 24 Mar')).toBeOnTheScreen();
    expect(phone.screen.getByText("Overdue items can't be extended")).toBeOnTheScreen();
    expect(phone.screen.getByText(/^Another reader is waiting/)).toBeOnTheScreen();
    expect(phone.screen.getByText('This loan has no renewals left')).toBeOnTheScreen();
  });

  it('sends no further request once the connection fails', async () => {
    const phone = await openLoans();
    interceptRequests(phone, EXTEND_PATH, () => Promise.reject(new TypeError('Network failed')));

    await phone.press('Extend all');

    expect(await phone.screen.findByText('No loans extended')).toBeOnTheScreen();
    expect(getRequestPaths(phone).filter((path) => EXTEND_PATH.test(path))).toHaveLength(1);
  });
});

describe('History', () => {
  async function openHistory() {
    const phone = await library.startPhone({ login: 'active' });
    await openMyLibrary(phone, 'History');
    await phone.screen.findByRole('radio', { name: 'All years' });
    return phone;
  }

  it('loads pages as it scrolls, up to the last', async () => {
    const phone = await openHistory();

    await scrollToEnd(phone, 'history-list');
    await library.waitForRequests();
    await scrollToEnd(phone, 'history-list');

    expect(await phone.screen.findByText('46 books borrowed in all')).toBeOnTheScreen();
  });

  it('shows only the selected year', async () => {
    const phone = await openHistory();

    await phone.press('2025', 'radio');

    await waitFor(() => expect(phone.screen.getAllByText(/^Borrowed .* 2025$/)).not.toEqual([]));
    expect(phone.screen.queryByText(/^Borrowed .* 202[467]$/)).toBeNull();
  });

  it('keeps the loaded rows and offers Retry when the next page fails', async () => {
    const phone = await openHistory();
    interceptRequests(phone, '/me/history', () => new Response('', { status: 502 }));

    await scrollToEnd(phone, 'history-list');

    expect(await phone.screen.findByText("Couldn't load more")).toBeOnTheScreen();
    expect(phone.screen.getAllByText(/^Borrowed /).length).toBeGreaterThan(0);
  });
});
