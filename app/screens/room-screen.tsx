import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/screen-header';
import { QueryErrorState } from '@/components/query-error-state';
import { SignInPrompt } from '@/components/sign-in-prompt';
import { EmptyState } from '@/components/ui/empty-state';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import { SeatPicker, SeatPickerSkeleton } from '@/features/seats/components/seat-picker';
import { useBookingBlocker } from '@/features/seats/hooks/use-booking-blocker';
import { useRoomSeats } from '@/features/seats/hooks/use-room-seats';
import { useRooms } from '@/features/seats/hooks/use-rooms';
import { summarizeRoom } from '@/features/seats/room-text';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useMember } from '@/hooks/use-member';
import { useNow } from '@/hooks/use-now';
import type { RootScreenProps } from '@/lib/navigation';

import { BookingBanner } from './booking-banner';

/** Only the room's name and hours come from the room list; the counts come from the grid. */
const ROOM_POLL_INTERVAL_MS = 15_000;

export function RoomScreen({ navigation, route }: RootScreenProps<'Room'>): ReactElement {
  const { roomId } = route.params;
  const member = useMember();
  const now = useNow();
  const timeZone = useLibraryTimeZone();
  const room = useRooms(ROOM_POLL_INTERVAL_MS).data?.find(({ id }) => id === roomId);
  const seats = useRoomSeats(roomId);
  const blocker = useBookingBlocker({ isRoomClosed: room?.isOpen === false });

  function renderContent(): ReactElement {
    if (!member) {
      return (
        <SignInPrompt
          icon="chair"
          title="Sign in to book a seat"
          message="Your session has ended."
        />
      );
    }
    if (seats.data === undefined) {
      if (seats.isError) return <QueryErrorState title="Couldn't load the seats" query={seats} />;
      return <SeatPickerSkeleton />;
    }
    if (seats.data.length === 0) {
      return (
        <EmptyState
          icon="chair"
          title="No seats here yet"
          message="The library hasn't added seats to this room."
          action={{ label: 'See other rooms', onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <BookingBanner blocker={blocker} query={seats} />
        <SeatPicker seats={seats.data} blocker={blocker} onAssigned={navigation.goBack} />
      </>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          onBack={navigation.goBack}
          title={room?.name ?? 'Reading room'}
          subtitle={room && summarizeRoom(room, seats.data, now, timeZone)}
        />
      }
    >
      {/* Scrolls only when large text leaves the grid less than its minimum height. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
});
