import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LoanResponse } from '@/lib/api-types.generated';
import { getLoansQueryOptions } from '@/lib/queries';
import { useRuntime } from '@/providers/runtime-provider';

import { useMember } from './use-member';

export function useLoans(): UseQueryResult<LoanResponse[]> {
  const member = useMember();
  return useQuery({ ...getLoansQueryOptions(useRuntime().api), enabled: member !== null });
}
