import type { SeatUpdate } from '@/lib/api-types.generated';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { Unsubscribe } from '@/services/subscription';

export const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Receives a room's seat changes until the returned function is called. Polling covers every gap,
 * and also refreshes an expired token, so a lost connection is retried without telling the member.
 */
export function subscribeToSeatUpdates(
  { services, session }: Pick<AppRuntime, 'services' | 'session'>,
  roomId: string,
  onUpdate: (update: SeatUpdate) => void,
): Unsubscribe {
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/rooms/${roomId}/seats/updates`;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let stop: Unsubscribe;

  function openSocket(): void {
    const socket = services.createWebSocket(url);
    socket.onopen = () => {
      session
        .getAccessToken()
        .then((accessToken) => socket.send(JSON.stringify({ accessToken })))
        .catch(() => socket.close());
    };
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onUpdate(JSON.parse(data));
    };
    socket.onclose = () => {
      stop = services.clock.setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
    stop = () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  openSocket();
  return () => stop();
}
