import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { Banner } from '@/components/ui/banner';
import { SuspensionBanner } from '@/features/auth/components/suspension-banner';
import { PERMISSION_PAGES } from '@/features/permissions/permission-steps';
import { BluetoothPrompt } from '@/features/presence/components/bluetooth-prompt';
import type { BookingBlocker } from '@/features/seats/booking-blocker';
import { usePermissions } from '@/hooks/use-permissions';

function PermissionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { statuses, missingPermission, openSystemSettings } = usePermissions();
  if (!statuses || !missingPermission) return null;

  const { icon, refusal } = PERMISSION_PAGES[missingPermission];
  // The system settings list a permission only after the app has asked for it.
  if (statuses[missingPermission] === 'undetermined') {
    const action = { label: 'Set up', onPress: () => navigation.navigate('Permissions') };
    return (
      <Banner
        tone="warning"
        icon={icon}
        title={refusal.title}
        message="Set it up to book a seat."
        action={action}
      />
    );
  }
  const action = { label: 'Open settings', onPress: openSystemSettings };
  return <Banner tone="warning" icon={icon} {...refusal} action={action} />;
}

type BookingBannerProps = {
  blocker: BookingBlocker | null;
  /** The query whose data is on screen. */
  query: UseQueryResult;
};

/** The one banner of the Seats and Room screens: why booking is not possible, and the remedy. */
export function BookingBanner({ blocker, query }: BookingBannerProps): ReactElement | null {
  if (query.data === undefined) return null;
  if (blocker === 'offline' || query.isRefetchError) return <OfflineBanner query={query} />;

  switch (blocker) {
    case 'suspended':
      return <SuspensionBanner />;
    case 'permission':
      return <PermissionBanner />;
    case 'bluetoothOff':
      return <BluetoothPrompt />;
    case 'roomClosed':
      return (
        <Banner
          icon="moon"
          title="This room is closed"
          message="Choose another room, or book once it opens."
        />
      );
    case 'noBeacon':
      return <Banner icon="walk" title="Come to the library to book a seat" />;
    case null:
      return null;
  }
}
