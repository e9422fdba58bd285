import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { SectionHeader } from '@/components/ui/section-header';
import { getAvailabilityBadge } from '@/features/catalog/catalog-text';
import { useCatalogSearch } from '@/features/catalog/hooks/use-catalog-search';
import type { SearchCriteria } from '@/features/catalog/search-criteria';
import { useToday } from '@/hooks/use-today';

import { ResultCard } from './result-card';

const PREVIEW_RESULT_COUNT = 2;

type LastResultsPreviewProps = { criteria: SearchCriteria; onShowAll: () => void };

/** The first results of a cached search, for a member who opens Search offline. */
export function LastResultsPreview({ criteria, onShowAll }: LastResultsPreviewProps): ReactElement {
  const search = useCatalogSearch(criteria);
  const today = useToday();

  return (
    <>
      <OfflineBanner query={search} />
      <SectionHeader
        title={`Last results for “${criteria.query}”`}
        action={{ label: 'Show all', onPress: onShowAll }}
      />
      {search.data?.pages[0]?.items.slice(0, PREVIEW_RESULT_COUNT).map((item) => (
        <ResultCard
          key={item.id}
          item={item}
          badge={getAvailabilityBadge(item.availability, today)}
        />
      ))}
    </>
  );
}
