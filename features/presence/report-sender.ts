import { unwrapResponse } from '@/lib/api-client';
import { isApiRefusal } from '@/lib/api-error';
import { getAssignmentQueryOptions } from '@/lib/queries';
import type { AppRuntime } from '@/providers/runtime-provider';
import type { Unsubscribe } from '@/services/subscription';
import type { PresenceReport } from '@/store/presence-store';
import { createSerialTask } from '@/utils/serial-task';

/** Attempts follow each other without a delay, because a background wake has no reliable timers. */
const ATTEMPTS_PER_WAKE = 2;
export const RETRY_DELAY_MS = 15_000;
const PERMANENT_FAILURE_STATUSES = [404, 409, 422];

export interface ReportSender {
  /** Resolves when the pending report is acknowledged or this wake's attempts have failed. */
  sendPendingReport: () => Promise<void>;
  stop: () => void;
}

export function createReportSender(
  runtime: AppRuntime,
  acknowledgeReport: (report: PresenceReport) => void,
): ReportSender {
  const { services, api, queryClient, serverClock, presenceStore } = runtime;
  const { queryKey } = getAssignmentQueryOptions(api);
  let cancelRetry: Unsubscribe | null = null;
  let isStopped = false;

  async function postReport(report: PresenceReport): Promise<void> {
    const assignment = await unwrapResponse(
      api.POST('/assignments/{assignment_id}/presence', {
        params: { path: { assignment_id: report.assignmentId } },
        body: {
          inLibrary: report.inLibrary,
          lastBeaconAt: new Date(report.lastBeaconAt + serverClock.getOffsetMs()).toISOString(),
          sequenceNumber: report.sequenceNumber,
          deviceId: await services.notifier.registerToken(),
        },
      }),
    );
    // A read that started before the report would overwrite its result.
    await queryClient.cancelQueries({ queryKey, exact: true });
    if (isStopped || presenceStore.getState().assignmentId !== assignment.id) return;
    queryClient.setQueryData(queryKey, assignment.endedAt ? null : assignment);
  }

  async function attemptReport(report: PresenceReport): Promise<void> {
    try {
      await postReport(report);
    } catch (error) {
      // Any other failure keeps the report: dropping a return would check out a seated member.
      if (!isApiRefusal(error, PERMANENT_FAILURE_STATUSES)) return;
    }
    acknowledgeReport(report);
  }

  const sendPendingReport = createSerialTask(async () => {
    cancelRetry?.();
    for (let attempt = 0; attempt < ATTEMPTS_PER_WAKE; attempt += 1) {
      const { pendingReport } = presenceStore.getState();
      if (!pendingReport || isStopped) return;
      await attemptReport(pendingReport);
    }
    if (isStopped || !presenceStore.getState().pendingReport) return;
    cancelRetry = services.clock.setTimeout(() => void sendPendingReport(), RETRY_DELAY_MS);
  }, services.crashReporter.recordError);

  return {
    sendPendingReport,
    stop() {
      isStopped = true;
      cancelRetry?.();
    },
  };
}
