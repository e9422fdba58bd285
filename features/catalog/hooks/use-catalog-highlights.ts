import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { catalogQueryKeys } from '@/features/catalog/query-keys';
import { unwrapResponse } from '@/lib/api-client';
import type { CatalogHighlights } from '@/lib/api-types.generated';
import { useRuntime } from '@/providers/runtime-provider';

export function useCatalogHighlights(): UseQueryResult<CatalogHighlights> {
  const { api } = useRuntime();

  return useQuery({
    queryKey: catalogQueryKeys.highlights,
    queryFn: () => unwrapResponse(api.GET('/catalog/highlights')),
    meta: { persist: true, isPinned: true, isPublic: true },
  });
}
