import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** False during a background wake. A system dialog over the app counts as foreground. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
