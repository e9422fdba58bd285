import type { Notice } from '@/services/notifier';

/** A notice that the current state calls for. Its times are on the server's clock. */
export interface PlannedNotice extends Notice {
  /**
   * The instant that the notice is about. A notice fires at most once per deadline, and one whose
   * `fireAt` has passed fires at once only until the deadline.
   */
  deadline: number;
  /** The notice reports an outcome, so it stays after its deadline although the plan drops it. */
  isOutcome?: boolean;
}
