import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryErrorState } from '@/components/query-error-state';
import { EmptyState } from '@/components/ui/empty-state';
import type { RoomResponse } from '@/lib/api-types.generated';

import { OccupancyChart } from './occupancy-chart';
import { RoomCard, RoomCardsSkeleton } from './room-card';

export function RoomList({ query }: { query: UseQueryResult<RoomResponse[]> }): ReactElement {
  const navigation = useNavigation();

  if (query.data === undefined) {
    if (query.isError) return <QueryErrorState title="Couldn't load the rooms" query={query} />;
    return <RoomCardsSkeleton />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="chair"
        title="No reading rooms yet"
        message="The library hasn't opened any rooms for booking. Ask at the desk for a seat."
      />
    );
  }

  return (
    <>
      {query.data.map((room) => (
        <RoomCard
          key={room.id}
          room={room}
          onPress={() => navigation.navigate('Room', { roomId: room.id })}
        />
      ))}
      <OccupancyChart />
    </>
  );
}
