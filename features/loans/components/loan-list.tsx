import { useState, type ReactElement, type ReactNode } from 'react';

import { AccountList } from '@/components/account-list';
import { SectionHeader } from '@/components/ui/section-header';
import { useExtendAllLoans } from '@/features/loans/hooks/use-extend-loan';
import { hasRenewalsLeft } from '@/features/loans/loan-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLoans } from '@/hooks/use-loans';
import { useToday } from '@/hooks/use-today';
import type { LoanResponse } from '@/lib/api-types.generated';

import { ExtensionResultsSheet } from './extension-results-sheet';
import { LoanCard } from './loan-card';

const EMPTY_CONTENT = {
  icon: 'book',
  title: 'No loans yet',
  message: 'Books you borrow appear here with their due dates.',
} as const;

function LoanCards({ loans }: { loans: LoanResponse[] }): ReactElement {
  const today = useToday();
  const isOnline = useIsOnline();
  const extendAll = useExtendAllLoans();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const extendAllAction = {
    label: 'Extend all',
    isDisabled: !isOnline,
    isPending: extendAll.isPending,
    onPress: () => extendAll.mutate(loans, { onSuccess: () => setIsSheetVisible(true) }),
  };

  return (
    <>
      <SectionHeader
        title="Soonest due first"
        action={loans.length > 1 && loans.some(hasRenewalsLeft) ? extendAllAction : undefined}
      />
      {loans.map((loan) => (
        <LoanCard key={loan.id} loan={loan} today={today} isExtendingAll={extendAll.isPending} />
      ))}
      <ExtensionResultsSheet
        results={extendAll.data ?? []}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function LoanList({ notice }: { notice: ReactNode }): ReactElement {
  return (
    <AccountList name="loans" query={useLoans()} empty={EMPTY_CONTENT} notice={notice}>
      {(loans) => <LoanCards loans={loans} />}
    </AccountList>
  );
}
