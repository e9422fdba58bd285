import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { describeRoomHours, getRoomAvailability } from '@/features/seats/room-text';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import type { RoomResponse } from '@/lib/api-types.generated';

type RoomCardProps = { room: RoomResponse; onPress: () => void };

export function RoomCard({ room, onPress }: RoomCardProps): ReactElement {
  const hours = describeRoomHours(room, useNow(), useLibraryTimeZone());
  const { headline, caption, tone, occupiedFraction } = getRoomAvailability(room);

  return (
    <Card
      aria-label={`${room.name}, ${headline} ${caption}, ${hours}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.names}>
          <Text variant="cardTitle" style={styles.name}>
            {room.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {hours}
          </Text>
        </View>
        <View style={styles.count}>
          <Text variant="heading" color={tone} hasTabularDigits>
            {headline}
          </Text>
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        </View>
      </View>
      <ProgressBar fraction={occupiedFraction} tone={tone} />
    </Card>
  );
}

export function RoomCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading reading rooms">
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <View style={[styles.names, styles.skeletonLines]}>
              <Skeleton width="75%" height={18} />
              <Skeleton width="50%" />
            </View>
            <Skeleton width={52} height={44} radius={12} />
          </View>
          <Skeleton height={8} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  row: { flexDirection: 'row', gap: spacing.md },
  names: { flex: 1 },
  name: { paddingVertical: 3, fontSize: 17 },
  count: { alignItems: 'flex-end' },
  skeletonLines: { gap: spacing.sm },
});
