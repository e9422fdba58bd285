import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { radii } from '@/constants/layout';
import { useAssignment } from '@/hooks/use-assignment';
import { getErrorMessage } from '@/lib/api-error';

import { AssignmentCard } from './assignment-card';
import { NoSeatCard } from './no-seat-card';

const CARD_HEIGHT = 160;

/** A member's seat on Home: the assignment, or the ways to get one. */
export function SeatSection(): ReactElement {
  const query = useAssignment();

  if (query.data) return <AssignmentCard assignment={query.data} />;
  if (query.data === null) return <NoSeatCard />;
  if (query.isError) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title="Couldn't load your seat"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <SkeletonGroup label="Loading your seat">
      <Skeleton height={CARD_HEIGHT} radius={radii.hero} />
    </SkeletonGroup>
  );
}
