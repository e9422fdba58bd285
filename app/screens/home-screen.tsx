import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/scroll-screen';
import { OfflineBanner } from '@/components/offline-banner';
import { IconButton } from '@/components/ui/icon-button';
import { SearchButton } from '@/components/ui/search-field';
import { SuspensionBanner } from '@/features/auth/components/suspension-banner';
import { AccountCounts } from '@/features/home/components/account-counts';
import { GuestCard } from '@/features/home/components/guest-card';
import { HomeHeader } from '@/features/home/components/home-header';
import { HomeLinks } from '@/features/home/components/home-links';
import { BluetoothPrompt } from '@/features/presence/components/bluetooth-prompt';
import { PresenceBadge } from '@/features/presence/components/presence-badge';
import { SeatSection } from '@/features/seats/components/seat-section';
import { useAccountDataTime } from '@/hooks/use-account-data-time';
import { useLoans } from '@/hooks/use-loans';
import { useMember } from '@/hooks/use-member';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { MyLibraryTab, TabScreenProps } from '@/lib/navigation';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const queryClient = useQueryClient();
  const member = useMember();
  const loans = useLoans();
  const dataAsOf = useAccountDataTime();
  const pullToRefresh = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));

  function openMyLibrary(tab: MyLibraryTab): void {
    navigation.navigate('MyLibrary', { tab });
  }

  return (
    <ScrollScreen
      pullToRefresh={pullToRefresh}
      header={
        <HomeHeader>
          <PresenceBadge />
          {member && (
            <IconButton
              icon="id-card-outline"
              label="Library card"
              onPress={() => navigation.navigate('LibraryCard')}
            />
          )}
        </HomeHeader>
      }
    >
      <SearchButton
        onPress={() => navigation.navigate('Search', { focusRequestId: Date.now() })}
        onScanPress={() => navigation.navigate('IsbnScanner')}
      />
      {member ? (
        <>
          <OfflineBanner query={loans} dataAsOf={dataAsOf} />
          <SuspensionBanner />
          <BluetoothPrompt />
          <SeatSection />
          <AccountCounts onOpenTab={openMyLibrary} />
        </>
      ) : (
        <GuestCard onSignIn={() => navigation.navigate('SignIn')} />
      )}
      <HomeLinks onOpenHolds={() => openMyLibrary('holds')} />
    </ScrollScreen>
  );
}
