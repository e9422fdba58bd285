import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import {
  BeaconRegion,
  type RegionState,
  type RegionTaskData,
  type RegionTaskOptions,
} from '@/modules/beacon-region';
import type { BeaconScanOptions, Geofence } from '@/services/beacon-scanner';

const BEACON_TASK_NAME = 'beacon-region';
const GEOFENCE_TASK_NAME = 'library-geofence';
const DETECTION_DURATION_MS = 5_000;

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
}

interface GeofenceTaskOptions {
  regions: Location.LocationRegion[];
}

/** Enter and exit detection that continues while the app is suspended or not running. */
export interface RegionMonitor {
  start(options: BeaconScanOptions): Promise<void>;
  stop(): Promise<void>;
}

async function unregisterTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

async function isGeofenceRegistered(geofence: Geofence): Promise<boolean> {
  const options = await TaskManager.getTaskOptionsAsync<GeofenceTaskOptions | null>(
    GEOFENCE_TASK_NAME,
  );
  const region = options?.regions[0];
  return (
    region?.latitude === geofence.latitude &&
    region.longitude === geofence.longitude &&
    region.radius === geofence.radiusMeters
  );
}

async function updateGeofence(geofence: Geofence | null): Promise<void> {
  if (!geofence || !(await Location.getBackgroundPermissionsAsync()).granted) {
    return unregisterTask(GEOFENCE_TASK_NAME);
  }
  if (await isGeofenceRegistered(geofence)) return;

  const { latitude, longitude, radiusMeters } = geofence;
  await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, [
    { identifier: 'library', latitude, longitude, radius: radiusMeters },
  ]);
}

/** Defines the background tasks, which stay alive until `onState` has settled. */
export function createRegionMonitor(onState: (state: RegionState) => Promise<void>): RegionMonitor {
  let latestTaskState: RegionState | null = null;

  function handleRegionEvent({ state }: RegionTaskData): Promise<void> {
    latestTaskState = state;
    return onState(state);
  }

  async function detectBeacon(uuids: string[]): Promise<boolean> {
    latestTaskState = null;
    if ((await BeaconRegion.startMonitoringAsync(BEACON_TASK_NAME, uuids)) === 'inside')
      return true;
    const isDetected = await BeaconRegion.detectBeaconAsync(uuids, DETECTION_DURATION_MS);
    // The region task can report "inside" during a scan that misses the beacon. It would not report
    // it again after a geofence exit, so its state takes precedence.
    return isDetected || latestTaskState === 'inside';
  }

  async function monitorBeacons(uuids: string[]): Promise<void> {
    const state = await BeaconRegion.startMonitoringAsync(BEACON_TASK_NAME, uuids);
    // Not awaited: the listener may itself be waiting for `start` to resolve.
    if (state) void onState(state);
  }

  async function handleGeofenceEvent({ eventType }: GeofenceTaskData): Promise<void> {
    // A background launch delivers the event before `start` has been called.
    const options = await TaskManager.getTaskOptionsAsync<RegionTaskOptions | null>(
      BEACON_TASK_NAME,
    );
    if (!options) return;

    // GPS drifts indoors, so a geofence exit counts only when no beacon is in range.
    if (await detectBeacon(options.uuids)) await onState('inside');
    else if (eventType === Location.GeofencingEventType.Exit) await onState('outside');
  }

  TaskManager.defineTask<RegionTaskData>(BEACON_TASK_NAME, ({ data }) => handleRegionEvent(data));
  TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    if (!error) await handleGeofenceEvent(data);
  });

  return {
    async start({ uuids, geofence }) {
      // On iOS, changing the geofence stops every monitored region, so the beacons come second.
      // The geofence is only a fallback: a phone that lacks geofencing still monitors beacons.
      await updateGeofence(geofence).catch(() => undefined);
      await monitorBeacons(uuids);
    },
    async stop() {
      await unregisterTask(GEOFENCE_TASK_NAME);
      await unregisterTask(BEACON_TASK_NAME);
    },
  };
}
