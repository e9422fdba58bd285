import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { DevControls } from '@/dev/dev-controls';

import { ClockSection } from './clock-section';
import { LoginSection } from './login-section';
import { NoticeSection } from './notice-section';
import { PermissionSection } from './permission-section';
import { PhoneSection } from './phone-section';

const TABS = [
  { value: 'phone', label: 'Phone' },
  { value: 'logins', label: 'Logins' },
  { value: 'permissions', label: 'Permissions' },
] as const;

interface PanelContentProps {
  controls: DevControls;
  onClose: () => void;
}

export function PanelContent({ controls, onClose }: PanelContentProps): ReactElement {
  const isGuest = controls.runtime.session.store.getState().member === null;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(isGuest ? 'logins' : 'phone');

  return (
    <>
      <SegmentedControl label="Section" options={TABS} value={tab} onChange={setTab} />
      {tab === 'phone' && (
        <>
          <PhoneSection controls={controls} />
          <ClockSection controls={controls} />
          <NoticeSection controls={controls} onClose={onClose} />
        </>
      )}
      {tab === 'logins' && <LoginSection controls={controls} onClose={onClose} />}
      {tab === 'permissions' && <PermissionSection controls={controls} onClose={onClose} />}
    </>
  );
}
