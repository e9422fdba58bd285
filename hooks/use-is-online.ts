import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-provider';
import { selectIsOnline } from '@/store/connectivity-store';

/** False without a network, and also while the server is unreachable. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivityStore, selectIsOnline);
}
