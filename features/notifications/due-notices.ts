import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { LoanResponse } from '@/lib/api-types.generated';
import {
  formatDateWithWeekday,
  formatTime,
  getCalendarDate,
  type CalendarDate,
} from '@/utils/dates';
import { formatCount } from '@/utils/text';

import type { PlannedNotice } from './planned-notice';

const REMINDER_TIME = '09:00';
const EARLY_REMINDER_DAYS = 3;
const MAX_LISTED_TITLES = 2;
/** iOS keeps 64 pending notices. This leaves room for the seat and arrival notices. */
export const MAX_DUE_NOTICES = 56;

export type DueLoan = Pick<LoanResponse, 'itemTitle' | 'dueDate'>;

function getEarlyReminderDate(loan: DueLoan): CalendarDate {
  return format(subDays(parseISO(loan.dueDate), EARLY_REMINDER_DAYS), 'yyyy-MM-dd');
}

function getUtcOffsetMs(instant: number, timeZone: string): number {
  const wallTime = `${getCalendarDate(instant, timeZone)}T${formatTime(instant, timeZone)}Z`;
  return Date.parse(wallTime) - instant;
}

function getReminderTime(date: CalendarDate, timeZone: string): number {
  const timeAsUtc = Date.parse(`${date}T${REMINDER_TIME}Z`);
  // The first estimate is an hour off if a DST transition lies between the two instants.
  const estimate = timeAsUtc - getUtcOffsetMs(timeAsUtc, timeZone);
  return timeAsUtc - getUtcOffsetMs(estimate, timeZone);
}

function listTitles(loans: DueLoan[]): string {
  const titles = loans.slice(0, MAX_LISTED_TITLES).map((loan) => loan.itemTitle);
  const otherCount = loans.length - titles.length;
  return otherCount > 0 ? `${titles.join(', ')} and ${otherCount} more` : titles.join(' and ');
}

function buildDueNotice(date: CalendarDate, loans: DueLoan[], timeZone: string): PlannedNotice {
  const dueToday = loans.filter((loan) => loan.dueDate === date);
  const dueSoon = loans.filter((loan) => getEarlyReminderDate(loan) === date);
  const lines = [
    dueToday[0] && `Today: ${listTitles(dueToday)}`,
    dueSoon[0] && `${formatDateWithWeekday(dueSoon[0].dueDate)}: ${listTitles(dueSoon)}`,
  ];
  const fireAt = getReminderTime(date, timeZone);
  return {
    id: `due-${date}`,
    title:
      dueToday.length > 0
        ? `${formatCount(dueToday.length, 'loan')} due today`
        : `${formatCount(dueSoon.length, 'loan')} due in ${EARLY_REMINDER_DAYS} days`,
    body: lines.filter(Boolean).join('\n'),
    fireAt,
    deadline: fireAt,
    channel: 'loans',
    target: 'loans',
  };
}

/** One notice for each day, from today on, on which a loan is due or is 3 days from it. */
export function buildDueNotices(loans: DueLoan[], now: number, timeZone: string): PlannedNotice[] {
  const today = getCalendarDate(now, timeZone);
  const dates = new Set(loans.flatMap((loan) => [getEarlyReminderDate(loan), loan.dueDate]));
  return [...dates]
    .filter((date) => date >= today)
    .sort()
    .slice(0, MAX_DUE_NOTICES)
    .map((date) => buildDueNotice(date, loans, timeZone));
}
