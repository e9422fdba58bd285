import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useLatestAssignment } from '@/features/seats/hooks/use-latest-assignment';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import { formatRelativeDateTime } from '@/utils/dates';

const DISPLAY_DURATION_MS = millisecondsInDay;

/** Says when and why the last seat ended, unless the member released it. */
export function EndedAssignmentBanner(): ReactElement | null {
  const { data: assignment } = useLatestAssignment();
  const now = useNow();
  const timeZone = useLibraryTimeZone();

  if (!assignment?.endedAt || assignment.endReason === 'releasedByMember') return null;
  if (now - Date.parse(assignment.endedAt) > DISPLAY_DURATION_MS) return null;

  return (
    <Banner
      icon="time"
      title={`Seat ${assignment.seatLabel} ended ${formatRelativeDateTime(assignment.endedAt, now, timeZone)}`}
      message={assignment.endMessage ?? undefined}
    />
  );
}
