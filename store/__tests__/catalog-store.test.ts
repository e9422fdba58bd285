import { createCatalogStore, MAX_RECENT_SEARCHES } from '@/store/catalog-store';
import { createMemoryStorage } from '@/test/fakes/memory-storage';

const ITEM = { id: '7', title: 'Orbital', authors: ['Harvey'], year: 2023, callNumber: 'PR6108' };

function getRecentQueries(queries) {
  const store = createCatalogStore(createMemoryStorage());
  for (const query of queries) store.getState().addRecentSearch('1', { query, field: 'all' });
  return store.getState().recentSearches['1'].map(({ query }) => query);
}

it('moves a repeated search to the front, ignoring case', () => {
  expect(getRecentQueries(['knuth', 'orbital', 'Knuth'])).toEqual(['Knuth', 'orbital']);
});

it('drops the oldest search beyond the limit', () => {
  const queries = Array.from({ length: MAX_RECENT_SEARCHES + 1 }, (_, index) => `query ${index}`);

  expect(getRecentQueries(queries)).toEqual(queries.slice(1).reverse());
});

it("restores each owner's saved titles separately", () => {
  const storage = createMemoryStorage();
  createCatalogStore(storage).getState().toggleSavedTitle('1', ITEM);

  expect(createCatalogStore(storage).getState().savedTitles).toEqual({ 1: [ITEM] });
});

it('removes a saved title on the second toggle', () => {
  const store = createCatalogStore(createMemoryStorage());

  store.getState().toggleSavedTitle('1', ITEM);
  store.getState().toggleSavedTitle('1', ITEM);

  expect(store.getState().savedTitles['1']).toEqual([]);
});
