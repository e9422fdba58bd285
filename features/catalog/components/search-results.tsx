import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookListSkeleton } from '@/components/book-card';
import { OfflineBanner } from '@/components/offline-banner';
import { PagedList } from '@/components/paged-list';
import { QueryErrorState } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { LiveText } from '@/components/ui/live-text';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { formatResultCount, getAvailabilityBadge } from '@/features/catalog/catalog-text';
import {
  findLastCachedSearch,
  useCatalogSearch,
  type SearchQuery,
} from '@/features/catalog/hooks/use-catalog-search';
import { usePersonalLists } from '@/features/catalog/hooks/use-personal-lists';
import type { SearchCriteria } from '@/features/catalog/search-criteria';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-today';
import { useRuntime } from '@/providers/runtime-provider';

import { NoResults } from './no-results';
import { ResultCard } from './result-card';

type SearchResultsProps = {
  criteria: SearchCriteria;
  onChange: (changes: Partial<SearchCriteria>) => void;
};

type ResultListProps = SearchResultsProps & { search: SearchQuery; isSubstitute?: boolean };

function ResultList({ criteria, onChange, search, isSubstitute }: ResultListProps): ReactElement {
  const today = useToday();
  const { addRecentSearch } = usePersonalLists();
  const firstPage = search.data?.pages[0];
  const hasResults = firstPage !== undefined && firstPage.totalCount > 0;

  function renderFallback(): ReactElement {
    if (firstPage && !search.isPlaceholderData) {
      return (
        <NoResults criteria={criteria} suggestion={firstPage.suggestion} onChange={onChange} />
      );
    }
    if (search.error) return <QueryErrorState title="Couldn't search the catalog" query={search} />;
    return <BookListSkeleton label="Searching" />;
  }

  return (
    <PagedList
      scrollResetKey={JSON.stringify(criteria)}
      testID="search-results"
      query={search}
      renderItem={(item) => (
        <ResultCard
          item={item}
          badge={getAvailabilityBadge(item.availability, today)}
          onOpen={() => addRecentSearch(criteria)}
        />
      )}
      header={
        <>
          {!search.isPlaceholderData && <OfflineBanner query={search} />}
          {isSubstitute && (
            <Banner
              icon="time"
              title={`Showing your last search, “${criteria.query}”`}
              message="A new search needs a connection."
            />
          )}
          {hasResults && (
            <View style={styles.toolbar}>
              <LiveText variant="eyebrow" color="secondaryText">
                {search.isPlaceholderData ? 'Searching…' : formatResultCount(firstPage)}
              </LiveText>
              {!isSubstitute && (
                <Chip
                  role="checkbox"
                  label="Available now"
                  icon={criteria.availableOnly ? 'checkmark-circle' : 'ellipse-outline'}
                  isSelected={criteria.availableOnly}
                  onPress={() => onChange({ availableOnly: !criteria.availableOnly })}
                />
              )}
            </View>
          )}
        </>
      }
      fallback={renderFallback()}
      endNote={
        firstPage?.isCountCapped && (
          <Text variant="caption" color="secondaryText" isCentered>
            More books match. Add a word to narrow your search.
          </Text>
        )
      }
    />
  );
}

function LastSearchResults(props: SearchResultsProps): ReactElement {
  return <ResultList {...props} search={useCatalogSearch(props.criteria)} isSubstitute />;
}

/** Offline, a search that is not cached shows the last one that is, under its own query and time. */
export function SearchResults({ criteria, onChange }: SearchResultsProps): ReactElement {
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const search = useCatalogSearch(criteria);
  const isCached = search.data !== undefined && !search.isPlaceholderData;
  const lastCriteria = isOnline || isCached ? undefined : findLastCachedSearch(queryClient);

  if (lastCriteria) return <LastSearchResults criteria={lastCriteria} onChange={onChange} />;
  return <ResultList criteria={criteria} onChange={onChange} search={search} />;
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
