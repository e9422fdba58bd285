import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { SignInPrompt } from '@/components/sign-in-prompt';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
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

  const suspensionNotice = member.status === 'suspended' && (
    <Banner
      tone="danger"
      icon="alert-circle"
      title="Your account is suspended"
      message="You can't extend loans or place holds. Ask at the library desk."
    />
  );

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
      {selectedTab === 'loans' && <LoanList notice={suspensionNotice} />}
      {selectedTab === 'holds' && <HoldList notice={suspensionNotice} />}
      {selectedTab === 'history' && <HistoryList />}
    </Screen>
  );
}
