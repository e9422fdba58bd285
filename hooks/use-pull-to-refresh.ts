import { useState } from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Unlike a query's `isRefetching`, `isRefreshing` stays false during polls and background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
