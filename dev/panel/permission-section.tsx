import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type { DevControls } from '@/dev/dev-controls';
import { createUniformStatuses } from '@/dev/services/fake-permissions';
import type { PermissionName } from '@/services/permission-service';

const PERMISSION_ROWS: { name: PermissionName; title: string }[] = [
  { name: 'bluetooth', title: 'Bluetooth' },
  { name: 'location', title: 'Precise location' },
  { name: 'backgroundLocation', title: 'Background location' },
  { name: 'notifications', title: 'Notifications' },
  { name: 'exactAlarms', title: 'Exact alarms' },
  { name: 'camera', title: 'Camera' },
];

interface PermissionSectionProps {
  controls: DevControls;
  onClose: () => void;
}

export function PermissionSection({ controls, onClose }: PermissionSectionProps): ReactElement {
  const { permissions } = controls.services;
  const { statuses, promptAnswer } = useStore(permissions.store);

  function resetPermissions(): void {
    permissions.setStatuses(createUniformStatuses('undetermined'));
    controls.runtime.settingsStore.getState().updateSettings({ hasSeenPermissionSteps: false });
    onClose();
  }

  return (
    <>
      <RowGroup>
        {PERMISSION_ROWS.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            value={statuses[name] === 'granted'}
            onValueChange={(isOn) =>
              permissions.setStatuses({ [name]: isOn ? 'granted' : 'blocked' })
            }
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          title="Allow at system prompts"
          subtitle="Off refuses each prompt for good"
          value={promptAnswer === 'granted'}
          onValueChange={(isOn) => permissions.setPromptAnswer(isOn ? 'granted' : 'blocked')}
        />
      </RowGroup>
      <Button label="Reset to first launch" variant="tinted" onPress={resetPermissions} />
    </>
  );
}
