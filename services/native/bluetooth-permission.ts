import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import { BeaconRegion } from '@/modules/beacon-region';
import type { PermissionStatus } from '@/services/permission-service';

import { subscribeToBluetoothState } from './beacons/bluetooth-state';

export interface PermissionAdapter {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const ANDROID_12_API_LEVEL = 31;

// One "Nearby devices" prompt covers both. ble-plx needs CONNECT to read a scanned device's name.
const ANDROID_PERMISSIONS: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

const iosPermission: PermissionAdapter = {
  getStatus: async () => BeaconRegion.getBluetoothAuthorization(),
  async request() {
    // Creating the Bluetooth manager shows the prompt, and its state is unknown until the answer.
    await new Promise<void>((resolve) => {
      const unsubscribe = subscribeToBluetoothState(() => {
        unsubscribe();
        resolve();
      });
    });
    return BeaconRegion.getBluetoothAuthorization();
  },
};

function createAndroidPermission(): PermissionAdapter {
  const permissions = Number(Platform.Version) >= ANDROID_12_API_LEVEL ? ANDROID_PERMISSIONS : [];
  // Android distinguishes the refusals only in the result of a request.
  let missingStatus: PermissionStatus = 'undetermined';

  async function getStatus(): Promise<PermissionStatus> {
    const checks = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
    return checks.every(Boolean) ? 'granted' : missingStatus;
  }

  async function request(): Promise<PermissionStatus> {
    const results = Object.values(await PermissionsAndroid.requestMultiple(permissions));
    missingStatus = results.includes('never_ask_again') ? 'blocked' : 'denied';
    return getStatus();
  }

  return { getStatus, request };
}

export function createBluetoothPermission(): PermissionAdapter {
  return Platform.OS === 'ios' ? iosPermission : createAndroidPermission();
}
