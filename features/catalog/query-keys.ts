import type { SearchCriteria } from './search-criteria';

export const catalogQueryKeys = {
  highlights: ['catalog-highlights'] as const,
  searches: ['catalog-search'] as const,
  search: (criteria: SearchCriteria) => [...catalogQueryKeys.searches, criteria] as const,
  item: (itemId: string) => ['catalog-item', itemId] as const,
};
