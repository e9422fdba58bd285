import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/connectivity';

import { createListenerSet } from './listener-set';

export function createNetInfoConnectivity(): Connectivity {
  // Internet reachability is ignored: a campus network may reach the API and nothing else, and on
  // iOS the check would request a third party's address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = createListenerSet<boolean>();

  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    void listeners.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: listeners.subscribe };
}
