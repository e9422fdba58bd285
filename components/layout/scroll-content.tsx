import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { RefreshControl } from '@/components/ui/refresh-control';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';

export type ScrollContentProps = {
  children: ReactNode;
  /** The result of `usePullToRefresh`. */
  pullToRefresh?: { isRefreshing: boolean; refresh: () => void };
  bottomInset?: number;
  onScroll?: ScrollViewProps['onScroll'];
};

/** A scrolling column inside the screen gutter, with a gap between its children. */
export function ScrollContent({
  children,
  pullToRefresh,
  bottomInset = 0,
  onScroll,
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={16}
      refreshControl={
        pullToRefresh && (
          <RefreshControl
            refreshing={pullToRefresh.isRefreshing}
            onRefresh={pullToRefresh.refresh}
          />
        )
      }
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: 4 },
});
