import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { PresenceState } from '@/store/presence-store';

export const SIGHTING_MAX_AGE_MS = millisecondsInMinute;
const ARRIVAL_INTERVAL_MS = 6 * millisecondsInHour;

/** This phone became the reporting device of `assignmentId`, or of none. */
interface AssignmentChange {
  type: 'assignmentChange';
  assignmentId: string | null;
  /** The last report that the server received for this assignment was an absence. */
  isCheckOutPending?: boolean;
}

export type PresenceEvent =
  | { type: 'sighting'; beaconKey: string }
  | { type: 'enter' }
  | { type: 'exit'; detectionDelayMs: number }
  | { type: 'bluetoothChange'; isOn: boolean }
  | { type: 'permissionLoss' }
  /** Time has passed. */
  | { type: 'tick' }
  | AssignmentChange
  | { type: 'acknowledgement'; sequenceNumber: number }
  | { type: 'signOut' };

export interface PresenceContext {
  /** The phone's time. */
  now: number;
  /** A member is signed in, holds no seat and has the arrival notice switched on. */
  isArrivalNoticeEnabled: boolean;
}

function queueReport(state: PresenceState, lastBeaconAt: number): PresenceState {
  const { assignmentId, isInRegion } = state;
  if (assignmentId === null) return state;
  const sequenceNumber = state.sequenceNumber + 1;
  return {
    ...state,
    sequenceNumber,
    pendingReport: { assignmentId, inLibrary: isInRegion, lastBeaconAt, sequenceNumber },
    unacknowledgedLossAt: isInRegion ? state.unacknowledgedLossAt : lastBeaconAt,
  };
}

function clearReport(state: PresenceState): PresenceState {
  return { ...state, pendingReport: null, unacknowledgedLossAt: null };
}

function enterRegion(state: PresenceState, context: PresenceContext): PresenceState {
  if (state.isInRegion) return state;
  const { now, isArrivalNoticeEnabled } = context;
  const isArrivalDue = state.arrivedAt === null || now - state.arrivedAt >= ARRIVAL_INTERVAL_MS;
  const arrivedAt = isArrivalNoticeEnabled && isArrivalDue ? now : state.arrivedAt;
  // A suspended app misses the Bluetooth event, but a signal proves that Bluetooth is on.
  return queueReport({ ...state, isInRegion: true, isBluetoothOff: false, arrivedAt }, now);
}

/** The stored `lastSeenAt` is replaced because ranging stops in the background, possibly hours ago. */
function loseSignal(state: PresenceState, lastSeenAt: number): PresenceState {
  if (!state.isInRegion) return state;
  return queueReport({ ...state, isInRegion: false, inLibrary: false, lastSeenAt }, lastSeenAt);
}

function expireSighting(state: PresenceState, now: number): PresenceState {
  const isRecent = state.lastSeenAt !== null && now - state.lastSeenAt <= SIGHTING_MAX_AGE_MS;
  return state.inLibrary && !isRecent ? { ...state, inLibrary: false } : state;
}

function changeAssignment(
  state: PresenceState,
  { assignmentId, isCheckOutPending }: AssignmentChange,
  now: number,
): PresenceState {
  if (assignmentId === state.assignmentId) return state;
  const next = clearReport({ ...state, assignmentId });
  // The signal can be lost while the booking request is in flight.
  if (!next.isInRegion) return queueReport(next, next.lastSeenAt ?? now);
  // The member can return between the end of one session and the next sign-in.
  return isCheckOutPending ? queueReport(next, now) : next;
}

/** Returns `state` itself when the event changes nothing. */
export function reducePresence(
  state: PresenceState,
  event: PresenceEvent,
  context: PresenceContext,
): PresenceState {
  const { now } = context;
  switch (event.type) {
    case 'sighting':
      return {
        ...enterRegion(state, context),
        inLibrary: true,
        lastSeenAt: now,
        lastBeaconKey: event.beaconKey,
      };
    case 'enter':
      return enterRegion(state, context);
    case 'exit':
      return loseSignal(state, now - event.detectionDelayMs);
    case 'bluetoothChange':
      return { ...(event.isOn ? state : loseSignal(state, now)), isBluetoothOff: !event.isOn };
    case 'permissionLoss':
      // The scanner stops, so the Bluetooth state is no longer known.
      return { ...loseSignal(state, now), isBluetoothOff: false };
    case 'tick':
      return expireSighting(state, now);
    case 'assignmentChange':
      return changeAssignment(state, event, now);
    case 'acknowledgement':
      return event.sequenceNumber === state.pendingReport?.sequenceNumber
        ? clearReport(state)
        : state;
    case 'signOut':
      return clearReport({ ...state, assignmentId: null, arrivedAt: null });
  }
}
