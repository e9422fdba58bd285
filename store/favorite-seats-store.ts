import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

export interface FavoriteSeatsState {
  /** Newest first. */
  seatIdsByMemberId: Record<string, string[]>;
  toggleFavorite: (memberId: string, seatId: string) => void;
}

export type FavoriteSeatsStore = StoreApi<FavoriteSeatsState>;

export function createFavoriteSeatsStore(storage: KeyValueStorage): FavoriteSeatsStore {
  return createStore<FavoriteSeatsState>()(
    persist(
      (set, get) => ({
        seatIdsByMemberId: {},
        toggleFavorite(memberId, seatId) {
          const { seatIdsByMemberId } = get();
          const seatIds = seatIdsByMemberId[memberId] ?? [];
          const newSeatIds = seatIds.includes(seatId)
            ? seatIds.filter((id) => id !== seatId)
            : [seatId, ...seatIds];
          set({ seatIdsByMemberId: { ...seatIdsByMemberId, [memberId]: newSeatIds } });
        },
      }),
      { name: 'favorite-seats', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
