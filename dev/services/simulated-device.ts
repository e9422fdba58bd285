import type { BarcodeCamera } from '@/services/barcode-camera';

import {
  createFakeBeaconScanner,
  type FakeBeaconScanner,
  type ScannerPlatform,
} from './fake-beacon-scanner';
import { createFakeBrightness, type FakeBrightness } from './fake-brightness';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeLifecycle, type FakeLifecycle } from './fake-lifecycle';
import { createFakePeriodicTask, type FakePeriodicTask } from './fake-periodic-task';
import {
  createFakePermissions,
  type FakePermissions,
  type FakePermissionStatuses,
} from './fake-permissions';
import { createAppClock, createSimulatedClock, type SimulatedClock } from './simulated-clock';
import { createSimulatedNotifier, type SimulatedNotifier } from './simulated-notifier';

export interface SimulatedDeviceOptions {
  platform: ScannerPlatform;
  /** The phone's time at the start, in epoch milliseconds. */
  now: number;
  installationId: string;
  /** A permission that is not listed is granted. */
  permissions?: Partial<FakePermissionStatuses>;
}

export interface SimulatedDevice {
  clock: SimulatedClock;
  lifecycle: FakeLifecycle;
  beaconScanner: FakeBeaconScanner;
  periodicTask: FakePeriodicTask;
  notifier: SimulatedNotifier;
  permissions: FakePermissions;
  brightness: FakeBrightness;
  camera: FakeCamera;
  BarcodeCamera: BarcodeCamera;
}

/** The stand-ins that the dev entry and the tests share. They outlive any one app runtime. */
export function createSimulatedDevice(options: SimulatedDeviceOptions): SimulatedDevice {
  const systemClock = createSimulatedClock(options.now);
  const lifecycle = createFakeLifecycle();
  const camera = createFakeCamera();
  return {
    clock: createAppClock(systemClock, lifecycle),
    lifecycle,
    beaconScanner: createFakeBeaconScanner(options.platform, systemClock, lifecycle),
    periodicTask: createFakePeriodicTask(),
    notifier: createSimulatedNotifier(systemClock, options.installationId),
    permissions: createFakePermissions(lifecycle, options.permissions),
    brightness: createFakeBrightness(),
    camera,
    BarcodeCamera: camera.BarcodeCamera,
  };
}
