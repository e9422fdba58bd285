import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { useSettings } from '@/hooks/use-settings';
import type { Appearance } from '@/store/settings-store';

const APPEARANCE_OPTIONS: SegmentOption<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearancePicker(): ReactElement {
  const { appearance, updateSettings } = useSettings((state) => state);

  return (
    <SegmentedControl
      label="Appearance"
      optionRole="radio"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={(value) => updateSettings({ appearance: value })}
    />
  );
}
