export const seatQueryKeys = {
  all: ['seats'],
  rooms: ['seats', 'rooms'],
  grids: ['seats', 'grid'],
  grid: (roomId: string) => ['seats', 'grid', roomId],
  details: (seatIds: string[]) => ['seats', 'details', seatIds],
  latestAssignment: ['seats', 'latest-assignment'],
  occupancy: ['occupancy'],
} as const;
