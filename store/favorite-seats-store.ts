import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

export interface FavoriteSeat {
  seatId: string;
  roomId: string;
}

export interface FavoriteSeatsState {
  /** Newest first. */
  favoritesByMemberId: Record<string, FavoriteSeat[]>;
  toggleFavorite: (memberId: string, seat: FavoriteSeat) => void;
}

export type FavoriteSeatsStore = StoreApi<FavoriteSeatsState>;

export function createFavoriteSeatsStore(storage: KeyValueStorage): FavoriteSeatsStore {
  return createStore<FavoriteSeatsState>()(
    persist(
      (set, get) => ({
        favoritesByMemberId: {},
        toggleFavorite(memberId, seat) {
          const { favoritesByMemberId } = get();
          const favorites = favoritesByMemberId[memberId] ?? [];
          const others = favorites.filter(({ seatId }) => seatId !== seat.seatId);
          const wasFavorite = others.length < favorites.length;
          set({
            favoritesByMemberId: {
              ...favoritesByMemberId,
              [memberId]: wasFavorite ? others : [seat, ...others],
            },
          });
        },
      }),
      { name: 'favorite-seats', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
