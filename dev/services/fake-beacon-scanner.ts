import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/app-lifecycle';
import type { Beacon, BeaconEvent, BeaconListener, BeaconScanner } from '@/services/beacon-scanner';
import type { Unsubscribe } from '@/services/subscription';

import type { SimulatedClock } from './simulated-clock';

const RANGING_INTERVAL_MS = 1_000;

/** `backgroundRangingMs` is how long sightings continue after backgrounding or an enter event. */
const SCANNER_PROFILES = {
  ios: { detectionDelayMs: 30_000, backgroundRangingMs: 10_000 },
  android: { detectionDelayMs: 120_000, backgroundRangingMs: 0 },
};

export type ScannerPlatform = keyof typeof SCANNER_PROFILES;

interface FakeScannerState {
  /** The key (`uuid:major:minor`) of the beacon in range, or null. */
  beaconKey: string | null;
  isBluetoothOn: boolean;
}

/** Each setter resolves when the app has handled the events that it causes at once. */
export interface FakeBeaconScanner extends BeaconScanner {
  store: StoreApi<FakeScannerState>;
  setBeacon(beaconKey: string | null): Promise<void>;
  setBluetoothOn(isOn: boolean): Promise<void>;
}

function parseBeaconKey(beaconKey: string): Beacon {
  const [uuid = '', major, minor] = beaconKey.toLowerCase().split(':');
  return { uuid, major: Number(major), minor: Number(minor) };
}

export function createFakeBeaconScanner(
  platform: ScannerPlatform,
  clock: SimulatedClock,
  lifecycle: AppLifecycle,
): FakeBeaconScanner {
  const { detectionDelayMs, backgroundRangingMs } = SCANNER_PROFILES[platform];
  const store = createStore<FakeScannerState>(() => ({ beaconKey: null, isBluetoothOn: true }));
  const listeners = new Set<BeaconListener>();
  let scannedUuids: string[] | null = null;
  let isInRegion = false;
  let emittedBluetoothState: boolean | null = null;
  let backgroundRangingEndsAt = 0;
  let cancelExit: Unsubscribe | null = null;

  async function emitEvent(event: BeaconEvent): Promise<void> {
    if (scannedUuids) await Promise.all([...listeners].map((listener) => listener(event)));
  }

  function getReceivedBeacon(): Beacon | null {
    const { beaconKey, isBluetoothOn } = store.getState();
    const beacon = beaconKey && isBluetoothOn ? parseBeaconKey(beaconKey) : null;
    return beacon && scannedUuids?.includes(beacon.uuid) ? beacon : null;
  }

  function clearExitTimer(): void {
    cancelExit?.();
    cancelExit = null;
  }

  async function emitSighting(): Promise<void> {
    const beacon = getReceivedBeacon();
    const isRanging = lifecycle.isForeground() || clock.now() < backgroundRangingEndsAt;
    if (beacon && isRanging) await emitEvent({ type: 'ranging', beacon });
  }

  /** A suspended app learns of a change only when it returns to the foreground. */
  async function emitBluetoothChange(): Promise<void> {
    const { isBluetoothOn } = store.getState();
    if (!lifecycle.isForeground() || emittedBluetoothState === isBluetoothOn) return;
    emittedBluetoothState = isBluetoothOn;
    await emitEvent({ type: 'bluetooth', isOn: isBluetoothOn });
  }

  async function emitRegionState(): Promise<void> {
    if (!store.getState().isBluetoothOn) return;
    isInRegion = getReceivedBeacon() !== null || cancelExit !== null;
    backgroundRangingEndsAt = clock.now() + backgroundRangingMs;
    await emitEvent({ type: isInRegion ? 'enter' : 'exit' });
    await emitSighting();
  }

  clock.setInterval(emitSighting, RANGING_INTERVAL_MS);
  lifecycle.subscribe((isForeground) => {
    backgroundRangingEndsAt = clock.now() + backgroundRangingMs;
    if (isForeground) void emitBluetoothChange().then(emitSighting);
  });

  return {
    store,
    detectionDelayMs,
    async start({ uuids }) {
      scannedUuids = uuids.map((uuid) => uuid.toLowerCase());
      emittedBluetoothState = null;
      await emitBluetoothChange();
      await emitRegionState();
    },
    async stop() {
      scannedUuids = null;
      isInRegion = false;
      clearExitTimer();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async setBeacon(beaconKey) {
      store.setState({ beaconKey });
      if (getReceivedBeacon()) {
        clearExitTimer();
        await (isInRegion ? emitSighting() : emitRegionState());
      } else if (isInRegion && !cancelExit) {
        cancelExit = clock.setTimeout(() => {
          cancelExit = null;
          return emitRegionState();
        }, detectionDelayMs);
      }
    },
    async setBluetoothOn(isBluetoothOn) {
      store.setState({ isBluetoothOn });
      isInRegion = false;
      clearExitTimer();
      await emitBluetoothChange();
      await emitRegionState();
    },
  };
}
