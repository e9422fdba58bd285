import type { IconName } from '@/components/ui/icon';
import type { SeatFeature, SeatResponse } from '@/lib/api-types.generated';

interface FeatureDisplay {
  icon: IconName;
  filterLabel: string;
  description: string;
}

export const SEAT_FEATURES: Record<SeatFeature, FeatureDisplay> = {
  power: { icon: 'flash', filterLabel: 'Power', description: 'Power outlet' },
  window: { icon: 'sunny', filterLabel: 'Window', description: 'By the window' },
  accessible: { icon: 'accessibility', filterLabel: 'Accessible', description: 'Accessible' },
};

export type SeatFilter = SeatFeature | 'favorite';

/** A seat must match every selected filter. */
export function matchesFilters(
  seat: SeatResponse,
  favoriteSeatIds: string[],
  filters: SeatFilter[],
): boolean {
  return filters.every((filter) =>
    filter === 'favorite' ? favoriteSeatIds.includes(seat.id) : seat.features.includes(filter),
  );
}

/** The filters that some seat of the room matches, and those still selected. */
export function listAvailableFilters(
  seats: SeatResponse[],
  favoriteSeatIds: string[],
  selectedFilters: SeatFilter[],
): SeatFilter[] {
  const allFilters = ['favorite', ...Object.keys(SEAT_FEATURES)] as SeatFilter[];
  return allFilters.filter(
    (filter) =>
      selectedFilters.includes(filter) ||
      seats.some((seat) => matchesFilters(seat, favoriteSeatIds, [filter])),
  );
}
