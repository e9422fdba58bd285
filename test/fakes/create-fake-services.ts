import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import {
  createSimulatedDevice,
  type SimulatedDeviceOptions,
} from '@/dev/services/simulated-device';
import type { DeviceServices } from '@/services/device-services';

import { createFakeConnectivity } from './fake-connectivity';
import { createAsyncMemoryStorage, createMemoryStorage } from './memory-storage';
import { createRecordingNotifier } from './recording-notifier';

export interface FakeServicesOptions extends Partial<SimulatedDeviceOptions> {
  apiUrl?: string;
  /** Answers requests while online. The default is the global `fetch`, given an `apiUrl`. */
  fetch?: DeviceServices['fetch'];
  /** The default opens a socket that never connects, which leaves polling. */
  createWebSocket?: DeviceServices['createWebSocket'];
}

async function rejectRequest(): Promise<Response> {
  throw new TypeError('Network request failed');
}

function createIdleWebSocket() {
  return Object.assign(new EventTarget(), { send() {}, close() {} }) as unknown as WebSocket;
}

/**
 * One phone: online, in the foreground, with every permission and no beacon in range. Its scanner
 * profile follows the Jest preset. A second runtime on the same services is a process restart.
 */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const device = createSimulatedDevice({
    platform: options.platform ?? (Platform.OS === 'android' ? 'android' : 'ios'),
    now: options.now ?? Date.now(),
    installationId: options.installationId ?? randomUUID(),
    permissions: options.permissions,
  });
  const connectivity = createFakeConnectivity();
  const sendRequest = options.fetch ?? (options.apiUrl ? fetch : rejectRequest);

  return {
    ...device,
    apiUrl: options.apiUrl ?? 'http://127.0.0.1',
    notifier: createRecordingNotifier(device.notifier),
    storage: createMemoryStorage(),
    cacheStorage: createAsyncMemoryStorage(),
    secureStorage: createAsyncMemoryStorage(),
    connectivity,
    browser: { open: jest.fn(async (_url: string) => {}) },
    haptics: { play: jest.fn() },
    crashReporter: { recordError: jest.fn() },
    fetch: jest.fn(async (...parameters: Parameters<DeviceServices['fetch']>) => {
      return connectivity.isOnline() ? sendRequest(...parameters) : rejectRequest();
    }),
    createWebSocket: options.createWebSocket ?? createIdleWebSocket,
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
