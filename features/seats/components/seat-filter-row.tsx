import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SEAT_FEATURES, type SeatFilter } from '@/features/seats/seat-features';

const FILTER_CHIPS = {
  favorite: { icon: 'star', filterLabel: 'Favorites' },
  ...SEAT_FEATURES,
} as const;

type SeatFilterRowProps = {
  availableFilters: SeatFilter[];
  filters: SeatFilter[];
  onChange: (filters: SeatFilter[]) => void;
};

export function SeatFilterRow({
  availableFilters,
  filters,
  onChange,
}: SeatFilterRowProps): ReactElement {
  function toggleFilter(filter: SeatFilter): void {
    onChange(
      filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter],
    );
  }

  return (
    <ChipRow>
      <Chip
        role="checkbox"
        label="All"
        isSelected={filters.length === 0}
        onPress={() => onChange([])}
      />
      {availableFilters.map((filter) => (
        <Chip
          key={filter}
          role="checkbox"
          label={FILTER_CHIPS[filter].filterLabel}
          icon={FILTER_CHIPS[filter].icon}
          isSelected={filters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </ChipRow>
  );
}
