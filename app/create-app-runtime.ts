import { startNoticeController } from '@/features/notifications/notice-controller';
import { startPresenceController } from '@/features/presence/presence-controller';
import { createApiClient } from '@/lib/api-client';
import { createHttpTransport } from '@/lib/http-transport';
import { startOfflineCache } from '@/lib/offline-cache';
import { createQueryClient } from '@/lib/query-client';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { DeviceServices } from '@/services/device-services';
import type { Unsubscribe } from '@/services/subscription';
import { createCatalogStore } from '@/store/catalog-store';
import { createConnectivityStore, trackReachability } from '@/store/connectivity-store';
import { createFavoriteSeatsStore } from '@/store/favorite-seats-store';
import { createPermissionStore } from '@/store/permission-store';
import { createPresenceStore } from '@/store/presence-store';
import { createServerClock } from '@/store/server-clock';
import { createSession } from '@/store/session';
import { createSettingsStore } from '@/store/settings-store';

import { startConnectivityMonitor } from './connectivity-monitor';
import { startQuerySync } from './query-sync';

/** Call it while the entry module loads: background events arrive with no component mounted. */
export function createAppRuntime(services: DeviceServices): AppRuntime {
  const { storage } = services;
  const serverClock = createServerClock(services.clock, storage);
  const connectivityStore = createConnectivityStore(services.connectivity.isOnline());
  const transport = trackReachability(
    connectivityStore,
    serverClock.observeTransport(createHttpTransport(services.fetch)),
  );
  const session = createSession(services, transport);
  const queryClient = createQueryClient();
  const offlineCache = startOfflineCache({
    queryClient,
    storage: services.cacheStorage,
    getMemberId: () => session.store.getState().member?.id ?? null,
  });

  const runtime: AppRuntime = {
    services,
    api: createApiClient(services.apiUrl, session.sendRequest),
    queryClient,
    serverClock,
    session,
    connectivityStore,
    catalogStore: createCatalogStore(storage),
    settingsStore: createSettingsStore(storage),
    presenceStore: createPresenceStore(storage),
    permissionStore: createPermissionStore(services.permissions),
    favoriteSeatsStore: createFavoriteSeatsStore(storage),
    ready: offlineCache.ready,
    dispose: () => {
      stopFunctions.forEach((stop) => stop());
      queryClient.clear();
    },
  };

  // This starts before the controllers, so that they see an empty cache at sign-out.
  const stopQuerySync = startQuerySync(runtime, offlineCache);
  const notices = startNoticeController(runtime);
  const stopFunctions: Unsubscribe[] = [
    offlineCache.dispose,
    stopQuerySync,
    startConnectivityMonitor(runtime),
    startPresenceController(runtime, notices.syncNotices),
    notices.stop,
  ];

  return runtime;
}
