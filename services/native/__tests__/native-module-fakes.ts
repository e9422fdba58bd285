import { EventEmitter } from 'node:events';
import { DeviceEventEmitter, NativeModules } from 'react-native';

/**
 * Import this file first. It replaces the native half of react-native-ble-plx, whose JavaScript
 * runs unchanged. Event payloads follow the library's Java and Objective-C sources.
 */
export const blePlx = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => null),
  stopDeviceScan: jest.fn(async () => null),
};
NativeModules.BlePlx = blePlx;

export function emitBluetoothState(state: string) {
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export function emitScanResult(manufacturerData: string | null) {
  DeviceEventEmitter.emit('ScanEvent', [null, { id: 'AA:BB:CC:00:11:22', manufacturerData }]);
}

export function emitScanError() {
  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode: 600, reason: null }), null]);
}

type TaskExecutor = (body: { data: unknown; error: unknown }) => Promise<unknown>;
const taskExecutors = new Map<string, TaskExecutor>();

/** The options of registered tasks, which the real task manager keeps across launches. */
export const registeredTasks = new Map<string, unknown>();

export const taskManager = {
  defineTask: (name: string, executor: TaskExecutor) => taskExecutors.set(name, executor),
  isTaskRegisteredAsync: async (name: string) => registeredTasks.has(name),
  getTaskOptionsAsync: async (name: string) => registeredTasks.get(name) ?? null,
  unregisterTaskAsync: async (name: string) => registeredTasks.delete(name),
};

export function executeTask(name: string, data: unknown, error: unknown = null) {
  return taskExecutors.get(name)!({ data, error });
}

export const beaconRegionEvents = new EventEmitter();

export const beaconRegion = {
  startMonitoringAsync: jest.fn(async (name: string, uuids: string[]): Promise<string | null> => {
    registeredTasks.set(name, { uuids });
    return null;
  }),
  detectBeaconAsync: jest.fn(async () => false),
  startRangingAsync: jest.fn(),
  stopRangingAsync: jest.fn(),
  getBluetoothAuthorization: jest.fn(),
  addListener(eventName: string, listener: () => void) {
    beaconRegionEvents.on(eventName, listener);
    return { remove: () => beaconRegionEvents.off(eventName, listener) };
  },
};

jest.doMock('expo-task-manager', () => taskManager);
jest.doMock('@/modules/beacon-region', () => ({ BeaconRegion: beaconRegion }));

afterEach(() => {
  jest.clearAllMocks();
  registeredTasks.clear();
});
