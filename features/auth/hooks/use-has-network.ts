import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-provider';

/** Unlike `useIsOnline`, stays true while the server is unreachable: Sign-in reports that as an outage. */
export function useHasNetwork(): boolean {
  return useStore(useRuntime().connectivityStore, (state) => state.hasNetwork);
}
