import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

/** A transition between inside and outside that the server has not acknowledged. */
export interface PresenceReport {
  assignmentId: string;
  inLibrary: boolean;
  lastBeaconAt: number;
  sequenceNumber: number;
}

/** Times are epoch milliseconds on the phone's clock. Only `reducePresence` computes this state. */
export interface PresenceState {
  /** A sighting is at most 60 s old, with no signal loss since. */
  inLibrary: boolean;
  /** True from a sighting or an enter event until a signal loss, however long the scan is quiet. */
  isInRegion: boolean;
  lastSeenAt: number | null;
  lastBeaconKey: string | null;
  isBluetoothOff: boolean;
  /** The last arrival that qualified for a notice. */
  arrivedAt: number | null;
  /** The assignment for which this phone is the reporting device. */
  assignmentId: string | null;
  /** The number of the newest report. It never decreases. */
  sequenceNumber: number;
  pendingReport: PresenceReport | null;
  /** The last sighting before a signal loss, until the server acknowledges a report after it. */
  unacknowledgedLossAt: number | null;
}

export type PresenceStore = StoreApi<PresenceState>;

export const INITIAL_PRESENCE_STATE: PresenceState = {
  inLibrary: false,
  isInRegion: false,
  lastSeenAt: null,
  lastBeaconKey: null,
  isBluetoothOff: false,
  arrivedAt: null,
  assignmentId: null,
  sequenceNumber: 0,
  pendingReport: null,
  unacknowledgedLossAt: null,
};

export function createPresenceStore(storage: KeyValueStorage): PresenceStore {
  return createStore<PresenceState>()(
    persist(() => INITIAL_PRESENCE_STATE, {
      name: 'presence',
      version: 1,
      storage: createJSONStorage(() => storage),
      // A new process needs a sighting of its own.
      partialize: (state) => ({ ...state, inLibrary: false }),
    }),
  );
}
