import type { BadgeProps } from '@/components/ui/badge';
import type { Availability, CopyStatus, ItemCopy, SearchResults } from '@/lib/api-types.generated';
import {
  countDaysUntil,
  formatDate,
  formatDateWithWeekday,
  type CalendarDate,
} from '@/utils/dates';
import { formatCount } from '@/utils/text';

export const COPY_BADGES: Record<CopyStatus, BadgeProps> = {
  available: { label: 'Available', tone: 'success' },
  onLoan: { label: 'On loan', tone: 'warning' },
  onHold: { label: 'On hold', tone: 'info' },
  missing: { label: 'Missing', tone: 'danger' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
};

export function getAvailabilityBadge(availability: Availability, today: CalendarDate): BadgeProps {
  const { copyCount, availableCount, onLoanCount, onHoldCount, earliestDueDate } = availability;
  if (availableCount > 0) {
    return { label: `${availableCount} of ${copyCount} available`, tone: 'success' };
  }
  if (earliestDueDate && countDaysUntil(earliestDueDate, today) >= 0) {
    return { label: `Due back ${formatDate(earliestDueDate)}`, tone: 'warning' };
  }
  if (onLoanCount > 0) return COPY_BADGES.onLoan;
  if (onHoldCount > 0) return COPY_BADGES.onHold;
  return copyCount === 0 ? { label: 'No copies', tone: 'neutral' } : COPY_BADGES.unavailable;
}

export function describeCopy({ status, dueDate }: ItemCopy, today: CalendarDate): string {
  if (dueDate) {
    const prefix = countDaysUntil(dueDate, today) < 0 ? 'Was due' : 'Due';
    return `${prefix} ${formatDateWithWeekday(dueDate)}`;
  }
  const descriptions: Record<CopyStatus, string> = {
    available: 'On the shelf',
    onLoan: 'With a reader',
    onHold: 'Set aside for pickup',
    missing: 'Not on the shelf',
    unavailable: "Can't be borrowed now",
  };
  return descriptions[status];
}

/** "Chris Okasaki" or "Alfred V. Aho and 2 more". Empty without authors. */
export function summarizeAuthors([firstAuthor = '', ...otherAuthors]: string[]): string {
  return otherAuthors.length === 0 ? firstAuthor : `${firstAuthor} and ${otherAuthors.length} more`;
}

/** "46 results", or "1,000+ results" when the server stopped counting. */
export function formatResultCount({
  totalCount,
  isCountCapped,
}: Pick<SearchResults, 'totalCount' | 'isCountCapped'>): string {
  if (isCountCapped) return `${totalCount.toLocaleString('en-US')}+ results`;
  return formatCount(totalCount, 'result');
}
