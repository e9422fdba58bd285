import { Platform } from 'react-native';
import { BleManager, ScanMode, type Device } from 'react-native-ble-plx';

import { BeaconRegion } from '@/modules/beacon-region';
import type { Beacon } from '@/services/beacon-scanner';
import type { Clock } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscription';

import { parseIBeacon } from './parse-ibeacon';

const SIGHTING_THROTTLE_MS = 1_000;

// Android downgrades an unfiltered scan after about 5 minutes and may refuse a start silently.
// Restarting recovers from both, and from a scan error, within the limit of five starts in 30 s.
const SCAN_RESTART_INTERVAL_MS = 30_000;

type SightingListener = (beacon: Beacon) => void;

// iOS hides iBeacon frames from Core Bluetooth, and so from ble-plx.
function startCoreLocationRanging(uuids: string[], listener: SightingListener): Unsubscribe {
  const subscription = BeaconRegion.addListener('onBeacon', listener);
  void BeaconRegion.startRangingAsync(uuids);
  return () => {
    subscription.remove();
    void BeaconRegion.stopRangingAsync();
  };
}

function startBleScan(uuids: string[], listener: SightingListener, clock: Clock): Unsubscribe {
  const manager = new BleManager();
  let lastSightingAt = 0;

  function handleDevice(device: Device | null): void {
    if (!device?.manufacturerData) return;
    if (Math.abs(clock.now() - lastSightingAt) < SIGHTING_THROTTLE_MS) return;
    const beacon = parseIBeacon(device.manufacturerData);
    if (!beacon || !uuids.includes(beacon.uuid)) return;
    lastSightingAt = clock.now();
    listener(beacon);
  }

  function startScan(): void {
    // ble-plx filters only by service UUID, which an iBeacon frame does not have.
    void manager.startDeviceScan(null, { scanMode: ScanMode.Balanced }, (_error, device) =>
      handleDevice(device),
    );
  }

  startScan();
  const cancelRestarts = clock.setInterval(() => {
    void manager.stopDeviceScan();
    startScan();
  }, SCAN_RESTART_INTERVAL_MS);

  return () => {
    cancelRestarts();
    void manager.stopDeviceScan();
  };
}

/** Reports sightings of beacons with one of the lower-case `uuids`. For the foreground only. */
export function startRanging(
  uuids: string[],
  listener: SightingListener,
  clock: Clock,
): Unsubscribe {
  return Platform.OS === 'ios'
    ? startCoreLocationRanging(uuids, listener)
    : startBleScan(uuids, listener, clock);
}
