import { createSimulatedClock } from '@/dev/services/simulated-clock';
import { MIN_RECONNECT_DELAY_MS, subscribeToSeatUpdates } from '@/features/seats/seat-socket';

function startSubscription() {
  const clock = createSimulatedClock(0);
  const sockets = [];
  function createWebSocket(url: string) {
    const socket = {
      url,
      onclose: null,
      send: jest.fn(),
      close: jest.fn(() => socket.onclose?.()),
    };
    sockets.push(socket);
    return socket;
  }
  const runtime = {
    services: { apiUrl: 'https://library.example/api', clock, createWebSocket },
    session: { getAccessToken: async () => 'token' },
  };
  return { clock, sockets, unsubscribe: subscribeToSeatUpdates(runtime, '7', jest.fn()) };
}

it('sends the token in the first message and not in the URL', async () => {
  const { clock, sockets } = startSubscription();

  sockets[0].onopen();
  await clock.advance(0);

  expect(sockets[0].url).toBe('wss://library.example/api/rooms/7/seats/updates');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"token"}');
});

it('doubles the delay after each failed connection', async () => {
  const { clock, sockets } = startSubscription();
  sockets[0].onclose();
  await clock.advance(MIN_RECONNECT_DELAY_MS);

  sockets[1].onclose();

  await clock.advance(MIN_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(2);
  await clock.advance(MIN_RECONNECT_DELAY_MS);
  expect(sockets).toHaveLength(3);
});

it('closes the socket for good when unsubscribed', async () => {
  const { clock, sockets, unsubscribe } = startSubscription();

  unsubscribe();
  await clock.advance(MIN_RECONNECT_DELAY_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it('cancels a pending reconnection when unsubscribed', async () => {
  const { clock, sockets, unsubscribe } = startSubscription();
  sockets[0].onclose();

  unsubscribe();
  await clock.advance(MIN_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});
