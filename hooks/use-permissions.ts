import { useStore } from 'zustand';

import { showToast } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';
import {
  findMissingPermission,
  type PermissionState,
  type RequiredPermission,
} from '@/store/permission-store';

export interface Permissions extends Pick<PermissionState, 'statuses' | 'requestPermission'> {
  /** The first permission that booking needs and lacks. Null too while `statuses` is null. */
  missingPermission: RequiredPermission | null;
  openSystemSettings: () => void;
}

export function usePermissions(): Permissions {
  const { permissionStore, services } = useRuntime();
  const { statuses, requestPermission } = useStore(permissionStore);

  function openSystemSettings(): void {
    services.permissions
      .openSettings()
      .catch(() => showToast({ type: 'error', title: "Couldn't open settings" }));
  }

  return {
    statuses,
    missingPermission: statuses && findMissingPermission(statuses),
    requestPermission,
    openSystemSettings,
  };
}
