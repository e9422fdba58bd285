import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignOut } from '@/features/auth/hooks/use-sign-out';
import { useAssignment } from '@/hooks/use-assignment';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import type { AssignmentResponse } from '@/lib/api-types.generated';
import { getDeadline } from '@/lib/assignment-deadline';
import { formatTime } from '@/utils/dates';

interface SeatWarningProps {
  assignment: AssignmentResponse;
  canRelease: boolean;
}

function SeatWarning({ assignment, canRelease }: SeatWarningProps): ReactElement {
  const endTime = formatTime(getDeadline(assignment), useLibraryTimeZone());
  const message = canRelease
    ? 'Signing out releases it for someone else.'
    : `You're offline, so it stays booked in your name until ${endTime}.`;

  return (
    <Banner
      tone="warning"
      icon="chair"
      title={`You have seat ${assignment.seatLabel}`}
      message={message}
    />
  );
}

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: cachedAssignment, refetch: refetchAssignment } = useAssignment();
  const now = useNow();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const assignment =
    cachedAssignment && getDeadline(cachedAssignment) > now ? cachedAssignment : null;
  const assignmentToRelease = assignment && isOnline ? assignment : null;

  function openSheet(): void {
    // The seat may have been booked or released on the member's other device.
    void refetchAssignment();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label="Sign out" icon="log-out" variant="danger" onPress={openSheet} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out of Carrel?"
        message="You won't see your library card or get reminders until you sign in again."
        confirmLabel={assignmentToRelease ? 'Release seat and sign out' : 'Yes, sign out'}
        cancelLabel="Stay signed in"
        isDestructive
        isPending={signOut.isPending}
        onConfirm={() => signOut.mutate(assignmentToRelease)}
      >
        {assignment && <SeatWarning assignment={assignment} canRelease={isOnline} />}
      </ConfirmSheet>
    </>
  );
}
