import { useEffect, useEffectEvent, useState } from 'react';

import { normalizeQuery } from '@/features/catalog/search-criteria';

const DEBOUNCE_DELAY_MS = 300;

/**
 * Holds the text of the search input. It calls `onQueryChange` after a pause in typing, and adopts
 * `query` when something else changes it, such as a scanned ISBN or a tapped author.
 */
export function useSearchInput(
  query: string,
  onQueryChange: (query: string) => void,
): [text: string, setText: (text: string) => void] {
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  const typedQuery = normalizeQuery(text);
  const commitQuery = useEffectEvent(onQueryChange);

  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query !== typedQuery) setText(query);
  }

  useEffect(() => {
    if (typedQuery === query) return;
    const timer = setTimeout(() => commitQuery(typedQuery), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, typedQuery]);

  return [text, setText];
}
