import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { SearchCriteria } from '@/features/catalog/search-criteria';

type NoResultsProps = {
  criteria: SearchCriteria;
  suggestion: string | null;
  onChange: (changes: Partial<SearchCriteria>) => void;
};

function getNextStep({ criteria, suggestion, onChange }: NoResultsProps): ButtonProps {
  if (suggestion) {
    return { label: `Did you mean ${suggestion}?`, onPress: () => onChange({ query: suggestion }) };
  }
  if (criteria.availableOnly) {
    return { label: 'Include books on loan', onPress: () => onChange({ availableOnly: false }) };
  }
  if (criteria.field !== 'all') {
    return { label: 'Search all fields', onPress: () => onChange({ field: 'all' }) };
  }
  return { label: 'Start a new search', onPress: () => onChange({ query: '' }) };
}

export function NoResults(props: NoResultsProps): ReactElement {
  const { query, field, availableOnly } = props.criteria;
  const advice =
    field === 'isbn'
      ? 'The library may have another edition, so try the title.'
      : 'Check the spelling or try fewer words.';

  return (
    <EmptyState
      icon="search"
      title="No items found"
      message={
        availableOnly
          ? `Nothing on the shelf right now matches “${query}”.`
          : `Nothing matches “${query}”. ${advice}`
      }
      action={getNextStep(props)}
    />
  );
}
