import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { formatCount } from './text';

/** Rounds up, so that a countdown reads 0 minutes only once it has ended. */
function splitDuration(durationMs: number): { hours: number; minutes: number } {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / millisecondsInMinute));
  return { hours: Math.floor(totalMinutes / minutesInHour), minutes: totalMinutes % minutesInHour };
}

/** "2h 48m", "4h" or "42m". */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "2 hours 48 minutes", "4 hours" or "1 minute". */
export function formatDurationInWords(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}
