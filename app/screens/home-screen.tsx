import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/layout/scroll-screen';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryErrorState } from '@/components/query-error-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchButton } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SuspensionBanner } from '@/features/auth/components/suspension-banner';
import { CoverShelf } from '@/features/catalog/components/cover-shelf';
import { useCatalogHighlights } from '@/features/catalog/hooks/use-catalog-highlights';
import { AccountCounts } from '@/features/home/components/account-counts';
import { GuestCard } from '@/features/home/components/guest-card';
import { HomeHeader } from '@/features/home/components/home-header';
import { HomeLinks } from '@/features/home/components/home-links';
import { BluetoothPrompt } from '@/features/presence/components/bluetooth-prompt';
import { PresenceBadge } from '@/features/presence/components/presence-badge';
import { SeatSection } from '@/features/seats/components/seat-section';
import { useAccountDataTime } from '@/hooks/use-account-data-time';
import { useAssignment } from '@/hooks/use-assignment';
import { useLoans } from '@/hooks/use-loans';
import { useMember } from '@/hooks/use-member';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { MyLibraryTab, TabScreenProps } from '@/lib/navigation';

interface MemberSectionsProps {
  onOpenTab: (tab: MyLibraryTab) => void;
  refetch: () => Promise<void>;
}

function MemberSections({ onOpenTab, refetch }: MemberSectionsProps): ReactElement {
  const loans = useLoans();
  const assignment = useAssignment();
  const dataAsOf = useAccountDataTime();

  // Each section shows its own error, unless both failed.
  if (loans.isLoadingError && assignment.isLoadingError) {
    const query = { error: loans.error, isFetching: loans.isFetching, refetch };
    return <QueryErrorState title="Couldn't load your account" query={query} />;
  }
  return (
    <>
      <OfflineBanner query={loans} dataAsOf={dataAsOf} />
      <SuspensionBanner />
      <BluetoothPrompt />
      <SeatSection />
      <AccountCounts onOpenTab={onOpenTab} />
    </>
  );
}

function NewArrivals(): ReactElement | null {
  const items = useCatalogHighlights().data?.newArrivals;
  if (!items?.length) return null;

  return (
    <>
      <SectionHeader title="New in the library" />
      <CoverShelf items={items} />
    </>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const queryClient = useQueryClient();
  const member = useMember();
  const refetch = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });

  function openMyLibrary(tab: MyLibraryTab): void {
    navigation.navigate('MyLibrary', { tab });
  }

  return (
    <ScrollScreen
      pullToRefresh={usePullToRefresh(refetch)}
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
        <MemberSections onOpenTab={openMyLibrary} refetch={refetch} />
      ) : (
        <GuestCard onSignIn={() => navigation.navigate('SignIn')} />
      )}
      <HomeLinks onOpenHolds={() => openMyLibrary('holds')} />
      <NewArrivals />
    </ScrollScreen>
  );
}
