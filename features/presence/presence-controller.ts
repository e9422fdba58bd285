import { getDeadline } from '@/lib/assignment-deadline';
import { getAssignmentQueryOptions } from '@/lib/queries';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { BeaconEvent } from '@/services/beacon-scanner';
import type { Unsubscribe } from '@/services/subscription';
import { hasDetectionPermissions } from '@/store/permission-store';
import { watchQuery } from '@/store/watch-query';
import { createSerialTask } from '@/utils/serial-task';

import { reducePresence, SIGHTING_MAX_AGE_MS, type PresenceEvent } from './presence-reducer';
import { createReportSender } from './report-sender';
import { startScanController } from './scan-controller';

function toPresenceEvent(event: BeaconEvent, detectionDelayMs: number): PresenceEvent {
  switch (event.type) {
    case 'ranging': {
      const { uuid, major, minor } = event.beacon;
      return { type: 'sighting', beaconKey: `${uuid}:${major}:${minor}` };
    }
    case 'enter':
      return { type: 'enter' };
    case 'exit':
      return { type: 'exit', detectionDelayMs };
    case 'bluetooth':
      return { type: 'bluetoothChange', isOn: event.isOn };
  }
}

/**
 * Feeds the device's events to `reducePresence` and sends the reports that result. Each background
 * wake stays open until `syncNotices` has resolved.
 */
export function startPresenceController(
  runtime: AppRuntime,
  syncNotices: () => Promise<void>,
): Unsubscribe {
  const { services, queryClient, session, presenceStore, permissionStore, settingsStore } = runtime;
  const assignmentQuery = getAssignmentQueryOptions(runtime.api);
  const refreshPermissions = createSerialTask(
    permissionStore.getState().refreshStatuses,
    services.crashReporter.recordError,
  );
  const startup = Promise.all([runtime.ready, refreshPermissions(), storeDeviceId()]);
  const sender = createReportSender(runtime, ({ sequenceNumber }) =>
    dispatchEvent({ type: 'acknowledgement', sequenceNumber }),
  );
  let cancelSightingExpiry: Unsubscribe | null = null;
  let isStopped = false;

  async function storeDeviceId(): Promise<void> {
    settingsStore.getState().updateSettings({ pushToken: await services.notifier.registerToken() });
  }

  /** The cached assignment can be days old in a background wake, so its deadline decides. */
  function isSeatHeld(): boolean {
    const assignment = queryClient.getQueryData(assignmentQuery.queryKey);
    if (!assignment) return false;
    return getDeadline(assignment) > runtime.serverClock.now();
  }

  function dispatchEvent(event: PresenceEvent): void {
    if (isStopped) return;
    const isMember = session.store.getState().member !== null;
    const context = {
      now: services.clock.now(),
      isArrivalNoticeEnabled: isMember && settingsStore.getState().notifyArrival && !isSeatHeld(),
    };
    presenceStore.setState((state) => reducePresence(state, event, context));
  }

  function isPermissionMissing(): boolean {
    const { statuses } = permissionStore.getState();
    return statuses !== null && !hasDetectionPermissions(statuses);
  }

  async function flushChanges(): Promise<void> {
    await sender.sendPendingReport();
    await syncNotices();
  }

  async function handleBeaconEvent(event: BeaconEvent): Promise<void> {
    await startup;
    // Without every detection permission, a return could be reported but the next exit could not.
    if (isStopped || isPermissionMissing()) return;
    const { isInRegion } = presenceStore.getState();
    dispatchEvent(toPresenceEvent(event, services.beaconScanner.detectionDelayMs));

    if (event.type === 'ranging') {
      cancelSightingExpiry?.();
      cancelSightingExpiry = services.clock.setTimeout(
        () => dispatchEvent({ type: 'tick' }),
        SIGHTING_MAX_AGE_MS + 1,
      );
      // Sightings repeat every second, which is too often for a retry.
      if (isInRegion) return;
    }
    await flushChanges();
  }

  async function handleWake(): Promise<void> {
    dispatchEvent({ type: 'tick' });
    await startup;
    await refreshPermissions();
    if (isPermissionMissing()) dispatchEvent({ type: 'permissionLoss' });
    await flushChanges();
  }

  async function handleAssignmentChange(): Promise<void> {
    await startup;
    const assignment = queryClient.getQueryData(assignmentQuery.queryKey);
    if (assignment === undefined) return;
    const isReportingDevice = assignment?.reportingDeviceId === settingsStore.getState().pushToken;
    const assignmentId = assignment && isReportingDevice ? assignment.id : null;
    if (assignmentId === presenceStore.getState().assignmentId) return;
    const isCheckOutPending = assignment?.state === 'active' && assignment.autoReleaseAt !== null;
    dispatchEvent({ type: 'assignmentChange', assignmentId, isCheckOutPending });
    await flushChanges();
  }

  const subscriptions = [
    services.beaconScanner.subscribe(handleBeaconEvent),
    services.periodicTask.subscribe(handleWake),
    services.lifecycle.subscribe((isForeground) => {
      if (isForeground) void handleWake();
    }),
    services.connectivity.subscribe((isOnline) => {
      if (isOnline) void flushChanges();
    }),
    session.store.subscribe(({ member }, previous) => {
      if (previous.member && member?.id !== previous.member.id) dispatchEvent({ type: 'signOut' });
    }),
    watchQuery(runtime, assignmentQuery, () => void handleAssignmentChange()),
    startScanController(runtime),
    sender.stop,
  ];
  void handleWake();

  return () => {
    isStopped = true;
    cancelSightingExpiry?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
