import {
  beaconRegion,
  beaconRegionEvents,
  blePlx,
  emitBluetoothState,
  emitScanError,
  emitScanResult,
  executeTask,
  registeredTasks,
} from './native-module-fakes';

import { Platform } from 'react-native';

import type { BeaconEvent, BeaconScanner } from '@/services/beacon-scanner';
import { createNativeBeaconScanner } from '@/services/native/beacons/native-beacon-scanner';
import { createListenerSet } from '@/services/native/listener-set';
import { systemClock } from '@/services/native/system-clock';

const UUID = '0af1c2d3-e4b5-4607-8899-00aabbccddee';
const BEACON = { uuid: UUID, major: 1, minor: 2 };

const lifecycleListeners = createListenerSet<boolean>();
let isForeground: boolean;
let scanner: BeaconScanner;
let events: BeaconEvent[];

function encodeFrame(uuid: string) {
  return Buffer.from(`4c000215${uuid.replaceAll('-', '')}00010002c5`, 'hex').toString('base64');
}

function emitSighting() {
  if (Platform.OS === 'ios') beaconRegionEvents.emit('onBeacon', BEACON);
  else emitScanResult(encodeFrame(UUID));
}

function setForeground(value: boolean) {
  isForeground = value;
  return lifecycleListeners.emit(value);
}

async function startScanner(uuids = [UUID]) {
  await scanner.start({ uuids, geofence: null });
  await jest.advanceTimersByTimeAsync(0);
}

function getEvents(type: BeaconEvent['type']) {
  return events.filter((event) => event.type === type);
}

function countRangingStarts() {
  const start = Platform.OS === 'ios' ? beaconRegion.startRangingAsync : blePlx.startDeviceScan;
  return start.mock.calls.length;
}

beforeEach(() => {
  jest.useFakeTimers();
  isForeground = true;
  events = [];
  const lifecycle = { isForeground: () => isForeground, subscribe: lifecycleListeners.subscribe };
  scanner = createNativeBeaconScanner(lifecycle, systemClock);
  scanner.subscribe((event) => void events.push(event));
});

afterEach(async () => {
  await scanner.stop();
  jest.useRealTimers();
});

describe('region events', () => {
  it.each([
    ['inside', 'enter'],
    ['outside', 'exit'],
  ])('emits the task state %s as %s, before start is called', async (state, type) => {
    await executeTask('beacon-region', { state });

    expect(events).toEqual([{ type }]);
  });

  it('keeps the task running until the listener has finished', async () => {
    const onTaskFinished = jest.fn();
    scanner.subscribe(() => new Promise((resolve) => setTimeout(resolve, 3000)));

    void executeTask('beacon-region', { state: 'outside' }).then(onTaskFinished);

    await jest.advanceTimersByTimeAsync(2999);
    expect(onTaskFinished).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskFinished).toHaveBeenCalled();
  });

  it('monitors UUIDs in lower case', async () => {
    await startScanner([UUID.toUpperCase()]);

    expect(registeredTasks.get('beacon-region')).toEqual({ uuids: [UUID] });
  });

  it('stops monitoring when the library has no beacons', async () => {
    await startScanner();

    await startScanner([]);

    expect(registeredTasks.size).toBe(0);
  });
});

describe('Bluetooth state', () => {
  it('is emitted after start', async () => {
    await startScanner();

    expect(events).toEqual([{ type: 'bluetooth', isOn: true }]);
  });

  it.each(['PoweredOff', 'Unauthorized', 'Unsupported'])('is off for %s', async (state) => {
    await startScanner();

    emitBluetoothState(state);

    expect(events.at(-1)).toEqual({ type: 'bluetooth', isOn: false });
  });

  it.each(['Unknown', 'Resetting'])('is not emitted for %s', async (state) => {
    blePlx.state.mockResolvedValueOnce(state);

    await startScanner();

    expect(events).toEqual([]);
  });

  it('restarts monitoring and ranging when it turns on again', async () => {
    await startScanner();

    emitBluetoothState('PoweredOff');
    emitBluetoothState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(beaconRegion.startMonitoringAsync).toHaveBeenCalledTimes(2);
    expect(countRangingStarts()).toBe(2);
  });
});

describe('ranging', () => {
  it('emits a sighting', async () => {
    await startScanner();

    emitSighting();

    expect(getEvents('ranging')).toEqual([{ type: 'ranging', beacon: BEACON }]);
  });

  it('stops in the background', async () => {
    await startScanner();

    await setForeground(false);
    emitSighting();

    expect(getEvents('ranging')).toEqual([]);
  });

  it('starts when the app opens after a background launch', async () => {
    await setForeground(false);
    await startScanner();
    expect(countRangingStarts()).toBe(0);

    await setForeground(true);

    expect(countRangingStarts()).toBe(1);
  });

  it('is not restarted by a second start with the same UUIDs', async () => {
    await startScanner();

    await startScanner();

    expect(countRangingStarts()).toBe(1);
  });

  it('is restarted by a start with other UUIDs', async () => {
    await startScanner();

    await startScanner(['11111111-2222-4333-8444-555555555555']);

    expect(countRangingStarts()).toBe(2);
  });

  it('emits nothing after stop', async () => {
    await startScanner();

    await scanner.stop();
    emitSighting();

    expect(getEvents('ranging')).toEqual([]);
  });
});

if (Platform.OS === 'android') {
  describe('the ble-plx scan', () => {
    beforeEach(() => startScanner());

    it('ignores other beacons and devices without manufacturer data', () => {
      emitScanResult(encodeFrame('11111111-2222-4333-8444-555555555555'));
      emitScanResult(null);

      expect(getEvents('ranging')).toEqual([]);
    });

    it('emits at most one sighting a second', () => {
      emitSighting();
      jest.advanceTimersByTime(999);
      emitSighting();
      jest.advanceTimersByTime(1);
      emitSighting();

      expect(getEvents('ranging')).toHaveLength(2);
    });

    it('restarts within 30 s of an error', () => {
      emitScanError();

      jest.advanceTimersByTime(30_000);

      expect(blePlx.startDeviceScan).toHaveBeenCalledTimes(2);
    });
  });
}
