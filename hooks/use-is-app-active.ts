import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/providers/runtime-provider';

/** Whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  const { lifecycle } = useRuntime().services;
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
