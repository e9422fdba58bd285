import { Platform } from 'react-native';

import type { AppLifecycle } from '@/services/app-lifecycle';
import type { BeaconEvent, BeaconScanner, BeaconScanOptions } from '@/services/beacon-scanner';
import type { Clock } from '@/services/clock';
import { createListenerSet } from '@/services/native/listener-set';
import { createSerialQueue } from '@/services/native/serial-queue';
import type { Unsubscribe } from '@/services/subscription';

import { subscribeToBluetoothState } from './bluetooth-state';
import { startRanging } from './ranging';
import { createRegionMonitor } from './region-monitor';

const IOS_DETECTION_DELAY_MS = 30_000;
/** Must equal EXIT_DELAY_MS in the beacon-region module's RegionStore.kt. */
const ANDROID_DETECTION_DELAY_MS = 120_000;

export function createNativeBeaconScanner(lifecycle: AppLifecycle, clock: Clock): BeaconScanner {
  const { emit, subscribe } = createListenerSet<BeaconEvent>();
  const enqueue = createSerialQueue();
  const monitor = createRegionMonitor((state) =>
    emit({ type: state === 'inside' ? 'enter' : 'exit' }),
  );

  let activeOptions: BeaconScanOptions | null = null;
  let subscriptions: Unsubscribe[] = [];
  let stopRanging: Unsubscribe | null = null;
  let isBluetoothOn: boolean | null = null;

  function updateRanging(): void {
    if (!activeOptions || !isBluetoothOn || !lifecycle.isForeground()) {
      stopRanging?.();
      stopRanging = null;
      return;
    }
    stopRanging ??= startRanging(
      activeOptions.uuids,
      (beacon) => void emit({ type: 'ranging', beacon }),
      clock,
    );
  }

  function updateMonitoring(): Promise<void> {
    return enqueue(() => (activeOptions ? monitor.start(activeOptions) : monitor.stop()));
  }

  function handleBluetoothState(isOn: boolean): void {
    const wasOff = isBluetoothOn === false;
    isBluetoothOn = isOn;
    void emit({ type: 'bluetooth', isOn });
    updateRanging();
    // Turning Bluetooth off ends Android's background scan.
    if (isOn && wasOff) void updateMonitoring();
  }

  function applyOptions(options: BeaconScanOptions | null): Promise<void> {
    // Ranging continues when the UUIDs are unchanged, because Android limits scan starts.
    if (options?.uuids.join() !== activeOptions?.uuids.join()) {
      stopRanging?.();
      stopRanging = null;
    }
    activeOptions = options;

    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = options
      ? [subscribeToBluetoothState(handleBluetoothState), lifecycle.subscribe(updateRanging)]
      : [];
    return updateMonitoring();
  }

  return {
    detectionDelayMs: Platform.OS === 'ios' ? IOS_DETECTION_DELAY_MS : ANDROID_DETECTION_DELAY_MS,
    start({ uuids, geofence }) {
      // An Android scan with no filter would treat every Bluetooth device as a beacon.
      if (uuids.length === 0) return applyOptions(null);
      return applyOptions({ uuids: uuids.map((uuid) => uuid.toLowerCase()), geofence });
    },
    stop: () => applyOptions(null),
    subscribe,
  };
}
