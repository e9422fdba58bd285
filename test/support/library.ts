import { WebSocket as NodeWebSocket } from 'ws';

import { createFakeServices, type FakeServicesOptions } from '@/test/fakes/create-fake-services';

import { resetDevServer, type DevApi, type LoginKey } from './dev-api';
import { START_TIME } from './library-time';
import { createPhone, type Phone } from './phone';
import { createRequestTracker } from './request-tracker';

/** Defined by jest/environment.js. */
declare const getDevServerUrl: () => Promise<string>;

export interface PhoneOptions extends Pick<FakeServicesOptions, 'platform' | 'permissions'> {
  /** Omit it for a guest. */
  login?: LoginKey;
  isInLibrary?: boolean;
  /** False starts the runtime alone, as a background wake does. */
  shouldRender?: boolean;
  /** By default the socket never connects, which leaves polling. */
  hasWebSocket?: boolean;
  /** Phone time minus server time. */
  clockErrorMs?: number;
}

/**
 * Call it once at the top of a test file that needs the real API. Each test then starts with the
 * demo data at `START_TIME`, and time moves only through `advanceTime`. `seatsOnly` seeds just the
 * members and unoccupied rooms, which is faster.
 */
export function setUpLibrary({ seatsOnly = false } = {}) {
  const { fetch, waitForRequests } = createRequestTracker();
  const phones: Phone[] = [];
  let devApi: DevApi;
  let now: number;

  beforeEach(async () => {
    devApi = await resetDevServer(await getDevServerUrl(), { isClockFrozen: true, seatsOnly });
    now = START_TIME;
  });

  afterEach(async () => {
    for (const phone of phones.splice(0)) await phone.stop();
  });

  async function startPhone(options: PhoneOptions = {}): Promise<Phone> {
    const { login, isInLibrary, shouldRender = true, hasWebSocket, clockErrorMs = 0 } = options;
    const services = createFakeServices({
      platform: options.platform,
      permissions: options.permissions,
      apiUrl: devApi.apiUrl,
      now: now + clockErrorMs,
      fetch,
      createWebSocket: hasWebSocket ? (url) => new NodeWebSocket(url) as never : undefined,
    });
    const phone = createPhone(services, waitForRequests);
    phones.push(phone);

    await phone.runtime.ready;
    if (login) await phone.runtime.session.signIn(devApi.getCredentials(login));
    await waitForRequests();
    if (isInLibrary) await services.beaconScanner.setBeacon(devApi.beaconKey);
    await (shouldRender ? phone.render() : waitForRequests());
    return phone;
  }

  /** Each phone splits the duration at its timeouts, and passes every step on to the next clock. */
  async function advanceClocks([phone, ...otherPhones]: Phone[], durationMs: number) {
    if (phone) {
      await phone.services.clock.advance(durationMs, (stepMs) =>
        advanceClocks(otherPhones, stepMs),
      );
      return;
    }
    // A response in flight across the step would distort the phone's estimate of the server's time.
    await waitForRequests();
    await devApi.postDev('/dev/clock', { advanceMs: durationMs });
    now += durationMs;
  }

  return {
    startPhone,
    waitForRequests,
    /** The server's time in epoch milliseconds. */
    now: () => now,
    /** Moves the server and every phone together, and waits for the requests that this causes. */
    async advanceTime(durationMs: number) {
      await advanceClocks(phones, durationMs);
      await waitForRequests();
    },
    get beaconKey() {
      return devApi.beaconKey;
    },
    postDev: <Result>(path: string, body?: object) => devApi.postDev<Result>(path, body),
    getCredentials: (login: LoginKey) => devApi.getCredentials(login),
    createApiClient: (login?: LoginKey) => devApi.createApiClient(login),
  };
}

export type Library = ReturnType<typeof setUpLibrary>;
