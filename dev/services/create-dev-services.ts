import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DevOptions } from '@/dev/dev-options';
import type { DeviceServices } from '@/services/device-services';
import { appStateLifecycle } from '@/services/native/app-state-lifecycle';
import { cacheStorage } from '@/services/native/cache-storage';
import { expoBrowser } from '@/services/native/expo-browser';
import { expoHaptics } from '@/services/native/expo-haptics';
import { createMmkvStorage } from '@/services/native/mmkv-storage';
import { createNetInfoConnectivity } from '@/services/native/netinfo-connectivity';
import type { KeyValueStorage } from '@/services/storage';

import type { SimulatedClock } from './simulated-clock';
import { createSimulatedDevice, type SimulatedDevice } from './simulated-device';

const API_PORT = 8000;
const CLOCK_TICK_MS = 100;
const INSTALLATION_ID_KEY = 'dev-installation-id';

export type DevServices = DeviceServices & SimulatedDevice;

/** The dev server runs on the machine that serves the bundle. */
function getDevApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri ?? globalThis.location.host;
  return `http://${metroHost.replace(/:\d+$/, '')}:${API_PORT}`;
}

function loadInstallationId(storage: KeyValueStorage): string {
  const installationId = storage.getItem(INSTALLATION_ID_KEY) ?? randomUUID();
  storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

function followRealTime(clock: SimulatedClock): void {
  let lastTickAt = Date.now();
  setInterval(() => {
    const elapsedMs = Date.now() - lastTickAt;
    lastTickAt += elapsedMs;
    void clock.advance(elapsedMs);
  }, CLOCK_TICK_MS);
}

/** Simulates what needs a beacon or throws in a browser, and uses the real service for the rest. */
export function createDevServices(options: DevOptions): DevServices {
  const storage = createMmkvStorage();
  const device = createSimulatedDevice({
    platform: options.platform ?? (Platform.OS === 'android' ? 'android' : 'ios'),
    now: Date.now(),
    installationId: loadInstallationId(storage),
    permissions: options.permissions,
  });
  followRealTime(device.clock);
  appStateLifecycle.subscribe(device.lifecycle.setForeground);

  return {
    ...device,
    apiUrl: options.apiUrl ?? getDevApiUrl(),
    storage,
    cacheStorage,
    // Unencrypted, which is acceptable only for the test logins' tokens.
    secureStorage: cacheStorage,
    connectivity: createNetInfoConnectivity(),
    browser: expoBrowser,
    haptics: expoHaptics,
    crashReporter: { recordError: console.error },
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
  };
}
