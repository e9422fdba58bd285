import { BleManager, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/services/subscription';

/** Calls `listener` once the state is known, then at each change. May show iOS's permission prompt. */
export function subscribeToBluetoothState(listener: (isOn: boolean) => void): Unsubscribe {
  // The constructor returns a shared instance.
  const subscription = new BleManager().onStateChange((state) => {
    if (state === State.Unknown || state === State.Resetting) return;
    listener(state === State.PoweredOn);
  }, true);
  return () => subscription.remove();
}
