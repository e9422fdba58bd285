import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/app-lifecycle';

// iOS reports `inactive` under a system dialog or Control Center, with the app still on screen.
function isForeground(): boolean {
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

export const appStateLifecycle: AppLifecycle = {
  isForeground,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // `inactive` to `active` is passed on, because Control Center can change Bluetooth.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
