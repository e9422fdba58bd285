import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionService, PermissionStatus } from '@/services/permission-service';

/** The permissions without which a phone cannot tell that it left the library. */
const DETECTION_PERMISSIONS = ['bluetooth', 'location', 'backgroundLocation'] as const;
/** The permissions that booking needs, in the order of the onboarding. */
const REQUIRED_PERMISSIONS = [...DETECTION_PERMISSIONS, 'notifications'] as const;
export const SEAT_PERMISSIONS = [...REQUIRED_PERMISSIONS, 'exactAlarms'] as const;

export type RequiredPermission = (typeof REQUIRED_PERMISSIONS)[number];
export type SeatPermission = (typeof SEAT_PERMISSIONS)[number];
export type PermissionStatuses = Record<SeatPermission, PermissionStatus>;

export interface PermissionState {
  /** Null until the first read finishes. Not persisted: the system is the source of truth. */
  statuses: PermissionStatuses | null;
  refreshStatuses: () => Promise<void>;
  /** Shows the system prompt. */
  requestPermission: (name: SeatPermission) => Promise<PermissionStatus>;
}

export type PermissionStore = StoreApi<PermissionState>;

export function findMissingPermission(statuses: PermissionStatuses): RequiredPermission | null {
  return REQUIRED_PERMISSIONS.find((name) => statuses[name] !== 'granted') ?? null;
}

export function hasDetectionPermissions(statuses: PermissionStatuses): boolean {
  return DETECTION_PERMISSIONS.every((name) => statuses[name] === 'granted');
}

export function createPermissionStore(service: PermissionService): PermissionStore {
  return createStore<PermissionState>()((set, get) => ({
    statuses: null,
    async refreshStatuses() {
      const entries = await Promise.all(
        SEAT_PERMISSIONS.map(async (name) => [name, await service.getStatus(name)] as const),
      );
      if (entries.every(([name, status]) => get().statuses?.[name] === status)) return;
      set({ statuses: Object.fromEntries(entries) as PermissionStatuses });
    },
    async requestPermission(name) {
      const status = await service.request(name);
      await get().refreshStatuses();
      return status;
    },
  }));
}
