import type { OfflineCache } from '@/lib/offline-cache';
import { refetchStaleQueries, resetMemberQueries } from '@/lib/query-client';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { Unsubscribe } from '@/services/subscription';
import { selectIsOnline, type ConnectivityState } from '@/store/connectivity-store';

import { PROBE_INTERVAL_MS } from './connectivity-monitor';

/**
 * Keeps the query cache consistent with the session, the connection and the app's lifecycle.
 * TanStack Query's own online and focus managers are global, so they cannot serve two runtimes.
 */
export function startQuerySync(runtime: AppRuntime, offlineCache: OfflineCache): Unsubscribe {
  const { services, queryClient, session, connectivityStore } = runtime;
  let lastReconnectionAt = -Infinity;

  function refetchOnReconnection(state: ConnectivityState, previous: ConnectivityState): void {
    if (!selectIsOnline(state) || selectIsOnline(previous)) return;
    // If the connection fails for one route alone, each refetch causes another reconnection.
    const now = services.clock.now();
    const isRepeat = previous.hasNetwork && Math.abs(now - lastReconnectionAt) < PROBE_INTERVAL_MS;
    if (isRepeat) return;
    lastReconnectionAt = now;
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  const subscriptions = [
    session.store.subscribe(({ member }, previous) => {
      if (member?.id === previous.member?.id) return;
      if (previous.member) resetMemberQueries(queryClient);
      // A guest's copy of an item lacks the member's hold eligibility.
      if (member) void queryClient.invalidateQueries();
      void offlineCache.save();
    }),
    connectivityStore.subscribe(refetchOnReconnection),
    services.lifecycle.subscribe((isForeground) => {
      if (isForeground) refetchStaleQueries(queryClient);
      else void offlineCache.save();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
