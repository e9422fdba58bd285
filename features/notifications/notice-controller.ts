import { shallow } from 'zustand/shallow';

import {
  getAssignmentQueryOptions,
  getConfigQueryOptions,
  getLoansQueryOptions,
} from '@/lib/queries';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { NoticeChannel } from '@/services/notifier';
import type { PresenceState } from '@/store/presence-store';
import { watchQuery } from '@/store/watch-query';
import { createSerialTask } from '@/utils/serial-task';

import { createNoticeLog } from './notice-log';
import { planNotices } from './plan-notices';
import { clearNotices, reconcileNotices } from './reconcile-notices';

export interface NoticeController {
  /** Resolves when the notifier matches the state at the time of the call. */
  syncNotices: () => Promise<void>;
  stop: () => void;
}

/** Leaves out the fields that change with each sighting. */
function selectNoticeFields(presence: PresenceState): unknown[] {
  const { isInRegion, isBluetoothOff, arrivedAt, pendingReport } = presence;
  return [isInRegion, isBluetoothOff, arrivedAt, pendingReport];
}

/** Plans and reconciles the notices again whenever one of their inputs changes. */
export function startNoticeController(runtime: AppRuntime): NoticeController {
  const { services, api, queryClient, serverClock, session } = runtime;
  const { presenceStore, permissionStore, settingsStore } = runtime;
  const { notifier } = services;
  const log = createNoticeLog(services.storage);
  const assignmentQuery = getAssignmentQueryOptions(api);
  const loansQuery = getLoansQueryOptions(api);
  const configQuery = getConfigQueryOptions(api);
  let isStopped = false;

  const syncNotices = createSerialTask(async () => {
    await runtime.ready;
    if (isStopped) return;
    if (!session.store.getState().member) return clearNotices(notifier, log);

    const config = queryClient.getQueryData(configQuery.queryKey);
    const assignment = queryClient.getQueryData(assignmentQuery.queryKey);
    const loans = queryClient.getQueryData(loansQuery.queryKey);
    const permissions = permissionStore.getState().statuses;
    const settings = settingsStore.getState();
    if (!config || !permissions) return;

    const time = { now: serverClock.now(), clockOffsetMs: serverClock.getOffsetMs() };
    const plan = planNotices({
      ...time,
      assignment: assignment?.reportingDeviceId === settings.pushToken ? assignment : null,
      loans: loans ?? [],
      presence: presenceStore.getState(),
      permissions,
      settings,
      libraryName: config.libraryName,
      timeZone: config.timeZone,
    });
    // Data is undefined until it is first read, also after an update discards the offline cache.
    const unknownChannels: NoticeChannel[] = [];
    if (assignment === undefined) unknownChannels.push('seat');
    if (loans === undefined && settings.notifyDue) unknownChannels.push('loans');
    await reconcileNotices(plan, { ...time, notifier, log, unknownChannels });
  }, services.crashReporter.recordError);
  const handleChange = (): void => void syncNotices();

  /** A return at the desk or a release by staff changes the notices without the app's knowledge. */
  async function refreshNotices(): Promise<void> {
    await runtime.ready;
    await Promise.all(
      [assignmentQuery, loansQuery].map(({ queryKey }) =>
        queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false }),
      ),
    );
    await syncNotices();
  }

  const subscriptions = [
    watchQuery(runtime, assignmentQuery, handleChange),
    watchQuery(runtime, loansQuery, handleChange),
    watchQuery(runtime, configQuery, handleChange),
    session.store.subscribe(handleChange),
    settingsStore.subscribe(handleChange),
    permissionStore.subscribe(handleChange),
    serverClock.subscribe(handleChange),
    presenceStore.subscribe((state, previous) => {
      if (!shallow(selectNoticeFields(state), selectNoticeFields(previous))) handleChange();
    }),
    services.periodicTask.subscribe(refreshNotices),
  ];

  return {
    syncNotices,
    stop() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
