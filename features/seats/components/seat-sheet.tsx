import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { spacing } from '@/constants/layout';
import { BLOCKER_MESSAGES, type BookingBlocker } from '@/features/seats/booking-blocker';
import { useBookSeat, useMoveAssignment } from '@/features/seats/hooks/use-assignment-mutations';
import { useFavoriteSeats } from '@/features/seats/hooks/use-favorite-seats';
import { SEAT_POLL_INTERVAL_MS } from '@/features/seats/hooks/use-polling';
import { useRooms } from '@/features/seats/hooks/use-rooms';
import { SEAT_FEATURES } from '@/features/seats/seat-features';
import {
  describeBookingOffer,
  describeMoveOffer,
  describeSeatState,
} from '@/features/seats/seat-text';
import { useAssignment } from '@/hooks/use-assignment';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import { usePresence } from '@/hooks/use-presence';
import { useTheme } from '@/hooks/use-theme';
import type { SeatResponse } from '@/lib/api-types.generated';
import { formatTime } from '@/utils/dates';

type SeatSheetProps = {
  seat: SeatResponse;
  blocker: BookingBlocker | null;
  onClose: () => void;
  onAssigned: () => void;
};

/** One seat's details. For a free seat it confirms a booking, or a move if a seat is held. */
export function SeatSheet({ seat, blocker, onClose, onAssigned }: SeatSheetProps): ReactElement {
  const { colors } = useTheme();
  const timeZone = useLibraryTimeZone();
  const now = useNow(SEAT_POLL_INTERVAL_MS);
  // Polled while the sheet is open, because the end time on offer moves with the clock.
  const room = useRooms().data?.find(({ id }) => id === seat.roomId);
  const { data: assignment } = useAssignment();
  const { proof } = usePresence();
  const { favoriteSeatIds, toggleFavorite } = useFavoriteSeats();
  const booking = useBookSeat();
  const move = useMoveAssignment();

  const isFavorite = favoriteSeatIds.includes(seat.id);
  const isPending = booking.isPending || move.isPending;
  // The push about the member's own booking can arrive before its response.
  const isOnOffer = seat.state === 'free' || isPending;

  function getSubtitle(): string {
    if (assignment?.seatId === seat.id)
      return `Yours until ${formatTime(assignment.endsAt, timeZone)}`;
    if (!isOnOffer || blocker || !room?.bookingEndsAt) return describeSeatState(seat, timeZone);
    if (assignment) return describeMoveOffer(assignment, room, timeZone);
    return describeBookingOffer(room.bookingEndsAt, now, timeZone);
  }

  function confirmSeat(): void {
    if (!proof) return;
    const request = { seatId: seat.id, ...proof };
    if (assignment)
      move.mutate({ assignmentId: assignment.id, ...request }, { onSuccess: onAssigned });
    else booking.mutate(request, { onSuccess: onAssigned });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={`Seat ${seat.label}`}
      subtitle={getSubtitle()}
      trailing={
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
          color={isFavorite ? colors.warning : undefined}
          onPress={() => toggleFavorite(seat.id)}
        />
      }
    >
      {seat.features.length > 0 && (
        <View style={styles.features}>
          {seat.features.map((feature) => (
            <Badge
              key={feature}
              tone="primary"
              icon={SEAT_FEATURES[feature].icon}
              label={SEAT_FEATURES[feature].description}
            />
          ))}
        </View>
      )}
      {isOnOffer ? (
        <Button
          label={assignment ? 'Move here' : 'Confirm seat'}
          caption={blocker ? BLOCKER_MESSAGES[blocker] : undefined}
          isDisabled={blocker !== null}
          isPending={isPending}
          onPress={confirmSeat}
        />
      ) : (
        <Button label="Back to the room" variant="outline" onPress={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  features: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingBottom: 4 },
});
