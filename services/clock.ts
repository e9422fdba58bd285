import type { Unsubscribe } from './subscription';

export interface Clock {
  /** The phone's time in epoch milliseconds, which may differ from the server's. */
  now(): number;
  /** Timers do not fire while the system has the app suspended. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
