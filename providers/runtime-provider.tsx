import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/lib/api-client';
import { refetchStaleQueries } from '@/lib/query-client';
import type { DeviceServices } from '@/services/device-services';
import type { CatalogStore } from '@/store/catalog-store';
import type { ConnectivityStore } from '@/store/connectivity-store';
import type { FavoriteSeatsStore } from '@/store/favorite-seats-store';
import type { PermissionStore } from '@/store/permission-store';
import type { PresenceStore } from '@/store/presence-store';
import type { ServerClock } from '@/store/server-clock';
import type { Session } from '@/store/session';
import type { SettingsStore } from '@/store/settings-store';

/** All state of one running app. It works with no component mounted. */
export interface AppRuntime {
  services: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  serverClock: ServerClock;
  session: Session;
  connectivityStore: ConnectivityStore;
  catalogStore: CatalogStore;
  settingsStore: SettingsStore;
  presenceStore: PresenceStore;
  permissionStore: PermissionStore;
  favoriteSeatsStore: FavoriteSeatsStore;
  /** Resolves once the offline cache is restored. The stores are restored synchronously. */
  ready: Promise<void>;
  /** Stops every subscription and timer. Stored data stays, as when the process ends. */
  dispose: () => void;
}

const RuntimeContext = createContext<AppRuntime | null>(null);

interface RuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const { queryClient, session } = runtime;
  const isGuest = useStore(session.store, ({ member }) => member === null);

  // Sign-out empties the queries. This effect runs after the children's, which disable member queries.
  useEffect(() => {
    if (isGuest) refetchStaleQueries(queryClient);
  }, [isGuest, queryClient]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider ancestor');
  return runtime;
}
