import { QueryObserver } from '@tanstack/react-query';

import {
  MAX_CACHE_CHARACTER_COUNT,
  MAX_CACHED_QUERY_COUNT,
  OFFLINE_CACHE_KEY,
  startOfflineCache,
} from '@/lib/offline-cache';
import { createQueryClient } from '@/lib/query-client';

const PERSISTED = { persist: true };

function createStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: async (key) => void values.delete(key),
  };
}

async function startCache(storage, getMemberId = () => '1') {
  const queryClient = createQueryClient();
  await startOfflineCache({ queryClient, storage, getMemberId }).ready;
  return queryClient;
}

/** Fetches one query, a second after the previous one, and lets its write finish. */
async function loadQuery(queryClient, name, data, meta = PERSISTED) {
  await queryClient.query({ queryKey: [name], queryFn: () => data, meta });
  await jest.advanceTimersByTimeAsync(1_000);
}

async function fillCache(queryClient) {
  for (let index = 0; index < MAX_CACHED_QUERY_COUNT; index += 1) {
    await loadQuery(queryClient, `search ${index}`, []);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores a persisted query with the time of its fetch', async () => {
  const storage = createStorage();
  const fetchedAt = Date.now();
  await loadQuery(await startCache(storage), 'loans', ['Dune']);

  const restarted = await startCache(storage);

  expect(restarted.getQueryState(['loans'])).toMatchObject({
    data: ['Dune'],
    dataUpdatedAt: fetchedAt,
  });
});

it('does not write when a query that has not opted in is fetched', async () => {
  const storage = createStorage();

  await loadQuery(await startCache(storage), 'seats', ['A-1'], {});

  expect(storage.setItem).not.toHaveBeenCalled();
});

it('does not write when a polled query is fetched', async () => {
  const storage = createStorage();

  await loadQuery(await startCache(storage), 'seats', ['A-1'], { persist: true, isPolled: true });

  expect(storage.setItem).not.toHaveBeenCalled();
});

it('includes a polled query in the next write', async () => {
  const storage = createStorage();
  const queryClient = await startCache(storage);
  await loadQuery(queryClient, 'seats', ['A-1'], { persist: true, isPolled: true });

  await loadQuery(queryClient, 'loans', []);

  expect((await startCache(storage)).getQueryData(['seats'])).toEqual(['A-1']);
});

it('leaves a query that has not opted in out of later writes', async () => {
  const storage = createStorage();
  const queryClient = await startCache(storage);
  await loadQuery(queryClient, 'seats', ['A-1'], {});

  await loadQuery(queryClient, 'loans', []);

  expect(storage.values.get(OFFLINE_CACHE_KEY)).not.toContain('A-1');
});

it('keeps the data of a query whose refetch failed', async () => {
  const storage = createStorage();
  const queryClient = await startCache(storage);
  await loadQuery(queryClient, 'loans', ['Dune']);
  const queryFn = () => Promise.reject(new Error('offline'));
  await queryClient
    .query({ queryKey: ['loans'], queryFn, staleTime: 0, meta: PERSISTED })
    .catch(() => {});
  await loadQuery(queryClient, 'holds', []);

  const restarted = await startCache(storage);

  expect(restarted.getQueryState(['loans'])).toMatchObject({ data: ['Dune'], status: 'success' });
});

it("does not restore another member's cache", async () => {
  const storage = createStorage();
  await loadQuery(await startCache(storage), 'loans', ['Dune']);

  const restarted = await startCache(storage, () => '2');

  expect(restarted.getQueryData(['loans'])).toBeUndefined();
});

it('does not restore when the member signs out during the read', async () => {
  const storage = createStorage();
  await loadQuery(await startCache(storage), 'loans', ['Dune']);
  let memberId = '1';

  const restarting = startCache(storage, () => memberId);
  memberId = null;

  expect((await restarting).getQueryData(['loans'])).toBeUndefined();
});

it('does not restore a cache of another version', async () => {
  const storage = createStorage();
  await loadQuery(await startCache(storage), 'loans', ['Dune']);
  const saved = JSON.parse(storage.values.get(OFFLINE_CACHE_KEY));
  storage.values.set(OFFLINE_CACHE_KEY, JSON.stringify({ ...saved, buster: '0:1' }));

  expect((await startCache(storage)).getQueryData(['loans'])).toBeUndefined();
});

it('starts empty when the stored text is corrupt', async () => {
  const storage = createStorage();
  storage.values.set(OFFLINE_CACHE_KEY, '{"clientSta');

  expect((await startCache(storage)).getQueryCache().getAll()).toEqual([]);
});

it('evicts the oldest query past the count limit, from storage and memory', async () => {
  const storage = createStorage();
  const queryClient = await startCache(storage);
  await loadQuery(queryClient, 'oldest', []);

  await fillCache(queryClient);

  expect(storage.values.get(OFFLINE_CACHE_KEY)).not.toContain('oldest');
  expect(queryClient.getQueryCache().getAll()).toHaveLength(MAX_CACHED_QUERY_COUNT);
});

it('keeps an evicted query in memory while it is on screen', async () => {
  const queryClient = await startCache(createStorage());
  await loadQuery(queryClient, 'oldest', ['Dune']);
  const options = { queryKey: ['oldest'], staleTime: Infinity, meta: PERSISTED };
  new QueryObserver(queryClient, options).subscribe(() => {});

  await fillCache(queryClient);

  expect(queryClient.getQueryData(['oldest'])).toEqual(['Dune']);
});

it('never evicts a pinned query', async () => {
  const storage = createStorage();
  const queryClient = await startCache(storage);
  await loadQuery(queryClient, 'loans', ['Dune'], { persist: true, isPinned: true });

  await fillCache(queryClient);

  expect((await startCache(storage)).getQueryData(['loans'])).toEqual(['Dune']);
});

it('evicts the oldest query past the size limit', async () => {
  const storage = createStorage();
  const queryClient = await startCache(storage);
  const text = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.6);
  await loadQuery(queryClient, 'older', text);
  await loadQuery(queryClient, 'newer', text);

  const queries = (await startCache(storage)).getQueryCache().getAll();

  expect(queries.map((query) => query.queryKey)).toEqual([['newer']]);
});
