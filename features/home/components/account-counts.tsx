import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { gradients } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useHolds } from '@/hooks/use-holds';
import { useLoans } from '@/hooks/use-loans';
import { useToday } from '@/hooks/use-today';
import { getErrorMessage } from '@/lib/api-error';
import type { MyLibraryTab } from '@/lib/navigation';

import { COUNT_TILE_HEIGHT, CountTile } from './count-tile';

const TILE_COUNT = 3;

function CountsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your loans and holds" style={styles.row}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          height={COUNT_TILE_HEIGHT}
          radius={radii.card}
          style={styles.skeleton}
        />
      ))}
    </SkeletonGroup>
  );
}

export function AccountCounts({
  onOpenTab,
}: {
  onOpenTab: (tab: MyLibraryTab) => void;
}): ReactElement {
  const loans = useLoans();
  const holds = useHolds();
  const today = useToday();

  if (!loans.data || !holds.data) {
    const error = loans.error ?? holds.error;
    if (!error) return <CountsSkeleton />;
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title="Couldn't load your loans and holds"
        message={getErrorMessage(error)}
        action={{
          label: 'Retry',
          onPress: () => void Promise.all([loans.refetch(), holds.refetch()]),
        }}
      />
    );
  }

  // `isOverdue` would be out of date in a cached loan.
  const overdueCount = loans.data.filter((loan) => loan.dueDate < today).length;

  return (
    <View style={styles.row}>
      <CountTile
        label="Loans"
        count={loans.data.length}
        icon="book"
        gradient={gradients.loans}
        onPress={() => onOpenTab('loans')}
      />
      <CountTile
        label="Holds"
        count={holds.data.length}
        icon="bookmark"
        gradient={gradients.holds}
        onPress={() => onOpenTab('holds')}
      />
      <CountTile
        label="Overdue"
        count={overdueCount}
        icon="alert-circle"
        gradient={overdueCount > 0 ? gradients.overdue : gradients.slate}
        onPress={() => onOpenTab('loans')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  skeleton: { flex: 1 },
});
