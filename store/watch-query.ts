import {
  QueryObserver,
  type QueryClient,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import type { Unsubscribe } from '@/services/subscription';

import type { Session } from './session';

interface WatchContext {
  queryClient: QueryClient;
  session: Session;
  ready: Promise<void>;
}

/**
 * `useQuery` for code that runs without React: keeps the query active, and calls `listener` once
 * the offline cache is restored and at each change of the data. Guests fetch only public queries.
 */
export function watchQuery<Data, Key extends QueryKey>(
  { queryClient, session, ready }: WatchContext,
  options: QueryObserverOptions<Data, Error, Data, Data, Key>,
  listener: () => void,
): Unsubscribe {
  const observer = new QueryObserver(queryClient, {
    ...options,
    enabled: () => options.meta?.isPublic === true || session.store.getState().member !== null,
    notifyOnChangeProps: ['data'],
  });
  let isStopped = false;

  void ready.then(() => {
    if (isStopped) return;
    observer.subscribe(listener);
    listener();
  });

  return () => {
    isStopped = true;
    observer.destroy();
  };
}
