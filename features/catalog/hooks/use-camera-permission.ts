import { useEffect, useState } from 'react';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useRuntime } from '@/providers/runtime-provider';
import type { PermissionStatus } from '@/services/permission-service';

type CameraPermission = {
  /** Null until the first read finishes. */
  status: PermissionStatus | null;
  requestPermission: () => void;
  openSystemSettings: () => void;
};

export function useCameraPermission(): CameraPermission {
  const { permissions } = useRuntime().services;
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  // Read again on return from the system settings.
  useEffect(() => {
    if (isAppActive) void permissions.getStatus('camera').then(setStatus);
  }, [isAppActive, permissions]);

  return {
    status,
    requestPermission: () => void permissions.request('camera').then(setStatus),
    openSystemSettings: () => void permissions.openSettings(),
  };
}
