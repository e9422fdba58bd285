import { useQuery } from '@tanstack/react-query';

import { getConfigQueryOptions } from '@/lib/queries';
import { useRuntime } from '@/providers/runtime-provider';

const PHONE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns an IANA name. The phone's zone applies only until `GET /config` first succeeds. */
export function useLibraryTimeZone(): string {
  // List rows call this hook, and mounting a row must not send a request.
  const { data } = useQuery({
    ...getConfigQueryOptions(useRuntime().api),
    refetchOnMount: false,
    retryOnMount: false,
  });
  return data?.timeZone ?? PHONE_TIME_ZONE;
}
