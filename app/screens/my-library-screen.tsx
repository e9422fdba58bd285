import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { SignInPrompt } from '@/components/sign-in-prompt';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SuspensionBanner } from '@/features/auth/components/suspension-banner';
import { HoldList } from '@/features/holds/components/hold-list';
import { HistoryList } from '@/features/loans/components/history-list';
import { LoanList } from '@/features/loans/components/loan-list';
import { useHolds } from '@/hooks/use-holds';
import { useLoans } from '@/hooks/use-loans';
import { useMember } from '@/hooks/use-member';
import type { MyLibraryTab, TabScreenProps } from '@/lib/navigation';

const HEADER_TEXTS = { eyebrow: 'Your account', title: 'My Library' };

export function MyLibraryScreen({ route, navigation }: TabScreenProps<'MyLibrary'>): ReactElement {
  const member = useMember();
  const loanCount = useLoans().data?.length;
  const holdCount = useHolds().data?.length;
  const selectedTab = route.params?.tab ?? 'loans';

  if (!member) {
    return (
      <ScrollScreen header={<TabHeader {...HEADER_TEXTS} />}>
        <SignInPrompt
          icon="library"
          title="Your books, all in one place"
          message="Sign in to see due dates, extend loans and follow your holds."
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={
        <>
          <TabHeader
            {...HEADER_TEXTS}
            trailing={
              <IconButton
                icon="id-card-outline"
                label="Library card"
                onPress={() => navigation.navigate('LibraryCard')}
              />
            }
          />
          <SegmentedControl<MyLibraryTab>
            label="My Library sections"
            options={[
              { value: 'loans', label: 'Loans', count: loanCount },
              { value: 'holds', label: 'Holds', count: holdCount },
              { value: 'history', label: 'History' },
            ]}
            value={selectedTab}
            onChange={(tab) => navigation.setParams({ tab })}
          />
        </>
      }
    >
      {selectedTab === 'loans' && <LoanList notice={<SuspensionBanner />} />}
      {selectedTab === 'holds' && <HoldList notice={<SuspensionBanner />} />}
      {selectedTab === 'history' && <HistoryList />}
    </Screen>
  );
}
