import { millisecondsInMinute } from 'date-fns/constants';

import type { AssignmentResponse } from '@/lib/api-types.generated';
import { getDeadline } from '@/lib/assignment-deadline';
import { formatTime } from '@/utils/dates';

const ENDING_SOON_MS = 30 * millisecondsInMinute;

/** `pastDeadline` lasts until the server confirms the end, which takes a connection. */
export type AssignmentPhase = 'active' | 'endingSoon' | 'away' | 'checkOutPending' | 'pastDeadline';

export interface AssignmentStatus {
  phase: AssignmentPhase;
  headline: string;
  remainingMs: number;
  /** The part of the current countdown that remains, from 0 to 1. */
  remainingFraction: number;
  countdownCaption: string;
}

function getPhase(assignment: AssignmentResponse, now: number): AssignmentPhase {
  const deadline = getDeadline(assignment);
  if (deadline <= now) return 'pastDeadline';
  if (assignment.state === 'away') return 'away';
  if (deadline < Date.parse(assignment.endsAt)) return 'checkOutPending';
  return deadline - now <= ENDING_SOON_MS ? 'endingSoon' : 'active';
}

export function getAssignmentStatus(
  assignment: AssignmentResponse,
  now: number,
  timeZone: string,
): AssignmentStatus {
  const { startedAt, awaySince, lastBeaconAt } = assignment;
  const deadline = getDeadline(assignment);
  const time = formatTime(deadline, timeZone);
  const phase = getPhase(assignment, now);
  const { headline, countdownStart, countdownCaption } = {
    active: {
      headline: `Your seat · until ${time}`,
      countdownStart: startedAt,
      countdownCaption: 'left',
    },
    endingSoon: {
      headline: `Ends soon · at ${time}`,
      countdownStart: startedAt,
      countdownCaption: 'left',
    },
    away: {
      headline: `Away · back by ${time}`,
      countdownStart: awaySince ?? startedAt,
      countdownCaption: 'to return',
    },
    checkOutPending: {
      headline: `Check-out at ${time}`,
      countdownStart: lastBeaconAt,
      countdownCaption: 'to return',
    },
    pastDeadline: {
      headline: `Due to end at ${time}`,
      countdownStart: startedAt,
      countdownCaption: 'left',
    },
  }[phase];

  // The phone's estimate of `now` can trail the server, which would make a new seat read "4h 1m".
  const durationMs = Math.max(1, deadline - Date.parse(countdownStart));
  const remainingMs = Math.min(durationMs, Math.max(0, deadline - now));
  return {
    phase,
    headline,
    remainingMs,
    remainingFraction: remainingMs / durationMs,
    countdownCaption,
  };
}
