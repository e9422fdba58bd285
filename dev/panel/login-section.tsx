import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import type { DevControls } from '@/dev/dev-controls';
import { useMember } from '@/hooks/use-member';
import { joinDetails } from '@/utils/text';

import { usePanelAction } from './use-panel-action';

interface LoginSectionProps {
  controls: DevControls;
  onClose: () => void;
}

export function LoginSection({ controls, onClose }: LoginSectionProps): ReactElement {
  const member = useMember();
  const setup = useQuery({
    queryKey: ['dev-setup'],
    queryFn: controls.fetchSetup,
    meta: { isPublic: true },
  });
  const signInAction = usePanelAction(controls.signIn);

  if (setup.isPending) return <Skeleton height={256} />;
  if (setup.isError) {
    return (
      <Banner
        tone="danger"
        icon="cloud-offline"
        title={`No dev server at ${controls.services.apiUrl}`}
        message={setup.error.message}
        action={{ label: 'Retry', onPress: () => void setup.refetch() }}
      />
    );
  }

  return (
    <RowGroup>
      {setup.data.logins.map(({ key, name, description, libraryId, password }) => (
        <ListRow
          key={key}
          icon="person"
          title={name}
          subtitle={`${description}\n${joinDetails(libraryId, password)}`}
          trailing={
            member?.libraryId === libraryId ? <Badge label="Signed in" tone="success" /> : undefined
          }
          onPress={() => signInAction.mutate(key, { onSuccess: onClose })}
        />
      ))}
    </RowGroup>
  );
}
