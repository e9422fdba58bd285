import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** True until the system reports that there is no network. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
