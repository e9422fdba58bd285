import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { DevControls } from '@/dev/dev-controls';

import { usePanelAction } from './use-panel-action';

export function PhoneSection({ controls }: { controls: DevControls }): ReactElement {
  const { beaconScanner, lifecycle } = controls.services;
  const { beaconKey, isBluetoothOn } = useStore(beaconScanner.store);
  const isForeground = useStore(lifecycle.store);
  const beaconAction = usePanelAction(controls.setBeaconOn);

  return (
    <RowGroup>
      <SwitchRow
        icon="radio"
        tone="success"
        title="Beacon in range"
        subtitle={`The exit event follows ${beaconScanner.detectionDelayMs / 1000} s later`}
        value={beaconKey !== null}
        onValueChange={beaconAction.mutate}
      />
      <SwitchRow
        icon="bluetooth"
        tone="info"
        title="Bluetooth"
        value={isBluetoothOn}
        onValueChange={(isOn) => void beaconScanner.setBluetoothOn(isOn)}
      />
      <SwitchRow
        icon="moon"
        tone="warning"
        title="App in background"
        subtitle="Stops sightings, timers and polling"
        value={!isForeground}
        onValueChange={(isBackground) => lifecycle.setForeground(!isBackground)}
      />
    </RowGroup>
  );
}
