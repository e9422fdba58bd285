import { millisecondsInMinute } from 'date-fns/constants';

import type { AssignmentResponse } from '@/lib/api-types.generated';
import { formatTime } from '@/utils/dates';

import type { PlannedNotice } from './planned-notice';

/** The server's rule, repeated to estimate the deadline while a report is unacknowledged. */
const ABSENCE_TIMEOUT_MS = 10 * millisecondsInMinute;
const WARNING_LEAD_MS = 5 * millisecondsInMinute;
const STEP_OUT_LEAD_MS = 10 * millisecondsInMinute;
const ENDING_LEAD_MS = 30 * millisecondsInMinute;

export type SeatAssignment = Pick<
  AssignmentResponse,
  | 'state'
  | 'seatLabel'
  | 'startedAt'
  | 'endsAt'
  | 'extendableFrom'
  | 'autoReleaseAt'
  | 'stepOutEndsAt'
>;

/** What keeps the phone from detecting beacons. */
export type DetectionFault = 'bluetoothOff' | 'permissionMissing';

/** Times are on the server's clock. */
export interface SeatNoticeInput {
  assignment: SeatAssignment;
  unacknowledgedLossAt: number | null;
  hasPendingReport: boolean;
  fault: DetectionFault | null;
  notifyLeave: boolean;
  timeZone: string;
}

const FAULT_TITLES: Record<DetectionFault, string> = {
  bluetoothOff: 'Turn Bluetooth on to keep your seat',
  permissionMissing: 'Allow Bluetooth and location to keep your seat',
};
const SEAT_NOTICE = { channel: 'seat', target: 'home' } as const;

function getStepOutEnd({ stepOutEndsAt }: SeatAssignment): number {
  return stepOutEndsAt ? Date.parse(stepOutEndsAt) : -Infinity;
}

function getReleaseTime({ assignment, unacknowledgedLossAt }: SeatNoticeInput): number | null {
  if (assignment.autoReleaseAt) return Date.parse(assignment.autoReleaseAt);
  if (unacknowledgedLossAt === null) return null;
  return Math.max(unacknowledgedLossAt + ABSENCE_TIMEOUT_MS, getStepOutEnd(assignment));
}

function buildEndingNotice({ assignment, timeZone }: SeatNoticeInput): PlannedNotice {
  const endsAt = Date.parse(assignment.endsAt);
  return {
    ...SEAT_NOTICE,
    id: 'seat-ending',
    title: `Seat ${assignment.seatLabel} ends at ${formatTime(endsAt, timeZone)}`,
    body: assignment.extendableFrom
      ? 'Staying longer? Open Carrel to extend it.'
      : "This seat can't be extended again. Remember your belongings.",
    fireAt: endsAt - ENDING_LEAD_MS,
    deadline: endsAt,
  };
}

function buildStepOutNotice(input: SeatNoticeInput, releaseAt: number): PlannedNotice {
  const { assignment, timeZone } = input;
  // An active assignment has no "I'm back" button: returning to the library is enough.
  const action =
    assignment.state === 'away' ? `Return and tap "I'm back"` : 'Return to the library';
  return {
    ...SEAT_NOTICE,
    id: 'seat-step-out',
    title: `Your break ends at ${formatTime(releaseAt, timeZone)}`,
    body: `${action} to keep seat ${assignment.seatLabel}.`,
    fireAt: releaseAt - STEP_OUT_LEAD_MS,
    deadline: releaseAt,
  };
}

function buildWarningNotice(input: SeatNoticeInput, releaseAt: number): PlannedNotice {
  const { assignment, fault, timeZone } = input;
  return {
    ...SEAT_NOTICE,
    id: 'seat-warning',
    title: fault ? FAULT_TITLES[fault] : 'Still here? Open Carrel to keep your seat',
    body: `Seat ${assignment.seatLabel} will be checked out at ${formatTime(releaseAt, timeZone)}.`,
    fireAt: fault ? Date.parse(assignment.startedAt) : releaseAt - WARNING_LEAD_MS,
    deadline: releaseAt,
  };
}

function buildLeaveNotice(input: SeatNoticeInput, releaseAt: number): PlannedNotice {
  const { seatLabel } = input.assignment;
  const schedule = { ...SEAT_NOTICE, id: 'seat-leave', fireAt: releaseAt, deadline: releaseAt };
  if (input.hasPendingReport) {
    return {
      ...schedule,
      title: 'Open Carrel to check your seat',
      body: `Carrel couldn't reach the library about seat ${seatLabel}.`,
    };
  }
  return {
    ...schedule,
    title: 'You left the library — seat checked out',
    body: `Seat ${seatLabel} is now free for someone else.`,
    isOutcome: true,
  };
}

function buildReleaseNotices(input: SeatNoticeInput, releaseAt: number): PlannedNotice[] {
  if (releaseAt <= getStepOutEnd(input.assignment)) return [buildStepOutNotice(input, releaseAt)];
  const warning = buildWarningNotice(input, releaseAt);
  return input.notifyLeave ? [warning, buildLeaveNotice(input, releaseAt)] : [warning];
}

export function buildSeatNotices(input: SeatNoticeInput): PlannedNotice[] {
  const releaseAt = getReleaseTime(input) ?? Infinity;
  const ending = buildEndingNotice(input);
  const notices = releaseAt < ending.deadline ? buildReleaseNotices(input, releaseAt) : [];

  // A member who books within the lead time has just seen the end time.
  const followsBooking = ending.fireAt > Date.parse(input.assignment.startedAt);
  return followsBooking && ending.fireAt < releaseAt ? [...notices, ending] : notices;
}
