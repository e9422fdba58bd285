import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { MAIN_BUTTON_HEIGHT, radii } from '@/constants/layout';
import { usePlaceHold } from '@/features/holds/hooks/use-place-hold';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMember } from '@/hooks/use-member';
import { getErrorMessage, NEEDS_CONNECTION_MESSAGE } from '@/lib/api-error';
import type { HoldStateResponse } from '@/lib/api-types.generated';

const STATUS_BANNERS = {
  copyAvailable: { icon: 'checkmark-circle', tone: 'success', tab: null },
  onLoan: { icon: 'book', tone: 'primary', tab: 'loans' },
  onHold: { icon: 'bookmark', tone: 'info', tab: 'holds' },
  suspended: { icon: 'alert-circle', tone: 'danger', tab: null },
  notHoldable: { icon: 'information-circle', tone: 'warning', tab: null },
} as const;

function PlaceHoldButton({ itemId }: { itemId: string }): ReactElement {
  const navigation = useNavigation();
  const isGuest = useMember() === null;
  const isOnline = useIsOnline();
  const placement = usePlaceHold(itemId);

  return (
    <Button
      label="Place hold"
      icon={isOnline ? 'bookmark' : undefined}
      caption={isOnline ? undefined : NEEDS_CONNECTION_MESSAGE}
      isDisabled={!isOnline}
      isPending={placement.isPending}
      onPress={() => (isGuest ? navigation.navigate('SignIn') : placement.mutate())}
    />
  );
}

type HoldActionProps = { itemId: string; query: UseQueryResult<HoldStateResponse> };

/** "Place hold", or the status line that replaces it. `query` is the result of `useHoldState`. */
export function HoldAction({ itemId, query }: HoldActionProps): ReactElement {
  const navigation = useNavigation();

  if (!query.data && query.error) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle"
        title="Couldn't check holds"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
      />
    );
  }
  if (!query.data) {
    return (
      <SkeletonGroup label="Checking holds">
        <Skeleton height={MAIN_BUTTON_HEIGHT} radius={radii.input} />
      </SkeletonGroup>
    );
  }

  const { state, statusLine } = query.data;
  if (state === 'canPlace') {
    return (
      <>
        {statusLine !== null && (
          <Text variant="caption" color="secondaryText" isCentered>
            {statusLine}
          </Text>
        )}
        <PlaceHoldButton itemId={itemId} />
      </>
    );
  }

  const { tab, ...bannerProps } = STATUS_BANNERS[state];
  const action = tab && {
    label: `My ${tab}`,
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'MyLibrary', params: { tab } }, { pop: true }),
  };

  return (
    <Banner
      {...bannerProps}
      title={statusLine ?? 'On the shelf now, no hold needed'}
      action={action ?? undefined}
    />
  );
}
