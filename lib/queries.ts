// Queries that several features and the background controllers share.
import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from './api-client';

export const queryKeys = {
  config: ['config'],
  beacons: ['beacons'],
  member: ['member'],
  assignment: ['assignment'],
  loans: ['loans'],
  holds: ['holds'],
} as const;

const MEMBER_DATA = { persist: true, isPinned: true };
const LIBRARY_DATA = { persist: true, isPinned: true, isPublic: true };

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
    queryFn: () => unwrapResponse(api.GET('/me/loans')),
    meta: MEMBER_DATA,
  });
}

export function getHoldsQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.holds,
    queryFn: () => unwrapResponse(api.GET('/me/holds')),
    meta: MEMBER_DATA,
  });
}
