import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';

/** Each cause of a read-only grid, as a disabled button states it. The first that applies wins. */
export const BLOCKER_MESSAGES = {
  offline: NEEDS_CONNECTION_MESSAGE,
  suspended: 'Your account is suspended',
  permission: 'Needs a permission',
  bluetoothOff: 'Bluetooth is off',
  roomClosed: 'The room is closed',
  noBeacon: 'Only in the library',
};

export type BookingBlocker = keyof typeof BLOCKER_MESSAGES;

export function findBookingBlocker(
  conditions: Record<BookingBlocker, boolean>,
): BookingBlocker | null {
  const blockers = Object.keys(BLOCKER_MESSAGES) as BookingBlocker[];
  return blockers.find((blocker) => conditions[blocker]) ?? null;
}
