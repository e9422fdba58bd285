import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/lib/api-client';
import { getErrorMessage, isConnectionError } from '@/lib/api-error';
import type { LoanResponse } from '@/lib/api-types.generated';
import { getLoansQueryOptions, queryKeys } from '@/lib/queries';
import { showToast } from '@/lib/toast';
import { useRuntime, type AppRuntime } from '@/providers/runtime-provider';
import { formatDateWithWeekday } from '@/utils/dates';

export type ExtensionResult = {
  /** The extended loan, or the unchanged one if `failureMessage` is set. */
  loan: LoanResponse;
  failureMessage: string | null;
};

async function extendLoan({ api, queryClient }: AppRuntime, loanId: string): Promise<LoanResponse> {
  const extendedLoan = await unwrapResponse(
    api.POST('/loans/{loan_id}/extend', { params: { path: { loan_id: loanId } } }),
  );
  queryClient.setQueryData(getLoansQueryOptions(api).queryKey, (loans) =>
    loans?.map((loan) => (loan.id === extendedLoan.id ? extendedLoan : loan)),
  );
  return extendedLoan;
}

async function extendLoans(runtime: AppRuntime, loans: LoanResponse[]): Promise<ExtensionResult[]> {
  const results: ExtensionResult[] = [];

  for (const [index, loan] of loans.entries()) {
    try {
      results.push({ loan: await extendLoan(runtime, loan.id), failureMessage: null });
    } catch (error) {
      const failureMessage = getErrorMessage(error);
      // Each remaining request would wait for its own timeout.
      if (isConnectionError(error)) {
        return [...results, ...loans.slice(index).map((rest) => ({ loan: rest, failureMessage }))];
      }
      results.push({ loan, failureMessage });
    }
  }
  return results;
}

/** Runs after a failure too: a request that timed out may have succeeded on the server. */
function refreshLoans({ queryClient }: AppRuntime): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.loans });
}

export function useExtendLoan(): UseMutationResult<LoanResponse, Error, string> {
  const runtime = useRuntime();

  return useMutation({
    mutationFn: (loanId: string) => extendLoan(runtime, loanId),
    onSuccess: (loan) =>
      showToast({
        type: 'success',
        title: `Extended to ${formatDateWithWeekday(loan.dueDate)}`,
        message: loan.itemTitle,
      }),
    onSettled: () => refreshLoans(runtime),
  });
}

/** Extends the loans one by one. A refusal is a result, so the mutation itself never fails. */
export function useExtendAllLoans(): UseMutationResult<ExtensionResult[], Error, LoanResponse[]> {
  const runtime = useRuntime();

  return useMutation({
    mutationFn: (loans: LoanResponse[]) => extendLoans(runtime, loans),
    onSuccess: (results) => {
      const hasExtension = results.some(({ failureMessage }) => failureMessage === null);
      runtime.services.haptics.play(hasExtension ? 'success' : 'error');
    },
    onSettled: () => refreshLoans(runtime),
  });
}
