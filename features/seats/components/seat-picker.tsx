import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { LiveText } from '@/components/ui/live-text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/layout';
import type { BookingBlocker } from '@/features/seats/booking-blocker';
import { useFavoriteSeats } from '@/features/seats/hooks/use-favorite-seats';
import {
  listAvailableFilters,
  matchesFilters,
  type SeatFilter,
} from '@/features/seats/seat-features';
import { useAssignment } from '@/hooks/use-assignment';
import type { SeatResponse } from '@/lib/api-types.generated';
import { formatCount } from '@/utils/text';

import { SeatFilterRow } from './seat-filter-row';
import { SeatGrid } from './seat-grid';
import { SeatLegend } from './seat-legend';
import { SeatSheet } from './seat-sheet';

type SeatPickerProps = {
  seats: SeatResponse[];
  blocker: BookingBlocker | null;
  onAssigned: () => void;
};

function describeMatches(matchCount: number): string {
  if (matchCount === 0) return 'No free seat matches. Try fewer filters.';
  return formatCount(matchCount, 'free seat matches', 'free seats match');
}

/** The filters, the grid and the sheet of the selected seat. */
export function SeatPicker({ seats, blocker, onAssigned }: SeatPickerProps): ReactElement {
  const { data: assignment } = useAssignment();
  const { favoriteSeatIds } = useFavoriteSeats();
  const [filters, setFilters] = useState<SeatFilter[]>([]);
  const [selectedSeatId, setSelectedSeatId] = useState<string | null>(null);

  const selectedSeat = seats.find(({ id }) => id === selectedSeatId);
  const availableFilters = listAvailableFilters(seats, favoriteSeatIds, filters);
  const matchCount = seats.filter(
    (seat) => seat.state === 'free' && matchesFilters(seat, favoriteSeatIds, filters),
  ).length;

  return (
    <>
      {availableFilters.length > 0 && (
        <SeatFilterRow
          availableFilters={availableFilters}
          filters={filters}
          onChange={setFilters}
        />
      )}
      {filters.length === 0 ? (
        <SeatLegend />
      ) : (
        <LiveText variant="label" isCentered style={styles.matches}>
          {describeMatches(matchCount)}
        </LiveText>
      )}
      <SeatGrid
        seats={seats}
        filters={filters}
        favoriteSeatIds={favoriteSeatIds}
        ownSeatId={assignment?.seatId}
        selectedSeatId={selectedSeatId}
        onSelect={setSelectedSeatId}
      />
      {selectedSeat && (
        <SeatSheet
          seat={selectedSeat}
          blocker={blocker}
          onClose={() => setSelectedSeatId(null)}
          onAssigned={() => {
            setSelectedSeatId(null);
            onAssigned();
          }}
        />
      )}
    </>
  );
}

export function SeatPickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading seats">
      <View style={styles.skeletonRow}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={40} radius={radii.button} style={styles.skeletonBlock} />
        ))}
      </View>
      {[0, 1, 2, 3, 4, 5].map((rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.skeletonRow, rowIndex % 2 === 0 && styles.skeletonAisle]}
        >
          {[0, 1, 2, 3, 4, 5].map((index) => (
            <Skeleton
              key={index}
              height={MIN_TOUCH_TARGET}
              radius={radii.button}
              style={[styles.skeletonBlock, index === 3 && styles.skeletonColumnAisle]}
            />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // As tall as the legend that it replaces, so that the grid does not move.
  matches: { lineHeight: 20 },
  skeletonRow: { flexDirection: 'row', gap: spacing.xs },
  skeletonBlock: { flex: 1 },
  skeletonAisle: { marginTop: spacing.md },
  skeletonColumnAisle: { marginLeft: spacing.xl },
});
