import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/connectivity';

// `isInternetReachable` is ignored: a campus network may reach the API and not the internet.
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetInfoConnectivity(): Connectivity {
  // On iOS the reachability check would request a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();

  NetInfo.addEventListener((state) => {
    if (isConnected(state) === isOnline) return;
    isOnline = isConnected(state);
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
