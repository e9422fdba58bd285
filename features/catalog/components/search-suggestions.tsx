import type { ReactElement } from 'react';

import { ScrollContent } from '@/components/layout/scroll-content';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryErrorState } from '@/components/query-error-state';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { useCatalogHighlights } from '@/features/catalog/hooks/use-catalog-highlights';
import { findLastCachedSearch } from '@/features/catalog/hooks/use-catalog-search';
import { usePersonalLists } from '@/features/catalog/hooks/use-personal-lists';
import { FIELD_LABELS, type SearchCriteria } from '@/features/catalog/search-criteria';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRuntime } from '@/providers/runtime-provider';
import { joinDetails } from '@/utils/text';

import { ChipSection } from './chip-section';
import { CoverShelf, HighlightsSkeleton } from './cover-shelf';
import { ExpandableSection } from './expandable-section';
import { LastResultsPreview } from './last-results-preview';
import { ResultCard } from './result-card';

const COLLAPSED_SAVED_TITLE_COUNT = 2;

type SearchSuggestionsProps = { onSearch: (criteria: Partial<SearchCriteria>) => void };

/** What Search shows before a query is typed. */
export function SearchSuggestions({ onSearch }: SearchSuggestionsProps): ReactElement {
  const { queryClient } = useRuntime();
  const { recentSearches, savedTitles, clearRecentSearches } = usePersonalLists();
  const highlights = useCatalogHighlights();
  const lastCriteria = useIsOnline() ? undefined : findLastCachedSearch(queryClient);

  function renderHighlights(): ReactElement {
    if (!highlights.data && highlights.error) {
      return <QueryErrorState title="Couldn't load suggestions" query={highlights} />;
    }
    if (!highlights.data) return <HighlightsSkeleton />;

    const { newArrivals, subjects } = highlights.data;
    if (newArrivals.length === 0) {
      return (
        <EmptyState
          icon="library"
          title="The shelves are being filled"
          message="The library hasn't added its catalog yet. Pull down to check again."
        />
      );
    }
    return (
      <>
        <SectionHeader title="New in the library" />
        <CoverShelf items={newArrivals} />
        <ChipSection title="Browse by subject">
          {subjects.map((query) => (
            <Chip key={query} label={query} onPress={() => onSearch({ query, field: 'subject' })} />
          ))}
        </ChipSection>
      </>
    );
  }

  return (
    <ScrollContent pullToRefresh={usePullToRefresh(highlights.refetch)}>
      {lastCriteria ? (
        <LastResultsPreview criteria={lastCriteria} onShowAll={() => onSearch(lastCriteria)} />
      ) : (
        <OfflineBanner query={highlights} />
      )}
      <ChipSection
        title="Recent searches"
        action={{
          label: 'Clear',
          'aria-label': 'Clear recent searches',
          onPress: clearRecentSearches,
        }}
      >
        {recentSearches.map(({ query, field }) => (
          <Chip
            key={query}
            icon="time-outline"
            label={joinDetails(query, field !== 'all' && FIELD_LABELS[field])}
            onPress={() => onSearch({ query, field })}
          />
        ))}
      </ChipSection>
      {savedTitles.length > 0 && (
        <ExpandableSection
          title="Saved titles"
          items={savedTitles}
          collapsedCount={COLLAPSED_SAVED_TITLE_COUNT}
        >
          {(titles) => titles.map((item) => <ResultCard key={item.id} item={item} />)}
        </ExpandableSection>
      )}
      {renderHighlights()}
    </ScrollContent>
  );
}
