import type { ScannerPlatform } from './services/fake-beacon-scanner';
import type { FakePermissionStatuses } from './services/fake-permissions';

/** A browser test sets these on `globalThis.carrelDevOptions` before the page loads. */
export interface DevOptions {
  apiUrl?: string;
  hidePanel?: boolean;
  /** Whether a beacon is in range at the start. The default is true. */
  beaconOn?: boolean;
  /** A permission that is not listed is granted. */
  permissions?: Partial<FakePermissionStatuses>;
  platform?: ScannerPlatform;
}

declare global {
  var carrelDevOptions: DevOptions | undefined;
}
