import type { BadgeProps } from '@/components/ui/badge';
import type { LoanResponse } from '@/lib/api-types.generated';
import { countDaysUntil, formatDate, type CalendarDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const DUE_SOON_DAY_COUNT = 3;

/** Counts from `today` instead of reading `isOverdue`, so that a cached loan still ages offline. */
export function getDueBadge(dueDate: CalendarDate, today: CalendarDate): BadgeProps {
  const dayCount = countDaysUntil(dueDate, today);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} overdue`, tone: 'danger' };
  if (dayCount === 0) return { label: 'Due today', tone: 'warning' };
  if (dayCount === 1) return { label: 'Due tomorrow', tone: 'warning' };
  return {
    label: `Due in ${dayCount} days`,
    tone: dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'success',
  };
}

export function hasRenewalsLeft(loan: LoanResponse): boolean {
  return loan.renewCount < loan.maxRenewals;
}

/** A short form of the refusal for the card. Null if the badge or a banner already states it. */
export function getRefusalNote(loan: LoanResponse): string | null {
  if (!hasRenewalsLeft(loan)) return 'No renewals left';
  switch (loan.extendRefusal?.code) {
    case 'reserved_by_others':
      return 'A reader is waiting';
    case 'renewal_too_early':
      return `Extend from ${formatDate(loan.extendableFrom)}`;
    default:
      return null;
  }
}
