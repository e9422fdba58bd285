import type { ReactElement } from 'react';
import { interpolateColor } from 'react-native-reanimated';

import { StackHeader } from '@/components/layout/screen-header';
import { ScrollScreen } from '@/components/layout/scroll-screen';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryErrorState } from '@/components/query-error-state';
import { ItemContent, ItemSkeleton } from '@/features/catalog/components/item-content';
import { SaveTitleButton } from '@/features/catalog/components/save-title-button';
import { useItem } from '@/features/catalog/hooks/use-item';
import { HoldAction } from '@/features/holds/components/hold-action';
import { useHoldState } from '@/features/holds/hooks/use-hold-state';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/lib/navigation';
import { getCoverGradient } from '@/utils/covers';

const COVER_TINT_FRACTION = 0.16;

export function ItemDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ItemDetail'>): ReactElement {
  const { itemId } = route.params;
  const { colors } = useTheme();
  const item = useItem(itemId);
  const holdState = useHoldState(itemId);
  const pullToRefresh = usePullToRefresh(() => Promise.all([item.refetch(), holdState.refetch()]));
  const washColor = interpolateColor(
    COVER_TINT_FRACTION,
    [0, 1],
    [colors.background, getCoverGradient(itemId)[0]],
    'RGB',
    { gamma: 1 },
  );

  function renderContent(): ReactElement {
    if (item.data) return <ItemContent item={item.data} notice={<OfflineBanner query={item} />} />;
    if (item.error) return <QueryErrorState title="Couldn't load this book" query={item} />;
    return <ItemSkeleton />;
  }

  return (
    <ScrollScreen
      washColor={washColor}
      pullToRefresh={pullToRefresh}
      isHeaderFloating={item.data !== undefined || !item.error}
      header={
        <StackHeader
          onBack={navigation.goBack}
          trailing={item.data && <SaveTitleButton item={item.data} />}
        />
      }
      footer={item.data && <HoldAction itemId={itemId} query={holdState} />}
    >
      {renderContent()}
    </ScrollScreen>
  );
}
