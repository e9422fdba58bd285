import { useStore } from 'zustand';

import { useRuntime } from '@/providers/runtime-provider';
import type { SettingsState } from '@/store/settings-store';

export function useSettings<Value>(selector: (settings: SettingsState) => Value): Value {
  return useStore(useRuntime().settingsStore, selector);
}
