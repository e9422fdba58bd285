import type { AssignmentResponse, RoomResponse, SeatResponse } from '@/lib/api-types.generated';

export function buildSeat(overrides: Partial<SeatResponse> = {}): SeatResponse {
  return {
    id: '1',
    roomId: '1',
    label: 'A-1',
    state: 'free',
    row: null,
    column: null,
    features: [],
    occupiedUntil: null,
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<RoomResponse> = {}): RoomResponse {
  return {
    id: '1',
    name: 'Main Reading Room',
    opensAt: '08:00',
    closesAt: '22:00',
    seatCount: 100,
    freeCount: 50,
    isOpen: true,
    isOpenAllDay: false,
    nextClosingAt: '2027-03-10T22:00:00Z',
    nextOpeningAt: null,
    nextFreeAt: null,
    bookingEndsAt: '2027-03-10T14:00:00Z',
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<AssignmentResponse> = {}): AssignmentResponse {
  return {
    id: '1',
    memberId: '1',
    seatId: '1',
    seatLabel: 'A-1',
    roomId: '1',
    roomName: 'Main Reading Room',
    state: 'active',
    startedAt: '2027-03-10T10:00:00Z',
    endsAt: '2027-03-10T14:00:00Z',
    extensions: 0,
    maxExtensions: 2,
    canExtend: false,
    extendableFrom: '2027-03-10T13:30:00Z',
    extensionRefusal: null,
    awaySince: null,
    stepOutEndsAt: null,
    autoReleaseAt: null,
    lastBeaconAt: '2027-03-10T10:00:00Z',
    reportingDeviceId: null,
    endedAt: null,
    endReason: null,
    endMessage: null,
    stamp: 1,
    ...overrides,
  };
}
