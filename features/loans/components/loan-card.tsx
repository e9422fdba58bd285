import type { ReactElement } from 'react';

import { BookCard } from '@/components/book-card';
import { useExtendLoan } from '@/features/loans/hooks/use-extend-loan';
import { getDueBadge, getRefusalNote, hasRenewalsLeft } from '@/features/loans/loan-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';
import type { LoanResponse } from '@/lib/api-types.generated';
import { formatDate, type CalendarDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

type LoanCardProps = { loan: LoanResponse; today: CalendarDate; isExtendingAll: boolean };

export function LoanCard({ loan, today, isExtendingAll }: LoanCardProps): ReactElement {
  const isOnline = useIsOnline();
  const extension = useExtendLoan();
  const badge = getDueBadge(loan.dueDate, today);
  const note = isOnline ? getRefusalNote(loan) : NEEDS_CONNECTION_MESSAGE;
  const summary = joinDetails(
    formatDate(loan.dueDate),
    `renewed ${loan.renewCount}/${loan.maxRenewals}`,
  );

  return (
    <BookCard
      itemId={loan.itemId}
      title={loan.itemTitle}
      badge={badge}
      details={note ? [summary, note] : [summary]}
      borderTone={badge.tone === 'danger' ? 'danger' : undefined}
      action={{
        label: 'Extend',
        'aria-label': `Extend ${loan.itemTitle}`,
        accessibilityHint: note ?? undefined,
        // A loan that another rule refuses stays pressable: the server then gives the reason.
        variant: loan.canExtend ? 'primary' : 'tinted',
        isDisabled: !isOnline || !hasRenewalsLeft(loan),
        isPending: extension.isPending || (isExtendingAll && loan.canExtend),
        onPress: () => extension.mutate(loan.id),
      }}
    />
  );
}
