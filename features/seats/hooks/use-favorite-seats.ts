import { useStore } from 'zustand';

import { useMember } from '@/hooks/use-member';
import { useRuntime } from '@/providers/runtime-provider';

interface FavoriteSeats {
  favoriteSeatIds: string[];
  toggleFavorite: (seatId: string) => void;
}

/** The signed-in member's favorites on this phone, newest first. */
export function useFavoriteSeats(): FavoriteSeats {
  const member = useMember();
  const { seatIdsByMemberId, toggleFavorite } = useStore(useRuntime().favoriteSeatsStore);

  return {
    favoriteSeatIds: (member && seatIdsByMemberId[member.id]) ?? [],
    toggleFavorite: (seatId) => member && toggleFavorite(member.id, seatId),
  };
}
