import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Epoch milliseconds, or an ISO 8601 instant. */
export type Instant = number | string;
/** A day without a time zone, as `yyyy-MM-dd`. */
export type CalendarDate = string;

/** "09:41" in `timeZone`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return new Date(instant).toLocaleTimeString('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** The calendar date in `timeZone` at `instant`. */
export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  const localDate = new Date(instant).toLocaleDateString('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = localDate.split('/');
  return `${year}-${month}-${day}`;
}

/** Negative when `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return differenceInCalendarDays(parseISO(date), parseISO(today));
}

/** "18 Jan". */
export function formatDate(date: CalendarDate): string {
  return format(parseISO(date), 'd MMM');
}

/** "18 Jan 2027". */
export function formatDateWithYear(date: CalendarDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** "January 2027". */
export function formatMonth(date: CalendarDate): string {
  return format(parseISO(date), 'MMMM yyyy');
}

/** "Mon 18 Jan". */
export function formatDateWithWeekday(date: CalendarDate): string {
  return format(parseISO(date), 'EEE d MMM');
}

/** "today", "yesterday", "tomorrow" or "18 Jan". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  switch (countDaysUntil(date, today)) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatDate(date);
  }
}

/** "today at 08:12" or "18 Jan at 08:12" in `timeZone`. */
export function formatRelativeDateTime(instant: Instant, now: Instant, timeZone: string): string {
  const day = formatRelativeDate(
    getCalendarDate(instant, timeZone),
    getCalendarDate(now, timeZone),
  );
  return `${day} at ${formatTime(instant, timeZone)}`;
}
