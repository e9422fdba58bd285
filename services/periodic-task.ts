import type { Unsubscribe } from './subscription';

/** Wakes the app in the background when the system chooses, at most every 15 minutes. */
export interface PeriodicTask {
  /** Subscribe while the entry module loads. The wake lasts until the returned promise settles. */
  subscribe(listener: () => Promise<void>): Unsubscribe;
}
