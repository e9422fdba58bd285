import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PresenceProof } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

import { useSettings } from './use-settings';

export interface Presence {
  isInLibrary: boolean;
  isBluetoothOff: boolean;
  /** What a request to book, extend or resume sends. Null unless `isInLibrary`. */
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
