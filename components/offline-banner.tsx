import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/providers/runtime-provider';
import { formatRelativeDateTime } from '@/utils/dates';

import { Banner } from './ui/banner';

interface OfflineBannerProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isRefetchError'> & {
    refetch: () => unknown;
  };
  /** For loans and holds: the result of `useAccountDataTime`. */
  dataAsOf?: string | null;
}

/** Gives the time of the data on screen when it cannot be refreshed. Renders nothing otherwise. */
export function OfflineBanner({ query, dataAsOf }: OfflineBannerProps): ReactElement | null {
  const { serverClock } = useRuntime();
  const isOnline = useIsOnline();
  const timeZone = useLibraryTimeZone();
  const now = useNow();

  const isCurrent = isOnline && !query.isRefetchError && !dataAsOf;
  if (query.data === undefined || isCurrent) return null;

  const updatedAt = dataAsOf ?? serverClock.fromSystemTime(query.dataUpdatedAt);
  const updateTime = formatRelativeDateTime(updatedAt, now, timeZone);

  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-offline" title={`Offline · updated ${updateTime}`} />;
  }
  const cause = query.isRefetchError ? "Can't refresh" : 'Library system is down';
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={`${cause} · updated ${updateTime}`}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}
