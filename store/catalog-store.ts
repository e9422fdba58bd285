import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ItemSummary, SearchField } from '@/lib/api-types.generated';
import type { KeyValueStorage } from '@/services/storage';

export const MAX_RECENT_SEARCHES = 8;

export type RecentSearch = { query: string; field: SearchField };
export type SavedTitle = Pick<ItemSummary, 'id' | 'title' | 'authors' | 'year' | 'callNumber'>;

/** The lists are newest first and keyed by `ownerId`: a member id, or one key for all guests. */
export interface CatalogState {
  recentSearches: Record<string, RecentSearch[]>;
  savedTitles: Record<string, SavedTitle[]>;
  addRecentSearch: (ownerId: string, search: RecentSearch) => void;
  clearRecentSearches: (ownerId: string) => void;
  toggleSavedTitle: (ownerId: string, item: SavedTitle) => void;
}

export type CatalogStore = StoreApi<CatalogState>;

function prependSearch(searches: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const otherSearches = searches.filter(
    ({ query }) => query.toLowerCase() !== search.query.toLowerCase(),
  );
  return [search, ...otherSearches].slice(0, MAX_RECENT_SEARCHES);
}

function toggleTitle(titles: SavedTitle[], item: SavedTitle): SavedTitle[] {
  const { id, title, authors, year, callNumber } = item;
  if (titles.some((saved) => saved.id === id)) return titles.filter((saved) => saved.id !== id);
  return [{ id, title, authors, year, callNumber }, ...titles];
}

export function createCatalogStore(storage: KeyValueStorage): CatalogStore {
  return createStore<CatalogState>()(
    persist(
      (set) => ({
        recentSearches: {},
        savedTitles: {},
        addRecentSearch: (ownerId, search) =>
          set(({ recentSearches }) => ({
            recentSearches: {
              ...recentSearches,
              [ownerId]: prependSearch(recentSearches[ownerId] ?? [], search),
            },
          })),
        clearRecentSearches: (ownerId) =>
          set(({ recentSearches }) => ({ recentSearches: { ...recentSearches, [ownerId]: [] } })),
        toggleSavedTitle: (ownerId, item) =>
          set(({ savedTitles }) => ({
            savedTitles: {
              ...savedTitles,
              [ownerId]: toggleTitle(savedTitles[ownerId] ?? [], item),
            },
          })),
      }),
      { name: 'catalog', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
