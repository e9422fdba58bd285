import type { ReactElement } from 'react';

import { BookCard } from '@/components/book-card';
import { getHoldBadge } from '@/features/holds/hold-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useToday } from '@/hooks/use-today';
import { NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';
import type { HoldResponse } from '@/lib/api-types.generated';
import { formatDateWithWeekday, formatRelativeDate, getCalendarDate } from '@/utils/dates';

type HoldCardProps = { hold: HoldResponse; onCancelPress: (hold: HoldResponse) => void };

export function HoldCard({ hold, onCancelPress }: HoldCardProps): ReactElement {
  const isOnline = useIsOnline();
  const today = useToday();
  const placedDate = getCalendarDate(hold.placedAt, useLibraryTimeZone());
  const summary = hold.pickupBy
    ? `Pick up by ${formatDateWithWeekday(hold.pickupBy)}`
    : `Placed ${formatRelativeDate(placedDate, today)}`;

  return (
    <BookCard
      itemId={hold.itemId}
      title={hold.itemTitle}
      badge={getHoldBadge(hold)}
      details={isOnline ? [summary] : [summary, NEEDS_CONNECTION_MESSAGE]}
      action={{
        label: 'Cancel',
        'aria-label': `Cancel hold on ${hold.itemTitle}`,
        accessibilityHint: isOnline ? undefined : NEEDS_CONNECTION_MESSAGE,
        variant: 'outline',
        isDisabled: !isOnline,
        onPress: () => onCancelPress(hold),
      }}
    />
  );
}
