import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ScrollContent } from '@/components/layout/scroll-content';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { useAccountDataTime } from '@/hooks/use-account-data-time';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { BookListSkeleton } from './book-card';
import { OfflineBanner } from './offline-banner';
import { QueryErrorState } from './query-error-state';

type EmptyContent = { icon: IconName; title: string; message: string };

type AccountListFallbackProps = {
  /** The plural noun in "Loading loans" and "Couldn't load your loans". */
  name: string;
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  empty: EmptyContent;
};

/** The loading, error or empty state of a My Library list. */
export function AccountListFallback({
  name,
  query,
  empty,
}: AccountListFallbackProps): ReactElement {
  const navigation = useNavigation();

  if (query.data !== undefined) {
    return (
      <EmptyState
        {...empty}
        action={{
          label: 'Search the catalog',
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
        }}
      />
    );
  }
  if (query.error) return <QueryErrorState title={`Couldn't load your ${name}`} query={query} />;
  return <BookListSkeleton label={`Loading ${name}`} />;
}

type AccountListProps<Item> = {
  name: string;
  query: UseQueryResult<Item[]>;
  empty: EmptyContent;
  /** Shown above the list in every state. */
  notice: ReactNode;
  children: (items: Item[]) => ReactNode;
};

/** An unpaged My Library list with its offline banner and pull to refresh. */
export function AccountList<Item>({
  notice,
  children,
  ...fallbackProps
}: AccountListProps<Item>): ReactElement {
  const { query } = fallbackProps;

  return (
    <ScrollContent pullToRefresh={usePullToRefresh(query.refetch)}>
      <OfflineBanner query={query} dataAsOf={useAccountDataTime()} />
      {notice}
      {query.data?.length ? children(query.data) : <AccountListFallback {...fallbackProps} />}
    </ScrollContent>
  );
}
