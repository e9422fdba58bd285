import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/permission-service';

import { createBluetoothPermission, type PermissionAdapter } from './bluetooth-permission';
import { createNotificationChannels } from './notification-channels';

function toStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function adaptPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionAdapter {
  return {
    getStatus: async () => toStatus(await getPermission()),
    request: async () => toStatus(await requestPermission()),
  };
}

// Android finds no beacons with location switched off, yet still reports the permission as granted.
async function isLocationSwitchedOff(): Promise<boolean> {
  return Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
}

async function getLocationStatus(): Promise<PermissionStatus> {
  const response = await Location.getForegroundPermissionsAsync();
  if (!response.granted) return toStatus(response);
  // Both platforms hide beacons from an app with approximate location.
  const isPrecise = response.ios?.accuracy === 'full' || response.android?.accuracy === 'fine';
  if (!isPrecise) return 'blocked';
  return (await isLocationSwitchedOff()) ? 'denied' : 'granted';
}

async function requestLocation(): Promise<PermissionStatus> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && (await isLocationSwitchedOff())) {
    // Rejects when the member declines the system dialog, which the status below reflects.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  return getLocationStatus();
}

async function requestNotifications(): Promise<PermissionResponse> {
  await createNotificationChannels();
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export function createNativePermissions(): PermissionService {
  const adapters: Record<PermissionName, PermissionAdapter> = {
    bluetooth: createBluetoothPermission(),
    location: { getStatus: getLocationStatus, request: requestLocation },
    backgroundLocation: adaptPermission(
      Location.getBackgroundPermissionsAsync,
      Location.requestBackgroundPermissionsAsync,
    ),
    notifications: adaptPermission(Notifications.getPermissionsAsync, requestNotifications),
    exactAlarms: adaptPermission(
      Notifications.getExactAlarmPermissionsAsync,
      Notifications.requestExactAlarmPermissionsAsync,
    ),
    camera: adaptPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  };

  return {
    getStatus: (name) => adapters[name].getStatus(),
    request: (name) => adapters[name].request(),
    openSettings,
  };
}
