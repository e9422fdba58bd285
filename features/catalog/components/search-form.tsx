import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField as SearchInput } from '@/components/ui/search-field';
import { LiveText } from '@/components/ui/live-text';
import { usePersonalLists } from '@/features/catalog/hooks/use-personal-lists';
import { useSearchInput } from '@/features/catalog/hooks/use-search-input';
import {
  FIELD_LABELS,
  isSearchable,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  normalizeQuery,
  type SearchCriteria,
} from '@/features/catalog/search-criteria';
import type { SearchField } from '@/lib/api-types.generated';

const FIELDS = Object.keys(FIELD_LABELS) as SearchField[];

type SearchFormProps = {
  criteria: SearchCriteria;
  onChange: (changes: Partial<SearchCriteria>) => void;
  /** Each new value focuses the input. */
  focusRequestId?: number;
};

export function SearchForm({ criteria, onChange, focusRequestId }: SearchFormProps): ReactElement {
  const navigation = useNavigation();
  const inputRef = useRef<TextInputInstance>(null);
  const { addRecentSearch } = usePersonalLists();
  const [text, setText] = useSearchInput(criteria.query, (query) => onChange({ query }));
  const typedQuery = normalizeQuery(text);

  useEffect(() => {
    if (focusRequestId !== undefined) inputRef.current?.focus();
  }, [focusRequestId]);

  function submitSearch(): void {
    onChange({ query: typedQuery });
    if (isSearchable(typedQuery)) addRecentSearch({ query: typedQuery, field: criteria.field });
  }

  function clearSearch(): void {
    setText('');
    onChange({ query: '', availableOnly: false });
    inputRef.current?.focus();
  }

  return (
    <>
      <SearchInput
        ref={inputRef}
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
        onSubmitEditing={submitSearch}
        onClear={clearSearch}
        onScanPress={() => navigation.navigate('IsbnScanner')}
      />
      <ChipRow>
        {FIELDS.map((field) => (
          <Chip
            key={field}
            role="radio"
            label={FIELD_LABELS[field]}
            isSelected={field === criteria.field}
            onPress={() => onChange({ query: typedQuery, field })}
          />
        ))}
      </ChipRow>
      {criteria.query !== '' && !isSearchable(criteria.query) && (
        <LiveText variant="caption" color="secondaryText">
          {`Type at least ${MIN_QUERY_LENGTH} characters`}
        </LiveText>
      )}
    </>
  );
}
