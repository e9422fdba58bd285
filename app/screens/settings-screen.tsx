import type { ReactElement } from 'react';

import { TabHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SignOutButton } from '@/features/auth/components/sign-out-button';
import { AppearancePicker } from '@/features/settings/components/appearance-picker';
import { MemberSummary } from '@/features/settings/components/member-summary';
import { NoticeSwitches } from '@/features/settings/components/notice-switches';
import { PermissionsRow } from '@/features/settings/components/permissions-row';
import { useMember } from '@/hooks/use-member';
import type { TabScreenProps } from '@/lib/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const member = useMember();

  return (
    <ScrollScreen header={<TabHeader eyebrow="Account and notices" title="Settings" />}>
      {member ? (
        <MemberSummary member={member} onOpenCard={() => navigation.navigate('LibraryCard')} />
      ) : (
        <RowGroup>
          <ListRow
            icon="person"
            title="Sign in"
            subtitle="With your library ID and password"
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowGroup>
      )}
      <SectionHeader title="Notices" />
      <NoticeSwitches />
      <SectionHeader title="Appearance" />
      <AppearancePicker />
      <PermissionsRow onPress={() => navigation.navigate('Permissions')} />
      {member && <SignOutButton />}
    </ScrollScreen>
  );
}
