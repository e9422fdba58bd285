import type { ReactElement } from 'react';

import { StackHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { SignInPrompt } from '@/components/sign-in-prompt';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SuspensionBanner } from '@/features/auth/components/suspension-banner';
import { LibraryCard } from '@/features/card/components/library-card';
import { useMember } from '@/hooks/use-member';
import type { RootScreenProps } from '@/lib/navigation';

export function LibraryCardScreen({ navigation }: RootScreenProps<'LibraryCard'>): ReactElement {
  const member = useMember();

  return (
    <ScrollScreen header={<StackHeader isModal title="Library card" onBack={navigation.goBack} />}>
      {member ? (
        <>
          <LibraryCard member={member} />
          <SuspensionBanner />
          <RowGroup>
            <ListRow
              icon="scan"
              title="Show it at the desk or gate"
              subtitle="The screen stays bright for the scanner"
            />
            <ListRow
              icon="cloud-offline"
              tone="info"
              title="Works without a connection"
              subtitle="Your card is saved on this phone"
            />
          </RowGroup>
        </>
      ) : (
        <SignInPrompt
          icon="id-card"
          title="Sign in to see your card"
          message="It works at the desk, even without a connection."
        />
      )}
    </ScrollScreen>
  );
}
