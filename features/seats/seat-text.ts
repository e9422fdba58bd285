import { millisecondsInMinute } from 'date-fns/constants';

import type {
  AssignmentResponse,
  RoomResponse,
  SeatResponse,
  SeatState,
} from '@/lib/api-types.generated';
import { formatTime } from '@/utils/dates';
import { formatDurationInWords } from '@/utils/durations';

import { SEAT_FEATURES } from './seat-features';

const STATE_NAMES: Record<SeatState, string> = {
  free: 'free',
  assigned: 'taken',
  away: 'taken, stepped out',
  closed: 'closed',
};

/** The accessible name of a seat: "Seat A-14, free, power outlet". */
export function describeSeat(
  seat: SeatResponse,
  { isOwn, isFavorite }: { isOwn: boolean; isFavorite: boolean },
): string {
  return [
    `Seat ${seat.label}`,
    isOwn ? 'yours' : STATE_NAMES[seat.state],
    ...seat.features.map((feature) => SEAT_FEATURES[feature].description.toLowerCase()),
    ...(isFavorite ? ['favorite'] : []),
  ].join(', ');
}

/** "Free", "In use until 14:20" or "Closed". It never says who holds the seat. */
export function describeSeatState(
  { state, occupiedUntil }: SeatResponse,
  timeZone: string,
): string {
  if (state === 'free') return 'Free';
  if (state === 'closed' || !occupiedUntil) return 'Closed for now';
  return `In use until ${formatTime(occupiedUntil, timeZone)}`;
}

/** "Yours until 13:41 · 4 hours". */
export function describeBookingOffer(endsAt: string, now: number, timeZone: string): string {
  // `endsAt` is up to one poll old, so round to the nearest minute.
  const minuteCount = Math.round((Date.parse(endsAt) - now) / millisecondsInMinute);
  const duration = formatDurationInWords(minuteCount * millisecondsInMinute);
  return `Yours until ${formatTime(endsAt, timeZone)} · ${duration}`;
}

/** A move keeps the end time unless the new room closes before it. */
export function describeMoveOffer(
  { endsAt, seatLabel }: AssignmentResponse,
  { nextClosingAt }: RoomResponse,
  timeZone: string,
): string {
  if (nextClosingAt && Date.parse(nextClosingAt) < Date.parse(endsAt)) {
    return `From ${seatLabel} · yours until ${formatTime(nextClosingAt, timeZone)}, when this room closes`;
  }
  return `From ${seatLabel} · yours until ${formatTime(endsAt, timeZone)}`;
}
