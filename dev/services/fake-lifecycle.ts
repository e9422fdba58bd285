import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/app-lifecycle';

export interface FakeLifecycle extends AppLifecycle {
  store: StoreApi<boolean>;
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore(() => true);
  return {
    store,
    isForeground: store.getState,
    subscribe: (listener) => store.subscribe((isForeground) => listener(isForeground)),
    setForeground: (isForeground) => store.setState(isForeground),
  };
}
