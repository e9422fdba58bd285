import createClient from 'openapi-fetch';

import type { paths } from '@/lib/api-types.generated';

import { START_TIME } from './library-time';

export type LoginKey = 'active' | 'new' | 'fiveHolds' | 'suspended';

interface Setup {
  logins: { key: LoginKey; libraryId: string; password: string }[];
  beaconKey: string;
}

export type DevApi = Awaited<ReturnType<typeof resetDevServer>>;

/** Sets the server's clock to `START_TIME` and replaces all data with the demo data. */
export async function resetDevServer(
  apiUrl: string,
  { isClockFrozen, seatsOnly = false }: { isClockFrozen: boolean; seatsOnly?: boolean },
) {
  async function postDev<Result = unknown>(path: string, body: object = {}): Promise<Result> {
    const response = await fetch(apiUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  const { logins, beaconKey } = await postDev<Setup>('/dev/reset', {
    now: new Date(START_TIME).toISOString(),
    frozen: isClockFrozen,
    seatsOnly,
  });

  function getCredentials(login: LoginKey) {
    const { libraryId, password } = logins.find(({ key }) => key === login)!;
    return { libraryId, password };
  }

  /** Returns a client for arranging and asserting outside the app. Its token is not refreshed. */
  async function createApiClient(login?: LoginKey) {
    const guestClient = createClient<paths>({ baseUrl: apiUrl });
    if (!login) return guestClient;

    const { data, response } = await guestClient.POST('/auth/login', {
      body: getCredentials(login),
    });
    if (!data) throw new Error(`Sign-in with login=${login} returned ${response.status}`);
    return createClient<paths>({
      baseUrl: apiUrl,
      headers: { Authorization: `Bearer ${data.accessToken}` },
    });
  }

  return { apiUrl, beaconKey, postDev, getCredentials, createApiClient };
}
