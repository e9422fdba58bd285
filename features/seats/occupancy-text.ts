import type { HourOccupancy } from '@/lib/api-types.generated';

const QUIET_OCCUPANCY = 0.4;
/** An hour counts as busy from this share of the day's peak. */
const BUSY_SHARE_OF_PEAK = 0.8;

/** Indexed by the API's weekday, where 0 is Monday. */
export const WEEKDAY_NAMES = [
  'Mondays',
  'Tuesdays',
  'Wednesdays',
  'Thursdays',
  'Fridays',
  'Saturdays',
  'Sundays',
];

export function formatHour(hour: number): string {
  return String(hour).padStart(2, '0');
}

export function getPeakOccupancy(hours: HourOccupancy[]): number {
  return Math.max(...hours.map(({ occupancy }) => occupancy));
}

/** What a member deciding when to come wants to know, seen from `currentHour`. */
export function describeUsualOccupancy(hours: HourOccupancy[], currentHour: number): string {
  const peak = getPeakOccupancy(hours);
  if (peak < QUIET_OCCUPANCY) return 'Usually quiet all day';

  const nextBusyHour = hours.find(
    ({ hour, occupancy }) => hour >= currentHour && occupancy >= peak * BUSY_SHARE_OF_PEAK,
  )?.hour;
  if (nextBusyHour === undefined) return 'Usually quieter from now on';
  if (nextBusyHour === currentHour) return 'Usually busy now';
  return `Usually busy from ${formatHour(nextBusyHour)}:00`;
}
