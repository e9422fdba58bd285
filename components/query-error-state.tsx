import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { getErrorMessage, hasErrorCode } from '@/lib/api-error';

type QueryErrorStateProps = {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
};

/** The state of a query that failed and has no cached data. */
export function QueryErrorState({ title, query }: QueryErrorStateProps): ReactElement {
  const isOffline = hasErrorCode(query.error, 'network_error');

  return (
    <ErrorState
      title={title}
      message={getErrorMessage(query.error)}
      isOffline={isOffline}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
