import type { AssignmentResponse } from './api-types.generated';

/** When the server ends the assignment unless the member acts, in epoch milliseconds. */
export function getDeadline({ endsAt, autoReleaseAt }: AssignmentResponse): number {
  return Math.min(Date.parse(endsAt), Date.parse(autoReleaseAt ?? endsAt));
}
