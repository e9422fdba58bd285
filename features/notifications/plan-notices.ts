import { millisecondsInMinute } from 'date-fns/constants';

import { hasDetectionPermissions, type PermissionStatuses } from '@/store/permission-store';
import type { PresenceState } from '@/store/presence-store';
import type { Settings } from '@/store/settings-store';

import { buildDueNotices, type DueLoan } from './due-notices';
import type { PlannedNotice } from './planned-notice';
import { buildSeatNotices, type DetectionFault, type SeatAssignment } from './seat-notices';

const ARRIVAL_MAX_DELAY_MS = millisecondsInMinute;

export interface NoticeInput {
  /** The open assignment, if this phone is its reporting device. */
  assignment: SeatAssignment | null;
  loans: DueLoan[];
  presence: PresenceState;
  permissions: PermissionStatuses;
  settings: Pick<Settings, 'notifyArrival' | 'notifyLeave' | 'notifyDue'>;
  libraryName: string;
  timeZone: string;
  /** The server's time. */
  now: number;
  /** Server time minus phone time, which converts the times in `presence`. */
  clockOffsetMs: number;
}

function findDetectionFault({ permissions, presence }: NoticeInput): DetectionFault | null {
  if (!hasDetectionPermissions(permissions)) return 'permissionMissing';
  return presence.isBluetoothOff ? 'bluetoothOff' : null;
}

function planArrivalNotices(input: NoticeInput): PlannedNotice[] {
  const { arrivedAt, isInRegion } = input.presence;
  if (!input.settings.notifyArrival || arrivedAt === null || !isInRegion) return [];
  const fireAt = arrivedAt + input.clockOffsetMs;
  // The invitation is withdrawn once the member books. An older cached assignment has ended.
  if (input.assignment && Date.parse(input.assignment.startedAt) >= fireAt) return [];
  return [
    {
      id: 'arrival',
      title: `Welcome to ${input.libraryName}`,
      body: 'Tap to find a free seat.',
      fireAt,
      deadline: fireAt + ARRIVAL_MAX_DELAY_MS,
      channel: 'arrival',
      target: 'seats',
    },
  ];
}

function planSeatNotices(input: NoticeInput): PlannedNotice[] {
  const { assignment, presence } = input;
  if (!assignment) return [];
  const lossAt = presence.unacknowledgedLossAt;
  return buildSeatNotices({
    assignment,
    unacknowledgedLossAt: lossAt === null ? null : lossAt + input.clockOffsetMs,
    hasPendingReport: presence.pendingReport !== null,
    fault: findDetectionFault(input),
    notifyLeave: input.settings.notifyLeave,
    timeZone: input.timeZone,
  });
}

/** Derives every notice that a signed-in member should get. */
export function planNotices(input: NoticeInput): PlannedNotice[] {
  if (input.permissions.notifications !== 'granted') return [];
  const loans = input.settings.notifyDue ? input.loans : [];
  return [
    ...planArrivalNotices(input),
    ...planSeatNotices(input),
    ...buildDueNotices(loans, input.now, input.timeZone),
  ];
}
