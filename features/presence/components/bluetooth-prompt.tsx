import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useMember } from '@/hooks/use-member';
import { usePresence } from '@/hooks/use-presence';
import { useRuntime } from '@/providers/runtime-provider';

/** Renders nothing for guests or while Bluetooth is on. */
export function BluetoothPrompt(): ReactElement | null {
  const member = useMember();
  const { isBluetoothOff } = usePresence();
  const hasSeat = useStore(useRuntime().presenceStore, (state) => state.assignmentId !== null);
  if (!member || !isBluetoothOff) return null;

  return (
    <Banner
      tone="warning"
      icon="bluetooth"
      title={hasSeat ? 'Turn Bluetooth on to keep your seat' : 'Turn Bluetooth on to book a seat'}
      message="Carrel needs it to tell that you're in the library."
    />
  );
}
