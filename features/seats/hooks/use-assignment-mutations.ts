import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';

import { seatQueryKeys } from '@/features/seats/query-keys';
import { applyAssignment, type SeatGridData } from '@/features/seats/seat-grid-data';
import { useLibraryTimeZone } from '@/hooks/use-library-time-zone';
import { unwrapResponse, type ApiClient, type ApiResult } from '@/lib/api-client';
import type { AssignmentResponse, PresenceProof, SeatRequest } from '@/lib/api-types.generated';
import { getDeadline } from '@/lib/assignment-deadline';
import { queryKeys } from '@/lib/queries';
import { showToast } from '@/lib/toast';
import { useRuntime } from '@/providers/runtime-provider';
import { formatTime } from '@/utils/dates';

type AssignmentMutation<Variables> = UseMutationResult<AssignmentResponse, Error, Variables>;
type Target = { assignmentId: string };

async function storeAssignment(
  queryClient: QueryClient,
  assignment: AssignmentResponse,
): Promise<void> {
  // A read that started before the write would overwrite its result.
  await queryClient.cancelQueries({ queryKey: queryKeys.assignment });
  const previous = queryClient.getQueryData<AssignmentResponse | null>(queryKeys.assignment);
  queryClient.setQueriesData<SeatGridData>(
    { queryKey: seatQueryKeys.grids },
    (grid) => grid && applyAssignment(grid, assignment, previous?.seatId),
  );
  queryClient.setQueryData(seatQueryKeys.latestAssignment, assignment);
  queryClient.setQueryData(queryKeys.assignment, assignment.endedAt ? null : assignment);
}

function useAssignmentMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<ApiResult<AssignmentResponse>>,
  describeSuccess: (assignment: AssignmentResponse, timeZone: string) => string,
): AssignmentMutation<Variables> {
  const { api, queryClient } = useRuntime();
  const timeZone = useLibraryTimeZone();

  return useMutation({
    mutationFn: (variables: Variables) => unwrapResponse(sendRequest(api, variables)),
    async onSuccess(assignment) {
      await storeAssignment(queryClient, assignment);
      showToast({ type: 'success', title: describeSuccess(assignment, timeZone) });
    },
    // A refusal means that the screen was out of date, and a write that timed out may have applied.
    onError() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.assignment });
      void queryClient.invalidateQueries({ queryKey: seatQueryKeys.all });
    },
  });
}

function toParams(assignmentId: string): { path: { assignment_id: string } } {
  return { path: { assignment_id: assignmentId } };
}

function describeBooking({ seatLabel, endsAt }: AssignmentResponse, timeZone: string): string {
  return `Seat ${seatLabel} is yours until ${formatTime(endsAt, timeZone)}`;
}

export function useBookSeat(): AssignmentMutation<SeatRequest> {
  return useAssignmentMutation((api, body) => api.POST('/assignments', { body }), describeBooking);
}

export function useMoveAssignment(): AssignmentMutation<Target & SeatRequest> {
  return useAssignmentMutation(
    (api, { assignmentId, ...body }) =>
      api.POST('/assignments/{assignment_id}/move', { params: toParams(assignmentId), body }),
    describeBooking,
  );
}

export function useExtendAssignment(): AssignmentMutation<Target & PresenceProof> {
  return useAssignmentMutation(
    (api, { assignmentId, ...body }) =>
      api.POST('/assignments/{assignment_id}/extend', { params: toParams(assignmentId), body }),
    ({ endsAt }, timeZone) => `Extended until ${formatTime(endsAt, timeZone)}`,
  );
}

export function useStepOut(): AssignmentMutation<Target> {
  return useAssignmentMutation(
    (api, { assignmentId }) =>
      api.POST('/assignments/{assignment_id}/step-out', { params: toParams(assignmentId) }),
    (assignment, timeZone) => `Seat held until ${formatTime(getDeadline(assignment), timeZone)}`,
  );
}

export function useResumeAssignment(): AssignmentMutation<Target & PresenceProof> {
  return useAssignmentMutation(
    (api, { assignmentId, ...body }) =>
      api.POST('/assignments/{assignment_id}/resume', { params: toParams(assignmentId), body }),
    () => 'Welcome back',
  );
}

export function useReleaseAssignment(): AssignmentMutation<Target> {
  return useAssignmentMutation(
    (api, { assignmentId }) =>
      api.POST('/assignments/{assignment_id}/release', { params: toParams(assignmentId) }),
    ({ seatLabel }) => `Seat ${seatLabel} released`,
  );
}
