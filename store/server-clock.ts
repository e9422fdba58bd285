import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { HttpTransport } from '@/lib/http-transport';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/storage';
import type { Unsubscribe } from '@/services/subscription';

/** A slower response, such as one delivered after a suspension, carries an outdated time. */
const MAX_ROUND_TRIP_MS = 5_000;
/** Smaller changes are network jitter, and would make countdowns skip. */
const MIN_OFFSET_CHANGE_MS = 2_000;

/** The server's time, estimated from the phone's clock and the `X-Server-Time` response header. */
export interface ServerClock {
  /** Epoch milliseconds. */
  now: () => number;
  /** Server time minus phone time. It persists, for wakes without a connection. */
  getOffsetMs: () => number;
  /** Converts a `Date.now()` value, such as a query's `dataUpdatedAt`, to server time. */
  fromSystemTime: (systemTime: number) => number;
  /** Calls `listener` when the offset changes. */
  subscribe: (listener: () => void) => Unsubscribe;
  /** Returns a transport that updates the offset from each response. */
  observeTransport: (transport: HttpTransport) => HttpTransport;
}

export function createServerClock(clock: Clock, storage: KeyValueStorage): ServerClock {
  const store = createStore<{ offsetMs: number }>()(
    persist(() => ({ offsetMs: 0 }), {
      name: 'server-clock',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
  const getOffsetMs = (): number => store.getState().offsetMs;
  const now = (): number => clock.now() + getOffsetMs();

  function updateOffset(response: Response, sentAt: number): void {
    const header = response.headers.get('X-Server-Time');
    const receivedAt = clock.now();
    if (header === null || Math.abs(receivedAt - sentAt) > MAX_ROUND_TRIP_MS) return;

    const offsetMs = Date.parse(header) - receivedAt;
    if (Math.abs(offsetMs - getOffsetMs()) >= MIN_OFFSET_CHANGE_MS) store.setState({ offsetMs });
  }

  return {
    now,
    getOffsetMs,
    fromSystemTime: (systemTime) => now() - (Date.now() - systemTime),
    subscribe: store.subscribe,
    observeTransport: (transport) => async (request) => {
      const sentAt = clock.now();
      const response = await transport(request);
      updateOffset(response, sentAt);
      return response;
    },
  };
}
