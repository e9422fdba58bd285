import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRuntime } from '@/providers/runtime-provider';

import { useIsLive } from './use-is-live';

export const SEAT_POLL_INTERVAL_MS = 2_000;

/** Refetches `query` when its screen appears, then every `intervalMs` for as long as it is live. */
export function usePolling(query: UseQueryResult, intervalMs: number): void {
  const { clock } = useRuntime().services;
  const { refetch, isEnabled, isLoadingError } = query;
  // Without data, each attempt would replace the error and its Retry button with a skeleton.
  const shouldPoll = useIsLive() && isEnabled && !isLoadingError;

  useEffect(() => {
    if (!shouldPoll) return;
    const poll = (): void => void refetch({ cancelRefetch: false });
    poll();
    return clock.setInterval(poll, intervalMs);
  }, [clock, intervalMs, refetch, shouldPoll]);
}
