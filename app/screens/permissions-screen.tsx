import { useState, type ReactElement } from 'react';

import { PermissionStep } from '@/features/permissions/components/permission-step';
import { PermissionSummary } from '@/features/permissions/components/permission-summary';
import {
  findCurrentPermission,
  listSkippedPermissions,
} from '@/features/permissions/permission-steps';
import { usePermissions } from '@/hooks/use-permissions';
import type { RootScreenProps } from '@/lib/navigation';
import type { SeatPermission } from '@/store/permission-store';

/** The page follows from the statuses, so a change in the system settings advances it on return. */
export function PermissionsScreen({
  navigation,
}: RootScreenProps<'Permissions'>): ReactElement | null {
  const { statuses } = usePermissions();
  const [skippedNames, setSkippedNames] = useState<SeatPermission[]>([]);
  if (!statuses) return null;

  const name = findCurrentPermission(statuses, skippedNames);
  if (!name) {
    return <PermissionSummary onReview={() => setSkippedNames([])} onClose={navigation.goBack} />;
  }
  return (
    <PermissionStep
      name={name}
      onSkip={() => setSkippedNames([...skippedNames, ...listSkippedPermissions(name)])}
      onClose={navigation.goBack}
    />
  );
}
