import type { OfflineCache } from '@/lib/offline-cache';
import { refetchStaleQueries, resetMemberQueries } from '@/lib/query-client';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { Unsubscribe } from '@/services/subscription';
import { selectIsOnline } from '@/store/connectivity-store';

/**
 * Keeps the query cache consistent with the session, the connection and the app's lifecycle.
 * TanStack Query's own online and focus managers are global, so they cannot serve two runtimes.
 */
export function startQuerySync(runtime: AppRuntime, offlineCache: OfflineCache): Unsubscribe {
  const { services, queryClient, session, connectivityStore } = runtime;

  const subscriptions = [
    session.store.subscribe(({ member }, previous) => {
      if (member?.id === previous.member?.id) return;
      if (previous.member) resetMemberQueries(queryClient);
      // A guest's copy of an item lacks the member's hold eligibility.
      if (member) void queryClient.invalidateQueries();
      void offlineCache.save();
    }),
    connectivityStore.subscribe((state, previous) => {
      if (selectIsOnline(state) && !selectIsOnline(previous)) {
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      }
    }),
    services.lifecycle.subscribe((isForeground) => {
      if (isForeground) refetchStaleQueries(queryClient);
      else void offlineCache.save();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
