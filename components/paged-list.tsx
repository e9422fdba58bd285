import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RefreshControl } from '@/components/ui/refresh-control';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { getErrorMessage } from '@/lib/api-error';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header: ReactNode;
  /** Shown below the header while there are no items: the loading, error or empty state. */
  fallback: ReactElement;
  /** Shown below the last page. */
  endNote?: ReactNode;
  /** Each new value scrolls the list to its top. */
  scrollResetKey?: string;
  testID: string;
};

/** A list that pulls to refresh and loads the next page of `query` as it scrolls. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  fallback,
  endNote,
  scrollResetKey,
  testID,
}: PagedListProps<Item>): ReactElement {
  const { isRefreshing, refresh } = usePullToRefresh(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  // A row added on the server between two requests shifts another row into both pages.
  const items = useMemo(() => {
    const pageItems = query.data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(pageItems.map((item) => [item.id, item])).values()];
  }, [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactNode {
    if (items.length === 0) return null;
    if (!query.hasNextPage) return endNote;
    if (query.isError && !query.isFetching) {
      return (
        <Banner
          tone="warning"
          icon="alert-circle"
          title="Couldn't load more"
          message={getErrorMessage(query.error)}
          action={{ label: 'Retry', onPress: loadNextPage }}
        />
      );
    }
    return (
      <Button
        label="Load more"
        variant="plain"
        size="small"
        isPending={query.isFetchingNextPage}
        onPress={loadNextPage}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>{renderItem(item, items[index - 1])}</View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length === 0 && fallback}
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 4 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.xl },
});
