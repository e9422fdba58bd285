import type { Tone } from '@/constants/colors';
import type { RoomResponse, SeatResponse } from '@/lib/api-types.generated';
import { formatRelativeDateTime, formatTime } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

const FEW_SEATS_FRACTION = 0.2;

export interface RoomAvailability {
  /** The large figure or word: "64", "Full" or "Closed". */
  headline: string;
  caption: string;
  tone: Tone;
  occupiedFraction: number;
}

/** "Open until 22:00", "Open 24 hours · next free by 10:05" or "Opens tomorrow at 09:00". */
export function describeRoomHours(room: RoomResponse, now: number, timeZone: string): string {
  if (!room.isOpen) {
    if (!room.nextOpeningAt) return 'Closed until further notice';
    return `Opens ${formatRelativeDateTime(room.nextOpeningAt, now, timeZone)}`;
  }
  return joinDetails(
    room.nextClosingAt ? `Open until ${formatTime(room.nextClosingAt, timeZone)}` : 'Open 24 hours',
    room.nextFreeAt && `next free by ${formatTime(room.nextFreeAt, timeZone)}`,
  );
}

export function getRoomAvailability({
  isOpen,
  freeCount,
  seatCount,
}: RoomResponse): RoomAvailability {
  if (!isOpen || seatCount === 0) {
    const headline = isOpen ? '0' : 'Closed';
    return {
      headline,
      caption: formatCount(seatCount, 'seat'),
      tone: 'neutral',
      occupiedFraction: 0,
    };
  }
  if (freeCount === 0) {
    return { headline: 'Full', caption: `0 of ${seatCount}`, tone: 'danger', occupiedFraction: 1 };
  }
  return {
    headline: String(freeCount),
    caption: `free of ${seatCount}`,
    tone: freeCount / seatCount <= FEW_SEATS_FRACTION ? 'warning' : 'success',
    occupiedFraction: 1 - freeCount / seatCount,
  };
}

/** "64 free of 120 · Open until 22:00". The count follows `seats`, which is newer than `room`. */
export function summarizeRoom(
  room: RoomResponse,
  seats: SeatResponse[] | undefined,
  now: number,
  timeZone: string,
): string {
  const seatCount = seats?.length ?? room.seatCount;
  if (!room.isOpen || seatCount === 0) return describeRoomHours(room, now, timeZone);

  const freeCount = seats?.filter(({ state }) => state === 'free').length ?? room.freeCount;
  const nextFreeAt = freeCount === 0 ? room.nextFreeAt : null;
  return joinDetails(
    `${freeCount} free of ${seatCount}`,
    describeRoomHours({ ...room, nextFreeAt }, now, timeZone).toLowerCase(),
  );
}
