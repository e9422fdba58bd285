import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  notifyArrival: boolean;
  notifyLeave: boolean;
  notifyDue: boolean;
  appearance: Appearance;
  /** The installation id from `Notifier.registerToken`. It identifies the reporting device. */
  pushToken: string | null;
  hasSeenPermissionSteps: boolean;
}

export interface SettingsState extends Settings {
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

const DEFAULT_SETTINGS: Settings = {
  notifyArrival: true,
  notifyLeave: true,
  notifyDue: true,
  appearance: 'system',
  pushToken: null,
  hasSeenPermissionSteps: false,
};

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>()(
    persist((set) => ({ ...DEFAULT_SETTINGS, updateSettings: (changes) => set(changes) }), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
