import type { AppLifecycle } from './app-lifecycle';
import type { BarcodeCamera } from './barcode-camera';
import type { BeaconScanner } from './beacon-scanner';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { Haptics } from './haptics';
import type { InAppBrowser } from './in-app-browser';
import type { Notifier } from './notifier';
import type { PeriodicTask } from './periodic-task';
import type { PermissionService } from './permission-service';
import type { ScreenBrightness } from './screen-brightness';
import type { AsyncKeyValueStorage, KeyValueStorage } from './storage';

/** Everything the app needs from the phone. An entry point passes it to `createAppRuntime`. */
export interface DeviceServices {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  cacheStorage: AsyncKeyValueStorage;
  /** For tokens. Keys may contain only letters, digits, `.`, `-` and `_`. Rejects when locked. */
  secureStorage: AsyncKeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  beaconScanner: BeaconScanner;
  periodicTask: PeriodicTask;
  notifier: Notifier;
  permissions: PermissionService;
  brightness: ScreenBrightness;
  BarcodeCamera: BarcodeCamera;
  browser: InAppBrowser;
  haptics: Haptics;
  crashReporter: CrashReporter;
  fetch: (request: Request) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
}
