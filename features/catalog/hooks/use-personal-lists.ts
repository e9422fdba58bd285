import { useStore } from 'zustand';

import { useMember } from '@/hooks/use-member';
import { useRuntime } from '@/providers/runtime-provider';
import type { RecentSearch, SavedTitle } from '@/store/catalog-store';

const GUEST_OWNER_ID = 'guest';

type PersonalLists = {
  recentSearches: RecentSearch[];
  savedTitles: SavedTitle[];
  addRecentSearch: (search: RecentSearch) => void;
  clearRecentSearches: () => void;
  toggleSavedTitle: (item: SavedTitle) => void;
};

/** The recent searches and saved titles of the signed-in member, or of this phone's guest. */
export function usePersonalLists(): PersonalLists {
  const ownerId = useMember()?.id ?? GUEST_OWNER_ID;
  const state = useStore(useRuntime().catalogStore);

  return {
    recentSearches: state.recentSearches[ownerId] ?? [],
    savedTitles: state.savedTitles[ownerId] ?? [],
    addRecentSearch: ({ query, field }) => state.addRecentSearch(ownerId, { query, field }),
    clearRecentSearches: () => state.clearRecentSearches(ownerId),
    toggleSavedTitle: (item) => state.toggleSavedTitle(ownerId, item),
  };
}
