import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/api-error';
import type { HttpTransport } from '@/lib/http-transport';

export interface ConnectivityState {
  /** What the system reports. */
  hasNetwork: boolean;
  /** False from a request that could not connect until the next response. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(hasNetwork: boolean): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ hasNetwork, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.hasNetwork && state.isServerReachable;
}

/** Returns a transport that updates `isServerReachable` from the outcome of each request. */
export function trackReachability(
  store: ConnectivityStore,
  transport: HttpTransport,
): HttpTransport {
  return async (request) => {
    try {
      const response = await transport(request);
      store.setState({ isServerReachable: true });
      return response;
    } catch (error) {
      // A timeout does not count: one route can hang on the library system while seats still work.
      if (hasErrorCode(error, 'network_error')) store.setState({ isServerReachable: false });
      throw error;
    }
  };
}
