import { useState, type ReactElement } from 'react';

import { AccountListFallback } from '@/components/account-list';
import { BookCard } from '@/components/book-card';
import { OfflineBanner } from '@/components/offline-banner';
import { PagedList } from '@/components/paged-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useLoanHistory } from '@/features/loans/hooks/use-loan-history';
import { useAccountDataTime } from '@/hooks/use-account-data-time';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import type { PastLoanResponse } from '@/lib/api-types.generated';
import { formatDate, formatDateWithYear, formatMonth, getCalendarDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const EMPTY_CONTENT = {
  icon: 'time',
  title: 'No history',
  message: 'Books you return appear here, so you can find them again.',
} as const;

type HistoryRowProps = { loan: PastLoanResponse; previousLoan: PastLoanResponse | undefined };

/** Starts with a month heading if `previousLoan` was borrowed in another month. */
function HistoryRow({ loan, previousLoan }: HistoryRowProps): ReactElement {
  const timeZone = useLibraryTimeZone();
  const loanDate = getCalendarDate(loan.loanedAt, timeZone);
  const returnDate = loan.returnedAt && getCalendarDate(loan.returnedAt, timeZone);
  const month = formatMonth(loanDate);
  const previousMonth =
    previousLoan && formatMonth(getCalendarDate(previousLoan.loanedAt, timeZone));

  return (
    <>
      {month !== previousMonth && <SectionHeader title={month} />}
      <BookCard
        itemId={loan.itemId}
        title={loan.itemTitle}
        badge={{
          label: returnDate ? `Returned ${formatDate(returnDate)}` : 'Returned',
          icon: 'checkmark',
        }}
        details={[`Borrowed ${formatDateWithYear(loanDate)}`]}
      />
    </>
  );
}

export function HistoryList(): ReactElement {
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const history = useLoanHistory(selectedYear);
  const dataAsOf = useAccountDataTime();
  // Read from the unfiltered query, so that the chips stay while another year loads.
  const years = useLoanHistory(null).data?.pages[0]?.years ?? [];
  const totalCount = history.data?.pages[0]?.totalCount ?? 0;

  return (
    <PagedList
      testID="history-list"
      query={history}
      renderItem={(loan, previousLoan) => <HistoryRow loan={loan} previousLoan={previousLoan} />}
      header={
        <>
          <OfflineBanner query={history} dataAsOf={dataAsOf} />
          {years.length > 0 && (
            <ChipRow>
              {[null, ...years].map((year) => (
                <Chip
                  key={year}
                  role="radio"
                  label={year === null ? 'All years' : String(year)}
                  isSelected={year === selectedYear}
                  onPress={() => setSelectedYear(year)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      fallback={<AccountListFallback name="history" query={history} empty={EMPTY_CONTENT} />}
      endNote={
        <Text variant="caption" color="secondaryText" isCentered>
          {`${formatCount(totalCount, 'book')} borrowed in ${selectedYear ?? 'all'}`}
        </Text>
      }
    />
  );
}
