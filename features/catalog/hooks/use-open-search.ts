import { useNavigation } from '@react-navigation/native';

import { normalizeQuery } from '@/features/catalog/search-criteria';
import type { SearchField } from '@/lib/api-types.generated';

/** Returns a function that leaves the current stack screen and runs a search in the Search tab. */
export function useOpenSearch(): (text: string, field: SearchField) => void {
  const navigation = useNavigation();

  return (text, field) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Search', params: { query: normalizeQuery(text), field } },
      { pop: true },
    );
}
