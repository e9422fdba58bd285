import { findBookingBlocker, type BookingBlocker } from '@/features/seats/booking-blocker';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMember } from '@/hooks/use-member';
import { usePermissions } from '@/hooks/use-permissions';
import { usePresence } from '@/hooks/use-presence';

/** Why the member cannot book right now, or null. */
export function useBookingBlocker({ isRoomClosed = false } = {}): BookingBlocker | null {
  const { isInLibrary, isBluetoothOff } = usePresence();

  return findBookingBlocker({
    offline: !useIsOnline(),
    suspended: useMember()?.status === 'suspended',
    permission: usePermissions().missingPermission !== null,
    bluetoothOff: isBluetoothOff,
    roomClosed: isRoomClosed,
    noBeacon: !isInLibrary,
  });
}
