import type { Unsubscribe } from './subscription';

export interface Beacon {
  /** Lower case, with hyphens. */
  uuid: string;
  major: number;
  minor: number;
}

export interface Geofence {
  latitude: number;
  longitude: number;
  radiusMeters: number;
}

export interface BeaconScanOptions {
  uuids: string[];
  geofence: Geofence | null;
}

export type BeaconEvent =
  /** The phone is in range of some library beacon. Repeats whenever monitoring restarts. */
  | { type: 'enter' }
  /** No library beacon was in range for `detectionDelayMs`. Repeats like `enter`. */
  | { type: 'exit' }
  /** A sighting. Emitted about once a second, and reliably only in the foreground. */
  | { type: 'ranging'; beacon: Beacon }
  /** Emitted once the state is known after `start`, then at each change. */
  | { type: 'bluetooth'; isOn: boolean };

/** A background wake lasts until the returned promise settles. */
export type BeaconListener = (event: BeaconEvent) => void | Promise<void>;

export interface BeaconScanner {
  /** Time from the last advertisement received to the `exit` event. */
  readonly detectionDelayMs: number;
  /**
   * Starts or restarts scanning; monitoring continues after the process ends. Call it at each
   * launch and after a permission changes, but only with the Bluetooth and location permissions:
   * on iOS it would otherwise show the Bluetooth prompt.
   */
  start(options: BeaconScanOptions): Promise<void>;
  stop(): Promise<void>;
  /** Subscribe while the entry module loads: a background wake delivers its event right after. */
  subscribe(listener: BeaconListener): Unsubscribe;
}
