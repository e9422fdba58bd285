import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { usePermissions } from '@/hooks/use-permissions';
import type { RequiredPermission } from '@/store/permission-store';

const MISSING_PERMISSION_LABELS: Record<RequiredPermission, string> = {
  bluetooth: 'Bluetooth is not allowed',
  location: 'Precise location is not allowed',
  backgroundLocation: 'Location is not set to Always',
  notifications: 'Notifications are not allowed',
};

export function PermissionsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { missingPermission } = usePermissions();

  return (
    <RowGroup>
      <ListRow
        title="Permissions"
        subtitle={missingPermission ? MISSING_PERMISSION_LABELS[missingPermission] : 'All allowed'}
        icon={missingPermission ? 'shield-half' : 'shield-checkmark'}
        tone={missingPermission ? 'warning' : 'primary'}
        onPress={onPress}
      />
    </RowGroup>
  );
}
