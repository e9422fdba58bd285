import { unwrapResponse } from '@/lib/api-client';
import { REQUEST_TIMEOUT_MS } from '@/lib/http-transport';
import { TOKENS_KEY } from '@/lib/token-manager';
import { setUpLibrary } from '@/test/support/library';
import { MINUTE_MS } from '@/test/support/library-time';
import { getRequestPaths, interceptRequests } from '@/test/support/requests';

const library = setUpLibrary();

const getMember = (phone) => phone.runtime.session.store.getState().member;
const getTokens = (phone) => JSON.parse(phone.services.secureStorage.entries.get(TOKENS_KEY));
const requestLoans = (phone) => unwrapResponse(phone.runtime.api.GET('/me/loans'));

function startSignedInPhone() {
  return library.startPhone({ login: 'active', shouldRender: false });
}

async function startPhoneWithExpiredAccessToken() {
  const phone = await startSignedInPhone();
  // Only the server's clock moves, so that no timer on the phone refreshes the token first.
  await library.postDev('/dev/clock', { advanceMs: 16 * MINUTE_MS });
  return phone;
}

describe('token storage', () => {
  it('keeps the tokens and the password out of ordinary storage', async () => {
    const phone = await startSignedInPhone();
    const { storage, cacheStorage } = phone.services;

    const storedText = [...storage.entries.values(), ...cacheStorage.entries.values()].join();

    expect(storedText).not.toContain(getTokens(phone).accessToken);
    expect(storedText).not.toContain(getTokens(phone).refreshToken);
    expect(storedText).not.toContain(library.getCredentials('active').password);
  });

  it('stays signed in across a restart', async () => {
    const phone = await startSignedInPhone();

    await phone.restart();

    expect(await requestLoans(phone)).toHaveLength(4);
  });

  it('stays signed in while the keychain is locked', async () => {
    const phone = await startSignedInPhone();
    phone.services.secureStorage.setLocked(true);
    await phone.restart();

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'secure_storage_unavailable' });
    phone.services.secureStorage.setLocked(false);

    expect(await requestLoans(phone)).toHaveLength(4);
  });

  it('ignores tokens that the keychain kept from an earlier installation', async () => {
    const phone = await startSignedInPhone();
    await phone.stop();
    phone.services.storage.entries.clear();

    await phone.restart();

    await expect(requestLoans(phone)).rejects.toMatchObject({ status: 401 });
  });

  it('ends the session when a restored backup has no tokens', async () => {
    const phone = await startSignedInPhone();
    phone.services.secureStorage.entries.clear();

    await phone.restart();

    expect(phone.runtime.session.store.getState()).toEqual({ member: null, isExpired: true });
  });
});

describe('token refresh', () => {
  it('answers four parallel 401s with one refresh, and all four calls succeed', async () => {
    const phone = await startPhoneWithExpiredAccessToken();

    const results = await Promise.all([1, 2, 3, 4].map(() => requestLoans(phone)));

    expect(results.map((loans) => loans.length)).toEqual([4, 4, 4, 4]);
    expect(getRequestPaths(phone).filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('repeats a write with its body', async () => {
    const phone = await startPhoneWithExpiredAccessToken();

    const { response } = await phone.runtime.api.POST('/holds', { body: { itemId: '999999' } });

    // A lost body would give 422.
    expect(response.status).toBe(404);
  });

  it('signs out when the server rejects the refresh token', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    const { refreshToken } = getTokens(phone);
    await (await library.createApiClient()).POST('/auth/logout', { body: { refreshToken } });

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'session_ended' });

    expect(getMember(phone)).toBeNull();
  });

  it.each([500, 503, 429])('stays signed in when the refresh answers %i', async (status) => {
    const phone = await startPhoneWithExpiredAccessToken();
    const restore = interceptRequests(phone, '/auth/refresh', () => new Response('', { status }));

    await expect(requestLoans(phone)).rejects.toMatchObject({ status });
    restore();

    expect(await requestLoans(phone)).toHaveLength(4);
  });

  it('stays signed in when a proxy answers the refresh with its own 401', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    interceptRequests(phone, '/auth/refresh', () => new Response('<html>', { status: 401 }));

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(getMember(phone)).not.toBeNull();
  });

  it('stays signed in when the refresh times out', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    interceptRequests(phone, '/auth/refresh', () => {
      // Fire the transport's timer instead of waiting for it; fetch rejects once it is aborted.
      const [onTimeout] = setTimeoutSpy.mock.calls.findLast(([, ms]) => ms === REQUEST_TIMEOUT_MS);
      onTimeout();
      throw new Error('aborted');
    });

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'timeout' });

    expect(getMember(phone)).not.toBeNull();
  });

  it('stays signed in when the response to a refresh is lost', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    const restore = interceptRequests(phone, '/auth/refresh', async (_, sendRequest) => {
      await sendRequest();
      throw new TypeError('Network request failed');
    });

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'network_error' });
    restore();

    expect(await requestLoans(phone)).toHaveLength(4);
  });

  it('stays signed in when the keychain refuses the new tokens', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    phone.services.secureStorage.setLocked(true);

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'secure_storage_unavailable' });
    phone.services.secureStorage.setLocked(false);

    expect(await requestLoans(phone)).toHaveLength(4);
  });

  it('lets a member who was suspended after signing in refresh and read', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    const { libraryId } = library.getCredentials('active');
    await library.postDev(`/dev/members/${libraryId}/status`, { status: 'suspended' });

    expect(await requestLoans(phone)).toHaveLength(4);
  });
});

describe('sign-out', () => {
  it('revokes the refresh token', async () => {
    const phone = await startSignedInPhone();
    const { refreshToken } = getTokens(phone);

    await phone.runtime.session.signOut();

    const api = await library.createApiClient();
    const { response } = await api.POST('/auth/refresh', { body: { refreshToken } });
    expect(response.status).toBe(401);
  });

  it('deletes the tokens while offline', async () => {
    const phone = await startSignedInPhone();
    phone.services.connectivity.setOnline(false);

    await phone.runtime.session.signOut();

    expect(phone.services.secureStorage.entries.size).toBe(0);
  });

  it('discards a response that arrives afterwards', async () => {
    const phone = await startSignedInPhone();
    interceptRequests(phone, '/me/loans', async (_, sendRequest) => {
      const response = await sendRequest();
      await phone.runtime.session.signOut();
      return response;
    });

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'session_ended' });
  });

  it('does not store the tokens of a refresh that finishes afterwards', async () => {
    const phone = await startPhoneWithExpiredAccessToken();
    interceptRequests(phone, '/auth/refresh', async (_, sendRequest) => {
      const response = await sendRequest();
      await phone.runtime.session.signOut();
      return response;
    });

    await expect(requestLoans(phone)).rejects.toMatchObject({ code: 'session_ended' });

    expect(phone.services.secureStorage.entries.size).toBe(0);
  });
});
