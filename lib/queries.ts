// Queries that several features and the background controllers share.
import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient, type ApiResult } from './api-client';

export const queryKeys = {
  config: ['config'],
  beacons: ['beacons'],
  member: ['member'],
  assignment: ['assignment'],
  loans: ['loans'],
  holds: ['holds'],
  accountDataTime: ['account-data-time'],
} as const;

const MEMBER_DATA = { persist: true, isPinned: true };
const LIBRARY_DATA = { persist: true, isPinned: true, isPublic: true };

/**
 * While the library system is down, the server answers with its stored copy of the account and
 * gives that copy's time in the `X-Data-As-Of` header. Caches the time beside the data.
 */
async function unwrapAccountResponse<Data>(
  queryClient: QueryClient,
  result: Promise<ApiResult<Data>>,
): Promise<Data> {
  const data = await unwrapResponse(result);
  const { response } = await result;
  queryClient.setQueryData(queryKeys.accountDataTime, response.headers.get('X-Data-As-Of'));
  return data;
}

/* eslint-disable @typescript-eslint/explicit-function-return-type -- queryOptions infers each type from the OpenAPI paths */

export function getConfigQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.config,
    queryFn: () => unwrapResponse(api.GET('/config')),
    meta: LIBRARY_DATA,
  });
}

export function getBeaconsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.beacons,
    queryFn: () => unwrapResponse(api.GET('/beacons')),
    meta: LIBRARY_DATA,
  });
}

export function getAssignmentQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.assignment,
    queryFn: () => unwrapResponse(api.GET('/me/assignment')),
    meta: MEMBER_DATA,
  });
}

export function getLoansQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.loans,
    queryFn: ({ client }) => unwrapAccountResponse(client, api.GET('/me/loans')),
    meta: MEMBER_DATA,
  });
}

export function getHoldsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.holds,
    queryFn: ({ client }) => unwrapAccountResponse(client, api.GET('/me/holds')),
    meta: MEMBER_DATA,
  });
}

/** Never fetches: the loans and holds queries write its data. */
export const accountDataTimeQueryOptions = queryOptions<string | null>({
  queryKey: queryKeys.accountDataTime,
  queryFn: skipToken,
  meta: MEMBER_DATA,
});
