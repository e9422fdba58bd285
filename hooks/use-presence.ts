import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-provider';

import { useSettings } from './use-settings';

/** The fields that a request to book, extend or resume sends to show where it comes from. */
export interface PresenceProof {
  beaconKey: string;
  deviceId: string;
}

export interface Presence {
  isInLibrary: boolean;
  isBluetoothOff: boolean;
  /** Null unless `isInLibrary`. */
  proof: PresenceProof | null;
}

export function usePresence(): Presence {
  const { presenceStore } = useRuntime();
  const beaconKey = useStore(presenceStore, (state) =>
    state.inLibrary ? state.lastBeaconKey : null,
  );
  const isBluetoothOff = useStore(presenceStore, (state) => state.isBluetoothOff);
  const deviceId = useSettings((settings) => settings.pushToken);

  return useMemo(() => {
    const proof = beaconKey && deviceId ? { beaconKey, deviceId } : null;
    return { isInLibrary: proof !== null, isBluetoothOff, proof };
  }, [beaconKey, deviceId, isBluetoothOff]);
}
