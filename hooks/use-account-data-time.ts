import { useQuery } from '@tanstack/react-query';

import { accountDataTimeQueryOptions } from '@/lib/queries';

/** Returns when the loans and holds were last read from a library system that is now down, or null. */
export function useAccountDataTime(): string | null {
  return useQuery(accountDataTimeQueryOptions).data ?? null;
}
