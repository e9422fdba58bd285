import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/screen-header';
import { SearchForm } from '@/features/catalog/components/search-form';
import { SearchResults } from '@/features/catalog/components/search-results';
import { SearchSuggestions } from '@/features/catalog/components/search-suggestions';
import { isSearchable, type SearchCriteria } from '@/features/catalog/search-criteria';
import type { TabScreenProps } from '@/lib/navigation';

/** The criteria are the route's params, so other screens start a search by navigating here. */
export function SearchScreen({ route, navigation }: TabScreenProps<'Search'>): ReactElement {
  const { query = '', field = 'all', availableOnly = false, focusRequestId } = route.params ?? {};
  const criteria = { query, field, availableOnly };

  function updateCriteria(changes: Partial<SearchCriteria>): void {
    navigation.setParams(changes);
  }

  return (
    <Screen
      header={
        <>
          <TabHeader eyebrow="Catalog" title="Search" />
          <SearchForm
            criteria={criteria}
            onChange={updateCriteria}
            focusRequestId={focusRequestId}
          />
        </>
      }
    >
      {isSearchable(query) ? (
        <SearchResults criteria={criteria} onChange={updateCriteria} />
      ) : (
        <SearchSuggestions onSearch={updateCriteria} />
      )}
    </Screen>
  );
}
