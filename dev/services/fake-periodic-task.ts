import type { PeriodicTask } from '@/services/periodic-task';

export interface FakePeriodicTask extends PeriodicTask {
  /** Runs one wake. Nothing runs unasked, because the system guarantees no wake. */
  run(): Promise<void>;
}

export function createFakePeriodicTask(): FakePeriodicTask {
  const listeners = new Set<() => Promise<void>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async run() {
      await Promise.all([...listeners].map((listener) => listener()));
    },
  };
}
