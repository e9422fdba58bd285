import { createServerClock } from '@/store/server-clock';

const SERVER_TIME = '2027-03-10T01:00:00.000+00:00';
const SERVER_NOW = Date.parse(SERVER_TIME);
const MINUTE_MS = 60_000;

function createPhone(phoneNow) {
  const values = new Map();
  const storage = { getItem: (key) => values.get(key) ?? null, setItem: values.set.bind(values) };
  const clock = { now: () => phoneNow };
  const serverClock = createServerClock(clock, storage);
  const sendRequest = (roundTripMs = 0) =>
    serverClock.observeTransport(async () => {
      phoneNow += roundTripMs;
      return new Response('{}', { headers: { 'X-Server-Time': SERVER_TIME } });
    })({});
  return { clock, storage, serverClock, sendRequest };
}

it('corrects a phone clock that is 20 min fast', async () => {
  const { serverClock, sendRequest } = createPhone(SERVER_NOW + 20 * MINUTE_MS);

  await sendRequest();

  expect(serverClock.now()).toBe(SERVER_NOW);
});

it('keeps the offset across a restart', async () => {
  const { clock, storage, sendRequest } = createPhone(SERVER_NOW + 20 * MINUTE_MS);
  await sendRequest();

  expect(createServerClock(clock, storage).now()).toBe(SERVER_NOW);
});

it('ignores a response that is delivered after a suspension', async () => {
  const { serverClock, sendRequest } = createPhone(SERVER_NOW);

  await sendRequest(30 * MINUTE_MS);

  expect(serverClock.getOffsetMs()).toBe(0);
});

it('ignores network jitter', async () => {
  const { serverClock, sendRequest } = createPhone(SERVER_NOW);

  await sendRequest(300);

  expect(serverClock.getOffsetMs()).toBe(0);
});
