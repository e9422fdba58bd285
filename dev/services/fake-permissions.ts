import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/permission-service';

import type { FakeLifecycle } from './fake-lifecycle';

export type FakePermissionStatuses = Record<PermissionName, PermissionStatus>;

interface FakePermissionState {
  statuses: FakePermissionStatuses;
  /** The status that each prompt results in. */
  promptAnswer: PermissionStatus;
  requestedNames: PermissionName[];
  settingsOpenCount: number;
}

export interface FakePermissions extends PermissionService {
  store: StoreApi<FakePermissionState>;
  /** Acts as a visit to the system settings: an app in the foreground leaves it and returns. */
  setStatuses(changes: Partial<FakePermissionStatuses>): void;
  setPromptAnswer(status: PermissionStatus): void;
}

export function createUniformStatuses(status: PermissionStatus): FakePermissionStatuses {
  return {
    bluetooth: status,
    location: status,
    backgroundLocation: status,
    notifications: status,
    exactAlarms: status,
    camera: status,
  };
}

export function createFakePermissions(
  lifecycle: FakeLifecycle,
  initialStatuses: Partial<FakePermissionStatuses> = {},
): FakePermissions {
  const store = createStore<FakePermissionState>(() => ({
    statuses: { ...createUniformStatuses('granted'), ...initialStatuses },
    promptAnswer: 'granted',
    requestedNames: [],
    settingsOpenCount: 0,
  }));

  return {
    store,
    getStatus: async (name) => store.getState().statuses[name],
    async request(name) {
      const { statuses, promptAnswer, requestedNames } = store.getState();
      const showsPrompt = statuses[name] === 'undetermined' || statuses[name] === 'denied';
      const status = showsPrompt ? promptAnswer : statuses[name];
      store.setState({
        statuses: { ...statuses, [name]: status },
        requestedNames: [...requestedNames, name],
      });
      return status;
    },
    async openSettings() {
      store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },
    setStatuses(changes) {
      const wasForeground = lifecycle.isForeground();
      lifecycle.setForeground(false);
      store.setState((state) => ({ statuses: { ...state.statuses, ...changes } }));
      lifecycle.setForeground(wasForeground);
    },
    setPromptAnswer: (promptAnswer) => store.setState({ promptAnswer }),
  };
}
