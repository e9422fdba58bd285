import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/services/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  return {
    isOnline: store.getState,
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => store.setState(isOnline),
  };
}
