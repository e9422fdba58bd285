import type { DeviceServices } from '@/services/device-services';

import { getApiUrl } from './api-url';
import { appStateLifecycle } from './app-state-lifecycle';
import { createNativeBeaconScanner } from './beacons/native-beacon-scanner';
import { cacheStorage } from './cache-storage';
import { ExpoBarcodeCamera } from './camera-view';
import { startCrashReporter } from './crashlytics-reporter';
import { createExpoBrightness } from './expo-brightness';
import { expoBrowser } from './expo-browser';
import { expoHaptics } from './expo-haptics';
import { createExpoNotifier } from './expo-notifier';
import { createExpoPeriodicTask } from './expo-periodic-task';
import { createMmkvStorage } from './mmkv-storage';
import { createNativePermissions } from './native-permissions';
import { createNetInfoConnectivity } from './netinfo-connectivity';
import { secureStorage } from './secure-storage';
import { systemClock } from './system-clock';

/** Call it once, while the entry module loads: that is when background tasks must be defined. */
export function createNativeServices(): DeviceServices {
  const crashReporter = startCrashReporter();
  const storage = createMmkvStorage();

  return {
    apiUrl: getApiUrl(),
    clock: systemClock,
    storage,
    cacheStorage,
    secureStorage,
    connectivity: createNetInfoConnectivity(),
    lifecycle: appStateLifecycle,
    beaconScanner: createNativeBeaconScanner(appStateLifecycle, systemClock),
    periodicTask: createExpoPeriodicTask(),
    notifier: createExpoNotifier(storage, systemClock),
    permissions: createNativePermissions(),
    brightness: createExpoBrightness(),
    BarcodeCamera: ExpoBarcodeCamera,
    browser: expoBrowser,
    haptics: expoHaptics,
    crashReporter,
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
  };
}
