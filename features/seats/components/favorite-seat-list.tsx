import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useBookSeat } from '@/features/seats/hooks/use-assignment-mutations';
import { useBookingBlocker } from '@/features/seats/hooks/use-booking-blocker';
import { useFavoriteSeats } from '@/features/seats/hooks/use-favorite-seats';
import { useSeatDetails } from '@/features/seats/hooks/use-seat-details';
import { describeSeatState } from '@/features/seats/seat-text';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { usePresence } from '@/hooks/use-presence';
import type { SeatDetailResponse } from '@/lib/api-types.generated';
import { formatTime } from '@/utils/dates';

const MAX_ROW_COUNT = 3;

function isAvailable(seat: SeatDetailResponse): boolean {
  return seat.state === 'free' && seat.bookingEndsAt !== null;
}

/** The member's favorites, free ones first. In the library, one tap books a free one. */
export function FavoriteSeatList(): ReactElement | null {
  const navigation = useNavigation();
  const timeZone = useLibraryTimeZone();
  const { favoriteSeatIds } = useFavoriteSeats();
  const { data: seats = [] } = useSeatDetails(favoriteSeatIds);
  const { proof } = usePresence();
  const blocker = useBookingBlocker();
  const booking = useBookSeat();
  if (seats.length === 0 || blocker === 'offline') return null;

  function renderRow(seat: SeatDetailResponse): ReactElement {
    const { id: seatId, label, roomId, roomName, bookingEndsAt } = seat;
    const rowProps = { icon: 'star', tone: 'warning', title: `Seat ${label}` } as const;
    const state = bookingEndsAt ? describeSeatState(seat, timeZone) : 'Room closed';

    if (seat.state !== 'free' || !bookingEndsAt || !proof || blocker) {
      return (
        <ListRow
          key={seatId}
          {...rowProps}
          subtitle={`${roomName}\n${state}`}
          onPress={() => navigation.navigate('Room', { roomId })}
        />
      );
    }
    return (
      <ListRow
        key={seatId}
        {...rowProps}
        subtitle={roomName}
        trailing={
          <Button
            label="Book"
            caption={`until ${formatTime(bookingEndsAt, timeZone)}`}
            aria-label={`Book seat ${label}, ${roomName}`}
            size="small"
            isPending={booking.isPending && booking.variables.seatId === seatId}
            onPress={() => booking.mutate({ seatId, ...proof })}
          />
        }
      />
    );
  }

  const sortedSeats = [...seats.filter(isAvailable), ...seats.filter((seat) => !isAvailable(seat))];
  return <RowGroup>{sortedSeats.slice(0, MAX_ROW_COUNT).map(renderRow)}</RowGroup>;
}
