import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { TabHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { SignInPrompt } from '@/components/sign-in-prompt';
import { usePermissionOnboarding } from '@/features/permissions/hooks/use-permission-onboarding';
import { PresenceBadge } from '@/features/presence/components/presence-badge';
import { AssignmentCard } from '@/features/seats/components/assignment-card';
import { EndedAssignmentBanner } from '@/features/seats/components/ended-assignment-banner';
import { RoomList } from '@/features/seats/components/room-list';
import { useBookingBlocker } from '@/features/seats/hooks/use-booking-blocker';
import { useRooms } from '@/features/seats/hooks/use-rooms';
import { useAssignment } from '@/hooks/use-assignment';
import { useMember } from '@/hooks/use-member';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { BookingBanner } from './booking-banner';

export function RoomsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const member = useMember();
  const rooms = useRooms();
  const { data: assignment } = useAssignment();
  const blocker = useBookingBlocker();
  const pullToRefresh = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  usePermissionOnboarding();

  const header = <TabHeader eyebrow="Reading rooms" title="Seats" trailing={<PresenceBadge />} />;

  if (!member) {
    return (
      <ScrollScreen header={header}>
        <SignInPrompt
          icon="chair"
          title="Sign in to book a seat"
          message="See which seats are free right now, and book one when you arrive."
        />
      </ScrollScreen>
    );
  }

  // A member who holds a seat needs no invitation to come and book one.
  const visibleBlocker = assignment && blocker === 'noBeacon' ? null : blocker;

  return (
    // A new key returns the list to its top, where the card of a new seat is.
    <ScrollScreen key={assignment?.seatId} header={header} pullToRefresh={pullToRefresh}>
      <BookingBanner blocker={visibleBlocker} query={rooms} />
      {assignment && <AssignmentCard assignment={assignment} />}
      {assignment === null && <EndedAssignmentBanner />}
      <RoomList query={rooms} />
    </ScrollScreen>
  );
}
