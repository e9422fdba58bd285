import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';

/** Increment when the data of a persisted query changes shape. */
const CACHE_VERSION = 1;
export const OFFLINE_CACHE_KEY = 'offline-cache';
export const MAX_CACHED_QUERY_COUNT = 60;
/** At 3 bytes a character, this stays under the 2 MB row limit of AsyncStorage on Android. */
export const MAX_CACHE_CHARACTER_COUNT = 600_000;

type SavedQuery = DehydratedState['queries'][number];

interface OfflineCacheOptions {
  queryClient: QueryClient;
  storage: Parameters<typeof createAsyncStoragePersister>[0]['storage'];
  getMemberId: () => string | null;
}

export interface OfflineCache {
  /** Resolves once the saved queries are in the query client. Never rejects. */
  ready: Promise<void>;
  /** Replaces the saved queries with the current ones, under the current member's id. */
  save: () => Promise<void>;
  dispose: () => void;
}

/** Keeps the pinned queries, then the most recently updated ones that fit the limits. */
function selectQueriesToSave(queries: SavedQuery[]): SavedQuery[] {
  const selected = queries.filter((query) => query.meta?.isPinned);
  const candidates = queries
    .filter((query) => !query.meta?.isPinned)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  let characterCount = JSON.stringify(selected).length;

  for (const query of candidates) {
    if (selected.length >= MAX_CACHED_QUERY_COUNT) break;
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTER_COUNT) continue;
    selected.push(query);
    characterCount += queryLength;
  }
  return selected;
}

/** A failed refetch keeps its earlier data. Save that data without the error, marked stale. */
function toStaleSuccess(query: SavedQuery): SavedQuery {
  const { state } = query;
  return {
    ...query,
    state: {
      ...state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

export function startOfflineCache(options: OfflineCacheOptions): OfflineCache {
  const { queryClient, storage, getMemberId } = options;
  // No throttle: the system can suspend a background wake before a delayed write starts.
  const persister = createAsyncStoragePersister({
    storage,
    key: OFFLINE_CACHE_KEY,
    throttleTime: 0,
  });
  const getBuster = (): string => `${CACHE_VERSION}:${getMemberId() ?? 'guest'}`;

  async function restore(): Promise<void> {
    try {
      const saved = await persister.restoreClient();
      // Compare after the read, because the member can sign out during it.
      if (saved?.buster === getBuster()) hydrate(queryClient, saved.clientState);
    } catch {
      // Unreadable storage counts as an empty cache; the next save replaces it.
    }
  }

  const ready = restore();

  async function save(): Promise<void> {
    await ready;
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
    });
    const selected = selectQueriesToSave(queries);
    for (const { queryKey } of queries.filter((query) => !selected.includes(query))) {
      queryClient.removeQueries({ queryKey, exact: true, type: 'inactive' });
    }
    await persister.persistClient({
      buster: getBuster(),
      timestamp: Date.now(),
      clientState: { queries: selected.map(toStaleSuccess), mutations: [] },
    });
  }

  const dispose = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    const { meta } = event.query;
    if (hasNewData && meta?.persist && !meta.isPolled) void save();
  });

  return { ready, save, dispose };
}
