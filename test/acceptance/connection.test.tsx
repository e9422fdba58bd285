import { act } from '@testing-library/react-native';

import { PROBE_INTERVAL_MS } from '@/app/connectivity-monitor';
import { createClientError } from '@/lib/api-error';
import { setUpLibrary } from '@/test/support/library';
import { DAY_MS } from '@/test/support/library-time';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';

const OFFLINE_BANNER = /^Offline · updated today at \d\d:\d\d$/;

const library = setUpLibrary();

const refuseConnection = () => Promise.reject(new TypeError('Network request failed'));

async function startOnHome() {
  const phone = await library.startPhone({ login: 'active' });
  await phone.screen.findByRole('button', { name: 'Loans: 4' });
  return phone;
}

it('shows the cached Home with its time after a cold start offline', async () => {
  const phone = await startOnHome();
  await act(() => phone.services.connectivity.setOnline(false));

  await phone.restart();

  expect(await phone.screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(phone.screen.getByRole('button', { name: 'Loans: 4' })).toBeOnTheScreen();
});

it('counts a cached loan as overdue once its due date passes offline', async () => {
  const phone = await startOnHome();
  expect(phone.screen.getByRole('button', { name: 'Overdue: 1' })).toBeOnTheScreen();
  await act(() => phone.services.connectivity.setOnline(false));

  // One loan is due on 12 March.
  await library.advanceTime(3 * DAY_MS);

  expect(await phone.screen.findByRole('button', { name: 'Overdue: 2' })).toBeOnTheScreen();
});

it('keeps the cached Home on screen while the server is unreachable', async () => {
  const phone = await startOnHome();
  interceptRequests(phone, /./, refuseConnection);

  await phone.restart();

  expect(await phone.screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(phone.screen.getByRole('button', { name: 'Loans: 4' })).toBeOnTheScreen();
});

it('goes back online by itself when the server returns', async () => {
  const phone = await startOnHome();
  const restore = interceptRequests(phone, /./, refuseConnection);
  await phone.restart();
  await phone.screen.findByText(OFFLINE_BANNER);
  restore();

  await library.advanceTime(PROBE_INTERVAL_MS);

  expect(phone.screen.queryByText(/updated today/)).toBeNull();
});

it('does not refetch in a loop when the connection fails for one route alone', async () => {
  const phone = await library.startPhone({ login: 'active', shouldRender: false });
  const countRequests = () => getRequestPaths(phone).filter((path) => path === '/me/loans').length;
  // The failures stop after 20 requests, so that a loop fails the test instead of hanging it.
  interceptRequests(phone, '/me/loans', (_, sendRequest) =>
    countRequests() > 20 ? sendRequest() : refuseConnection(),
  );
  phone.services.fetch.mockClear();

  await phone.restart();

  expect(countRequests()).toBeLessThanOrEqual(2);
});

it('refetches when the network returns', async () => {
  const phone = await startOnHome();
  await act(() => phone.services.connectivity.setOnline(false));
  const { libraryId } = library.getCredentials('active');
  await library.postDev('/dev/check-in', { title: 'The Vegetarian', libraryId });

  await act(() => phone.services.connectivity.setOnline(true));

  expect(await phone.screen.findByRole('button', { name: 'Loans: 3' })).toBeOnTheScreen();
});

it('keeps cached data with its time when the server answers 5xx', async () => {
  const phone = await startOnHome();
  interceptRequests(phone, '/me/loans', () => new Response('', { status: 502 }));

  await phone.restart();

  expect(await phone.screen.findByText(/^Can't refresh · updated today at/)).toBeOnTheScreen();
  expect(phone.screen.getByRole('button', { name: 'Loans: 4' })).toBeOnTheScreen();
});

it("shows the time of the server's copy while the library system is down", async () => {
  const phone = await startOnHome();
  const headers = { 'X-Data-As-Of': '2027-03-09T23:12:00Z' };
  interceptRequests(phone, /^\/me\/(loans|holds)$/, () => new Response('[]', { headers }));

  await phone.restart();

  expect(
    await phone.screen.findByText('Library system is down · updated today at 08:12'),
  ).toBeOnTheScreen();
});

it('fails an offline write at once and never sends it later', async () => {
  const phone = await startOnHome();
  const { api, queryClient } = phone.runtime;
  const mutationFn = () => api.POST('/holds', { body: { itemId: '1' } });
  await act(() => phone.services.connectivity.setOnline(false));

  await act(() =>
    queryClient
      .getMutationCache()
      .build(queryClient, { mutationFn })
      .execute(undefined)
      .catch(() => {}),
  );
  expect(await phone.screen.findAllByText('Needs connection')).not.toEqual([]);
  await act(() => phone.services.connectivity.setOnline(true));
  await library.waitForRequests();

  expect(getRequestPaths(phone).filter((path) => path === '/holds')).toHaveLength(1);
});

describe('a timeout', () => {
  /** Fails the next request for `path` as the transport does after 10 s. */
  function timeOutNextRequest(phone, path) {
    const middleware = {
      onRequest({ schemaPath }) {
        if (schemaPath !== path) return;
        phone.runtime.api.eject(middleware);
        throw createClientError('timeout');
      },
    };
    phone.runtime.api.use(middleware);
  }

  it('of a read shows a toast whose Retry loads the data', async () => {
    const phone = await startOnHome();
    timeOutNextRequest(phone, '/me/holds');
    await act(() => phone.runtime.queryClient.refetchQueries({ queryKey: ['holds'] }));
    await phone.screen.findByText('The library is taking too long to answer');

    await phone.press('Retry');
    await library.waitForRequests();

    expect(phone.runtime.queryClient.getQueryState(['holds']).status).toBe('success');
  });

  it('of a write shows a toast whose Retry sends it again', async () => {
    const phone = await startOnHome();
    await phone.press('Loans: 4');
    timeOutNextRequest(phone, '/loans/{loan_id}/extend');
    await phone.press(/^Extend.*Linear Algebra/);

    await phone.press('Retry');
    await library.waitForRequests();

    const { data: loans } = await (await library.createApiClient('active')).GET('/me/loans');
    expect(loans.find((loan) => loan.itemTitle.startsWith('Linear')).renewCount).toBe(1);
  });
});
