import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSettings } from '@/hooks/use-settings';

const NOTICE_SWITCHES = [
  {
    name: 'notifyArrival',
    title: 'Arrival notice',
    subtitle: 'When you reach the library',
    icon: 'enter',
    tone: 'success',
  },
  {
    name: 'notifyLeave',
    title: 'Leave notice',
    subtitle: 'When your seat is checked out',
    icon: 'exit',
    tone: 'warning',
  },
  {
    name: 'notifyDue',
    title: 'Due-date reminders',
    subtitle: '3 days before and on the day',
    icon: 'calendar',
    tone: 'info',
  },
] as const;

export function NoticeSwitches(): ReactElement {
  const settings = useSettings((state) => state);

  return (
    <RowGroup>
      {NOTICE_SWITCHES.map(({ name, ...rowProps }) => (
        <SwitchRow
          key={name}
          value={settings[name]}
          onValueChange={(isOn) => settings.updateSettings({ [name]: isOn })}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
